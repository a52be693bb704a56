import * as v from 'valibot';

import { isValidDateString } from '../../utils/dates';
import { countCharacters } from '../../utils/text';
import * as limits from '../limits';

function createIntegerSchema({ min, max }) {
  return v.pipe(v.number(), v.integer(), v.minValue(min), v.maxValue(max));
}

function createTextSchema(maxLength) {
  return v.pipe(
    v.string(),
    v.nonEmpty(),
    v.check((text) => countCharacters(text) <= maxLength),
  );
}

function hasUniqueIds(records) {
  return new Set(records.map((record) => record.id)).size === records.length;
}

function createCollectionSchema(recordSchema, maxCount = Infinity) {
  return v.pipe(v.array(recordSchema), v.maxLength(maxCount), v.check(hasUniqueIds));
}

const idSchema = v.pipe(v.string(), v.nonEmpty());
// `v.isoDate` accepts 31 February.
const dateSchema = v.pipe(v.string(), v.check(isValidDateString));
const timeSchema = v.pipe(v.string(), v.isoTime());
const instantSchema = v.pipe(v.string(), v.isoTimestamp());

const subjectSchema = v.object({
  id: idSchema,
  name: createTextSchema(limits.MAX_SUBJECT_NAME_LENGTH),
  colour: v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/i)),
  priority: v.picklist(['high', 'medium', 'low']),
  sortIndex: createIntegerSchema({ min: 0, max: limits.MAX_SUBJECT_COUNT - 1 }),
  sessionMinutes: createIntegerSchema(limits.SESSION_MINUTES_RANGE),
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
});

const slotSchema = v.pipe(
  v.object({
    id: idSchema,
    weekday: createIntegerSchema({ min: 1, max: 7 }),
    startTime: timeSchema,
    endTime: timeSchema,
  }),
  v.check((slot) => slot.startTime < slot.endTime),
);

const exceptionSchema = v.object({ id: idSchema, date: dateSchema });

const overrideSchema = v.pipe(
  v.object({
    id: idSchema,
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
  minutes: createIntegerSchema(limits.SESSION_MINUTES_RANGE),
  status: v.picklist(['planned', 'done', 'skipped']),
  locked: v.boolean(),
  notificationId: v.nullable(v.string()),
});

const logSchema = v.object({
  id: idSchema,
  subjectId: idSchema,
  sessionId: v.nullable(idSchema),
  startedAt: instantSchema,
  minutes: createIntegerSchema(limits.LOG_MINUTES_RANGE),
});

const timerSchema = v.object({
  subjectId: idSchema,
  sessionId: v.nullable(idSchema),
  startedAt: instantSchema,
  // Time counted up to the latest pause.
  accumulatedMs: v.pipe(v.number(), v.minValue(0)),
  // Start of the current run; null while paused.
  resumedAt: v.nullable(instantSchema),
});

const planSettingsSchema = v.object({
  planStart: dateSchema,
  maxDailyMin: createIntegerSchema(limits.DAILY_MINUTES_RANGE),
  breakMin: createIntegerSchema(limits.BREAK_MINUTES_RANGE),
  generatedAt: v.nullable(instantSchema),
  // Null until the learner picks a strategy.
  strategy: v.nullable(v.picklist(['examFocus', 'balanced'])),
  inputHash: v.nullable(v.string()),
});

const appSettingsSchema = v.object({
  remindersOn: v.boolean(),
  reminderMode: v.picklist(['daily', 'beforeSession']),
  reminderTime: timeSchema,
  theme: v.picklist(['system', 'light', 'dark']),
  onboardingCompleted: v.boolean(),
});

/** The schema of each stored collection, by its name in the store. */
export const COLLECTION_SCHEMAS = {
  subjects: createCollectionSchema(subjectSchema, limits.MAX_SUBJECT_COUNT),
  exams: createCollectionSchema(examSchema, limits.MAX_EXAM_COUNT),
  availabilitySlots: createCollectionSchema(slotSchema),
  availabilityExceptions: createCollectionSchema(exceptionSchema, limits.MAX_EXCEPTION_COUNT),
  availabilityOverrides: createCollectionSchema(overrideSchema, limits.MAX_OVERRIDE_COUNT),
  sessions: createCollectionSchema(sessionSchema, limits.MAX_SESSION_COUNT),
  logs: createCollectionSchema(logSchema, limits.MAX_LOG_COUNT),
  timer: v.nullable(timerSchema),
  planSettings: planSettingsSchema,
  appSettings: appSettingsSchema,
};

export const COLLECTION_NAMES = Object.keys(COLLECTION_SCHEMAS);

/** Increment on any change to the schemas, together with a tested migration. */
export const FORMAT_VERSION = 1;
