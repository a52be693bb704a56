// Each event or table row gives one row result: `{ exam }` or `{ ignoredRow }`.

const EXAM_DEFAULTS = {
  subjectName: null,
  startTime: null,
  durationMin: null,
  location: null,
  externalRef: null,
  isRepeating: false,
  isYearAssumed: false,
  isDateInherited: false,
  unresolvedTimeZone: null,
};

/** `fields` has at least `title` and `date`. */
export function createExamResult(fields) {
  return { exam: { ...EXAM_DEFAULTS, unreadValues: [], ...fields } };
}

/** `reasonCode` is 'cancelled', 'noDate', 'invalidDate' or 'noTitle'. */
export function createIgnoredResult(reasonCode, title, dateText) {
  return { ignoredRow: { reasonCode, title: title || null, text: dateText || null } };
}
