// Migration precedes validation, so it passes a value of an unexpected shape through unchanged.
import { createGroupLookup } from '../../utils/collections';
import { sortByStart } from '../../utils/records';
import { getCompletionSource } from '../progress/sessionCompletion';
import { getLastExamReference } from '../seasons/seasons';

export const VERSION_1_COLLECTION_NAMES = [
  'subjects',
  'exams',
  'availabilitySlots',
  'availabilityExceptions',
  'availabilityOverrides',
  'sessions',
  'logs',
  'timer',
  'planSettings',
  'appSettings',
];

function isRecord(value) {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

function listRecords(collection) {
  return Array.isArray(collection) ? collection.filter(isRecord) : [];
}

/** Adds the fields of `getDefaults(record)` that `value`, or each record in it, lacks. */
function addFields(value, getDefaults) {
  if (Array.isArray(value)) return value.map((record) => addFields(record, getDefaults));
  return isRecord(value) ? { ...getDefaults(value), ...value } : value;
}

/** Version 1 did not record it: the latest exam that is the first after a generated session. */
function inferLastPlannedExam(raw) {
  const generatedSessions = sortByStart(listRecords(raw.sessions).filter(({ locked }) => !locked));
  const lastDates = new Map(generatedSessions.map(({ subjectId, date }) => [subjectId, date]));
  const exams = sortByStart(listRecords(raw.exams));
  const plannedExams = [...lastDates].flatMap(
    ([subjectId, date]) =>
      exams.find((exam) => exam.subjectId === subjectId && exam.date > date) ?? [],
  );
  return getLastExamReference(plannedExams);
}

function migrateFromVersion1(raw) {
  const getSessionLogs = createGroupLookup(listRecords(raw.logs), (log) => log.sessionId);

  return {
    ...raw,
    subjects: addFields(raw.subjects, () => ({ targetMinutes: null })),
    exams: addFields(raw.exams, () => ({ code: null, importKey: null })),
    topics: raw.topics ?? [],
    availabilityExceptions: addFields(raw.availabilityExceptions, () => ({
      startTime: null,
      endTime: null,
    })),
    availabilityOverrides: addFields(raw.availabilityOverrides, () => ({ name: null })),
    sessions: addFields(raw.sessions, (session) => ({
      topicIds: null,
      note: null,
      completionSource: getCompletionSource(session, getSessionLogs(session.id)),
    })),
    timer: addFields(raw.timer, () => ({
      rhythm: null,
      cycleOffsetMs: 0,
      hasClockRegressed: false,
    })),
    sessionBreak: raw.sessionBreak ?? null,
    sentEvents: raw.sentEvents ?? [],
    planSettings: addFields(raw.planSettings, () => ({
      seasonStart: null,
      lastExam: inferLastPlannedExam(raw),
    })),
    appSettings: addFields(raw.appSettings, () => ({
      remindersOffered: Boolean(raw.planSettings?.generatedAt),
      lastSessionMinutes: null,
      planView: 'list',
      rhythmName: 'continuous',
      customRhythm: { studyMinutes: 40, breakMinutes: 10 },
      timerAlertsOffered: false,
    })),
  };
}

// The function at index `n` migrates from version `n + 1`.
const MIGRATIONS = [migrateFromVersion1];

/** Returns the unvalidated collections `raw`, of format `fromVersion`, in the current format. */
export function migrateData(raw, fromVersion) {
  return MIGRATIONS.slice(fromVersion - 1).reduce((data, migrate) => migrate(data), raw);
}
