// Schemas, forms and import all use these limits, so whatever is saved also validates on load.

// Android cannot read a stored value above 2 MiB.
export const MAX_VALUE_BYTES = 2_000_000;

export const MAX_SUBJECT_COUNT = 50;
export const MAX_EXAM_COUNT = 500;
export const MAX_TOPIC_COUNT = 3000;
export const MAX_SUBJECT_TOPIC_COUNT = 300;
// A year of night shifts fits, at two records each.
export const MAX_EXCEPTION_COUNT = 750;
export const MAX_OVERRIDE_COUNT = 20;
// 8,000 sessions without topics or notes take 1.8 MB.
export const MAX_SESSION_COUNT = 8000;
export const MAX_LOG_COUNT = 8000;
// Holds every session and exam, and takes 0.9 MB.
export const MAX_SENT_EVENT_COUNT = 10_000;

// In Unicode code points.
export const MAX_SUBJECT_NAME_LENGTH = 60;
export const MAX_EXAM_TITLE_LENGTH = 80;
export const MAX_EXAM_CODE_LENGTH = 40;
export const MAX_LOCATION_LENGTH = 120;
export const MAX_TOPIC_TITLE_LENGTH = 120;
export const MAX_NOTE_LENGTH = 200;
export const MAX_OVERRIDE_NAME_LENGTH = 40;

// Inclusive ranges, in minutes.
export const SESSION_MINUTES_RANGE = { min: 15, max: 180 };
export const MANUAL_SESSION_MINUTES_RANGE = { min: 15, max: 360 };
export const TARGET_MINUTES_RANGE = { min: 30, max: 120_000 };
export const EXAM_MINUTES_RANGE = { min: 1, max: 1440 };
export const DAILY_MINUTES_RANGE = { min: 30, max: 600 };
export const BREAK_MINUTES_RANGE = { min: 0, max: 60 };
export const LOG_MINUTES_RANGE = { min: 1, max: 1440 };
export const RHYTHM_STUDY_MINUTES_RANGE = { min: 5, max: 180 };
export const RHYTHM_BREAK_MINUTES_RANGE = { min: 1, max: 60 };
