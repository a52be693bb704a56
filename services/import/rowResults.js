// Each event or table row gives one row result: `{ exam }` or `{ ignoredRow }`.

/** `schedule` has `date`, and those of the exam's other date and time fields that apply. */
export function createExamResult({
  title,
  subjectName,
  location,
  externalRef,
  schedule,
  isRepeating = false,
  isYearAssumed = false,
  isDateInherited = false,
}) {
  return {
    exam: {
      title,
      subjectName,
      date: schedule.date,
      startTime: schedule.startTime ?? null,
      durationMin: schedule.durationMin ?? null,
      location: location || null,
      externalRef: externalRef || null,
      isRepeating,
      isYearAssumed,
      isDateInherited,
      unresolvedTimeZone: schedule.unresolvedTimeZone ?? null,
      unreadValues: schedule.unreadValues ?? [],
    },
  };
}

/** `reasonCode` is 'cancelled', 'noDate', 'invalidDate' or 'noTitle'. */
export function createIgnoredResult(reasonCode, title, dateText) {
  return { ignoredRow: { reasonCode, title: title || null, text: dateText || null } };
}
