// Schemas, forms and import all use these limits, so whatever is saved also validates on load.

export const MAX_SUBJECT_COUNT = 50;
export const MAX_EXAM_COUNT = 500;
export const MAX_EXCEPTION_COUNT = 365;
export const MAX_OVERRIDE_COUNT = 20;

// Android cannot read a stored value above about 2 MB; 8,000 sessions take 1.3 MB.
export const MAX_SESSION_COUNT = 8000;
export const MAX_LOG_COUNT = 8000;

// In Unicode code points.
export const MAX_SUBJECT_NAME_LENGTH = 60;
export const MAX_EXAM_TITLE_LENGTH = 80;
export const MAX_LOCATION_LENGTH = 120;

// Inclusive ranges, in minutes.
export const SESSION_MINUTES_RANGE = { min: 15, max: 180 };
export const EXAM_MINUTES_RANGE = { min: 1, max: 1440 };
export const DAILY_MINUTES_RANGE = { min: 30, max: 600 };
export const BREAK_MINUTES_RANGE = { min: 0, max: 60 };
export const LOG_MINUTES_RANGE = { min: 1, max: 1440 };
