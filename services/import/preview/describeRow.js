import { splitDateString } from '../../../utils/dates';
import { truncateQuotedText } from './importText';
import { listChangedFields } from './matchSavedExams';

function formatFields({ date, startTime, durationMin, location }, formatter) {
  return {
    date: formatter.formatDate(date),
    startTime: startTime && formatter.formatTime(startTime),
    durationMin: durationMin && formatter.formatDuration(durationMin),
    location,
  };
}

function describeChanges(row, { t, formatter }) {
  const oldValues = formatFields(row.savedExam, formatter);
  const newValues = formatFields(row, formatter);
  return listChangedFields(row, row.savedExam).map((field) => ({
    fieldName: t(`import.changed.fields.${field}`),
    oldValue: oldValues[field] ?? t('import.changed.notSet'),
    newValue: newValues[field],
  }));
}

function describeUnchangedValues(row, formatter) {
  const values = formatFields(row, formatter);
  const changedFields = listChangedFields(row, row.savedExam);
  const unchangedValues = Object.keys(values)
    .filter((field) => !changedFields.includes(field))
    .map((field) => values[field]);
  return formatter.formatDetails([row.savedExam.subjectName, ...unchangedValues]);
}

function describeDuplicate(row, { t, formatter }) {
  const { title, subjectName, date } = row.savedExam;
  const values = { title, subjectName, date: formatter.formatDayAndMonth(date) };
  return subjectName === row.subjectName
    ? t('import.row.matches', values)
    : t('import.row.matchesInSubject', values);
}

function describeWarnings(row, { t, formatter }) {
  return [
    row.status === 'duplicate' && describeDuplicate(row, { t, formatter }),
    row.isRepeating && t('import.row.oneDateOnly'),
    row.isYearAssumed && t('import.row.yearAssumed', { year: splitDateString(row.date).year }),
    row.isDateInherited && t('import.row.dateInherited'),
    row.unresolvedTimeZone &&
      t('import.row.unknownTimeZone', { name: truncateQuotedText(row.unresolvedTimeZone) }),
    ...row.unreadValues.map(({ field, text }) =>
      t(`import.row.unread.${field}`, { text: truncateQuotedText(text) }),
    ),
  ].filter(Boolean);
}

/** Returns "Thu 22 Apr · 09:00 · 1 h 45 min · Main hall". */
export function describeSchedule(row, formatter) {
  return formatter.formatDetails(Object.values(formatFields(row, formatter)));
}

/**
 * Returns the texts of a preview row: `details`, `changes` (each `{ fieldName, oldValue,
 * newValue }`), `warnings`, and `label`, which joins them all for a screen reader.
 */
export function describeRow(row, textContext) {
  const { t, formatter } = textContext;
  const isChanged = row.status === 'changed';
  const details = isChanged
    ? describeUnchangedValues(row, formatter)
    : describeSchedule(row, formatter);
  const changes = isChanged ? describeChanges(row, textContext) : [];
  const warnings = describeWarnings(row, textContext);
  const changeLabels = changes.map((change) => t('import.changed.changeLabel', change));
  const label = [row.title, details, ...changeLabels, ...warnings].join(', ');
  return { details, changes, warnings, label };
}
