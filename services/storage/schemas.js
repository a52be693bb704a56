import * as v from 'valibot';

import * as limits from '../limits';
import {
  createIntegerSchema,
  createTextSchema,
  dateSchema,
  endTimeSchema,
  idSchema,
  instantSchema,
  timeSchema,
} from './valueSchemas';

const subjectSchema = v.object({
  id: idSchema,
  name: createTextSchema(limits.MAX_SUBJECT_NAME_LENGTH),
  colour: v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i)),
  priority: v.picklist(['high', 'medium', 'low']),
  sortIndex: createIntegerSchema({ min: 0, max: limits.MAX_SUBJECT_COUNT - 1 }),
  sessionMinutes: createIntegerSchema(limits.SESSION_MINUTES_RANGE),
  targetMinutes: v.nullable(createIntegerSchema(limits.TARGET_MINUTES_RANGE)),
  windowStart: v.nullable(dateSchema),
  windowEnd: v.nullable(dateSchema),
  createdAt: instantSchema,
});

const examSchema = v.object({
  id: idSchema,
  subjectId: idSchema,
  title: createTextSchema(limits.MAX_EXAM_TITLE_LENGTH),
  date: dateSchema,
  startTime: v.nullable(timeSchema),
  durationMin: v.nullable(createIntegerSchema(limits.EXAM_MINUTES_RANGE)),
  location: v.nullable(createTextSchema(limits.MAX_LOCATION_LENGTH)),
  source: v.picklist(['manual', 'imported']),
  externalRef: v.nullable(v.string()),
  code: v.nullable(createTextSchema(limits.MAX_EXAM_CODE_LENGTH)),
  // The exam's identity in its imported file, which edits do not change.
  importKey: v.nullable(v.string()),
});

const topicSchema = v.object({
  id: idSchema,
  subjectId: idSchema,
  // Null for a topic of all the subject's exams.
  examId: v.nullable(idSchema),
  title: createTextSchema(limits.MAX_TOPIC_TITLE_LENGTH),
  confidence: v.nullable(v.picklist(['low', 'medium', 'high'])),
  isInProgress: v.boolean(),
  sortIndex: createIntegerSchema({ min: 0 }),
});

const slotSchema = v.pipe(
  v.object({
    id: idSchema,
    weekday: createIntegerSchema({ min: 1, max: 7 }),
    startTime: timeSchema,
    endTime: endTimeSchema,
  }),
  v.check((slot) => slot.startTime < slot.endTime),
);

const exceptionSchema = v.pipe(
  v.object({
    id: idSchema,
    date: dateSchema,
    // Both null for a whole day.
    startTime: v.nullable(timeSchema),
    endTime: v.nullable(endTimeSchema),
  }),
  v.check(({ startTime, endTime }) =>
    startTime && endTime ? startTime < endTime : startTime === endTime,
  ),
);

const overrideSchema = v.pipe(
  v.object({
    id: idSchema,
    name: v.nullable(createTextSchema(limits.MAX_OVERRIDE_NAME_LENGTH)),
    startDate: dateSchema,
    endDate: dateSchema,
    slots: v.array(slotSchema),
    maxDailyMin: createIntegerSchema(limits.DAILY_MINUTES_RANGE),
  }),
  v.check((override) => override.startDate <= override.endDate),
);

const sessionSchema = v.object({
  id: idSchema,
  subjectId: idSchema,
  date: dateSchema,
  startTime: timeSchema,
  minutes: createIntegerSchema(limits.MANUAL_SESSION_MINUTES_RANGE),
  status: v.picklist(['planned', 'done', 'skipped']),
  locked: v.boolean(),
  notificationId: v.nullable(v.string()),
  // Null while topics are assigned automatically.
  topicIds: v.nullable(v.array(idSchema)),
  note: v.nullable(createTextSchema(limits.MAX_NOTE_LENGTH)),
  completionSource: v.nullable(v.picklist(['manual', 'logs'])),
  // Present only on a done session that was skipped before, so that unticking restores that. On
  // every session it would take 8% of MAX_VALUE_BYTES at MAX_SESSION_COUNT.
  wasSkipped: v.optional(v.literal(true)),
  // Present only on a session that a day off or busy time skipped, so that removing it restores it.
  isInterrupted: v.optional(v.literal(true)),
  // Present only from a session's day on: the topics that it showed. See `addTopicSnapshots`.
  topicSnapshot: v.optional(v.object({ topicIds: v.array(idSchema), isFinal: v.boolean() })),
});

const logSchema = v.object({
  id: idSchema,
  subjectId: idSchema,
  sessionId: v.nullable(idSchema),
  startedAt: instantSchema,
  minutes: createIntegerSchema(limits.LOG_MINUTES_RANGE),
});

