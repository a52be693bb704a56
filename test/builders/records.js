import { createDefaultData } from '../../services/storage/defaultData';
import { createId } from '../../utils/records';

/** Tuesday 13 April 2027, 12:00 local time: the default clock of every test. */
export const NOW = new Date(2027, 3, 13, 12, 0);
export const TODAY = '2027-04-13';

// Records belong to the default subject unless `subjectId` is given.
const DEFAULT_SUBJECT_ID = 'maths';

/** The id defaults to the name in lower case. */
export function buildSubject({ name = 'Maths', ...overrides } = {}) {
  return {
    id: name.toLowerCase(),
    name,
    colour: '#2B5FD0',
    priority: 'medium',
    sortIndex: 0,
    sessionMinutes: 45,
    targetMinutes: null,
    windowStart: null,
    windowEnd: null,
    createdAt: '2027-04-01T09:00:00.000Z',
    ...overrides,
  };
}

export function buildExam(overrides) {
  return {
    id: createId(),
    subjectId: DEFAULT_SUBJECT_ID,
    title: 'Maths Paper 1',
    date: '2027-04-27',
    startTime: null,
    durationMin: null,
    location: null,
    source: 'manual',
    externalRef: null,
    code: null,
    importKey: null,
    ...overrides,
  };
}

export function buildTopic(overrides) {
  return {
    id: createId(),
    subjectId: DEFAULT_SUBJECT_ID,
    examId: null,
    title: 'Algebra',
    confidence: null,
    isInProgress: false,
    sortIndex: 0,
    ...overrides,
  };
}

export function buildSlot(overrides) {
  return { id: createId(), weekday: 1, startTime: '17:00', endTime: '19:00', ...overrides };
}

/** One slot on each day from Monday to Friday. */
export function buildWeekdaySlots(overrides) {
  return [1, 2, 3, 4, 5].map((weekday) => buildSlot({ weekday, ...overrides }));
}

/** A whole day off, unless `overrides` has a `startTime` and an `endTime`. */
export function buildException(date, overrides) {
  return { id: createId(), date, startTime: null, endTime: null, ...overrides };
}

export function buildOverride(overrides) {
  return {
    id: createId(),
    name: null,
    startDate: '2027-04-19',
    endDate: '2027-04-25',
    slots: buildWeekdaySlots({ startTime: '10:00', endTime: '13:00' }),
    maxDailyMin: 240,
    ...overrides,
  };
}

/** A done session is ticked by hand, unless `overrides` has a `completionSource`. */
export function buildSession(overrides) {
  return {
    id: createId(),
    subjectId: DEFAULT_SUBJECT_ID,
    date: TODAY,
    startTime: '17:00',
    minutes: 45,
    status: 'planned',
    locked: false,
    notificationId: null,
    topicIds: null,
    note: null,
    completionSource: overrides?.status === 'done' ? 'manual' : null,
    ...overrides,
  };
}

export function buildLog(overrides) {
  return {
    id: createId(),
    subjectId: DEFAULT_SUBJECT_ID,
    sessionId: null,
    startedAt: '2027-04-12T16:00:00.000Z',
    minutes: 30,
    ...overrides,
  };
}

/** A timer that has been running since NOW. */
export function buildTimer(overrides) {
  const startedAt = NOW.toISOString();
  return {
    subjectId: DEFAULT_SUBJECT_ID,
    sessionId: null,
    startedAt,
    accumulatedMs: 0,
    resumedAt: startedAt,
    rhythm: null,
    cycleOffsetMs: 0,
    hasClockRegressed: false,
    ...overrides,
  };
}

/** Every collection of a learner who is past onboarding. The two settings objects are merged. */
export function buildAppData({ planSettings, appSettings, ...collections } = {}) {
  const defaultData = createDefaultData(NOW);
  return {
    ...defaultData,
    ...collections,
    planSettings: { ...defaultData.planSettings, ...planSettings },
    appSettings: {
      ...defaultData.appSettings,
      onboardingCompleted: true,
      remindersOffered: true,
      ...appSettings,
    },
  };
}
