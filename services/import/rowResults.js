import { stripNotice } from './titles/notices';

// Each event or record gives one row result: `{ exam }`, `{ ignoredRow }`, or for a cancellation
// `{ ignoredRow, cancelledExam }`.

/** `schedule` has `date`, and those of the exam's other date and time fields that apply. */
export function createExamResult({
  title,
  subjectName,
  code,
  location,
  externalRef,
  schedule,
  notice,
  source,
  isRepeating = false,
  isYearAssumed = false,
  isDateInherited = false,
}) {
  return {
    exam: {
      title,
      subjectName,
      code: code || null,
      date: schedule.date,
      startTime: schedule.startTime ?? null,
      durationMin: schedule.durationMin ?? null,
      location: location || null,
      externalRef: externalRef || null,
      period: schedule.period ?? null,
      notice,
      source,
      isRepeating,
      isYearAssumed,
      isDateInherited,
      unresolvedTimeZone: schedule.unresolvedTimeZone ?? null,
      unreadValues: schedule.unreadValues ?? [],
    },
  };
}

/** `reasonCode` is 'cancelled', 'noDate', 'invalidDate', 'otherDate' or 'noTitle'. */
export function createIgnoredResult(reasonCode, title, dateText) {
  return { ignoredRow: { reasonCode, title: title || null, text: dateText || null } };
}

/**
 * `date` is null when `dateText` is absent or unclear. `notice` is 'postponed' or 'withdrawn' for an
 * exam that has lost its date.
 */
export function createCancelledResult({
  dateText,
  code,
  externalRef,
  notice = 'cancelled',
  ...exam
}) {
  const title = exam.title && stripNotice(exam.title);
  return {
    ...createIgnoredResult(notice === 'cancelled' ? 'cancelled' : 'noDate', title, dateText),
    cancelledExam: { ...exam, title, notice, code: code || null, externalRef: externalRef || null },
  };
}