const rhythmSchema = v.object({
  studyMinutes: createIntegerSchema(limits.RHYTHM_STUDY_MINUTES_RANGE),
  breakMinutes: createIntegerSchema(limits.RHYTHM_BREAK_MINUTES_RANGE),
});

// An event of a calendar file, kept so that a later file can cancel it.
const sentEventSchema = v.object({
  id: idSchema,
  date: dateSchema,
  // Both null for a whole day.
  startTime: v.nullable(timeSchema),
  minutes: v.nullable(createIntegerSchema(limits.EXAM_MINUTES_RANGE)),
});

const timerSchema = v.object({
  subjectId: idSchema,
  sessionId: v.nullable(idSchema),
  startedAt: instantSchema,
  // Study time counted up to the latest pause.
  accumulatedMs: v.pipe(v.number(), v.minValue(0)),
  // Start of the current run; null while paused.
  resumedAt: v.nullable(instantSchema),
  // Null for continuous study.
  rhythm: v.nullable(rhythmSchema),
  // Time into the rhythm's cycle at the latest pause.
  cycleOffsetMs: v.pipe(v.number(), v.minValue(0)),
  // True once the clock has been set back, which makes the counted time too short.
  hasClockRegressed: v.boolean(),
});

// Logs cannot give the time of Stop, because they leave out pauses and breaks.
const sessionBreakSchema = v.object({
  sessionId: idSchema,
  startedAt: instantSchema,
  endsAt: instantSchema,
});

const planSettingsSchema = v.object({
  planStart: dateSchema,
  maxDailyMin: createIntegerSchema(limits.DAILY_MINUTES_RANGE),
  breakMin: createIntegerSchema(limits.BREAK_MINUTES_RANGE),
  generatedAt: v.nullable(instantSchema),
  // Null until the learner picks a strategy.
  strategy: v.nullable(v.picklist(['examFocus', 'balanced'])),
  inputHash: v.nullable(v.string()),
  // The first date that progress counts; null counts everything.
  seasonStart: v.nullable(dateSchema),
  // The last exam at the time of generation, whose date ends the season.
  lastExam: v.nullable(v.object({ id: idSchema, date: dateSchema })),
});

const appSettingsSchema = v.object({
  remindersOn: v.boolean(),
  reminderMode: v.picklist(['daily', 'beforeSession']),
  reminderTime: timeSchema,
  theme: v.picklist(['system', 'light', 'dark']),
  onboardingCompleted: v.boolean(),
  remindersOffered: v.boolean(),
  // The session length that the learner last gave a subject.
  lastSessionMinutes: v.nullable(createIntegerSchema(limits.SESSION_MINUTES_RANGE)),
  planView: v.picklist(['list', 'week', 'calendar']),
  rhythmName: v.picklist(['continuous', 'short', 'long', 'custom']),
  customRhythm: rhythmSchema,
  timerAlertsOffered: v.boolean(),
  // Absent until the app has been open with topics.
  lastOpenedDate: v.optional(dateSchema),
});

/** The schema of a record and the record limit of each collection that is an array. */
export const RECORD_COLLECTIONS = {
  subjects: { recordSchema: subjectSchema, maxCount: limits.MAX_SUBJECT_COUNT },
  exams: { recordSchema: examSchema, maxCount: limits.MAX_EXAM_COUNT },
  topics: { recordSchema: topicSchema, maxCount: limits.MAX_TOPIC_COUNT },
  availabilitySlots: { recordSchema: slotSchema, maxCount: Infinity },
  availabilityExceptions: { recordSchema: exceptionSchema, maxCount: limits.MAX_EXCEPTION_COUNT },
  availabilityOverrides: { recordSchema: overrideSchema, maxCount: limits.MAX_OVERRIDE_COUNT },
  sessions: { recordSchema: sessionSchema, maxCount: limits.MAX_SESSION_COUNT },
  logs: { recordSchema: logSchema, maxCount: limits.MAX_LOG_COUNT },
  sentEvents: { recordSchema: sentEventSchema, maxCount: limits.MAX_SENT_EVENT_COUNT },
};

/** The schema of each collection that is a single value. */
export const SINGLE_VALUE_SCHEMAS = {
  timer: v.nullable(timerSchema),
  sessionBreak: v.nullable(sessionBreakSchema),
  planSettings: planSettingsSchema,
  appSettings: appSettingsSchema,
};

export const COLLECTION_NAMES = Object.keys({ ...RECORD_COLLECTIONS, ...SINGLE_VALUE_SCHEMAS });

/** Increment on any change to the schemas of a release, and extend `migrateData`. */
export const FORMAT_VERSION = 2;

export const formatVersionSchema = createIntegerSchema({ min: 1 });
