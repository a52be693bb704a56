import { doesTitleNameSubject, getVisibleExamCode } from '../../exams/examText';
import { listChangedFields } from './changedFields';
import { isRemovalRow } from './rowSelection';
import { listRowWarnings } from './rowWarnings';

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

/** Describes a row that stands for a saved exam: its subject, and the values that do not change. */
function describeUnchangedValues(row, formatter) {
  const values = formatFields(row.action === 'add' ? row : row.savedExam, formatter);
  const changedFields = listChangedFields(row, row.savedExam);
  const unchangedValues = Object.keys(values)
    .filter((field) => !changedFields.includes(field))
    .map((field) => values[field]);
  const { subjectName } = row.savedExam;
  return formatter.formatDetails([
    getVisibleExamCode(row),
    !doesTitleNameSubject(row, { name: subjectName }) && subjectName,
    ...unchangedValues,
  ]);
}

function describeMatch(row, { t, formatter }) {
  const { title, subjectName, date } = row.savedExam;
  const values = { title, subjectName, date: formatter.formatDayAndMonth(date) };
  if (row.status === 'new') return t('import.row.mayReplace', values);
  return subjectName === row.subjectName
    ? t('import.row.matches', values)
    : t('import.row.matchesInSubject', values);
}

function describeWarnings(row, sharedWarnings, { t, formatter }) {
  if (isRemovalRow(row)) return [t(`import.row.${row.status}`)];
  const parserWarnings = listRowWarnings(row)
    .filter(({ code }) => !sharedWarnings.some((warning) => warning.code === code))
    .map(({ code, value }) => t(`import.warnings.row.${code}`, { value }));
  return [
    row.notice && t(`import.row.${row.notice}`),
    row.savedExam && row.status !== 'changed' && describeMatch(row, { t, formatter }),
    row.status === 'changed' &&
      row.titleKey !== row.savedExam.titleKey &&
      t('import.row.savedAs', { title: row.savedExam.title }),
    ...parserWarnings,
  ].filter(Boolean);
}

/** Returns "BI101 · Thu 22 Apr · 09:00 · 1 h 45 min · Main hall". */
export function describeSchedule(row, formatter) {
  return formatter.formatDetails([
    getVisibleExamCode(row),
    ...Object.values(formatFields(row, formatter)),
  ]);
}

/**
 * Returns the texts of a preview row: `details`, `changes` (each `{ fieldName, oldValue,
 * newValue }`), `warnings`, and `label`, which joins them all for a screen reader. It leaves out
 * `sharedWarnings`, which the preview shows once.
 */
export function describeRow(row, sharedWarnings, textContext) {
  const { t, formatter } = textContext;
  const isChanged = row.status === 'changed';
  const details =
    isChanged || isRemovalRow(row)
      ? describeUnchangedValues(row, formatter)
      : describeSchedule(row, formatter);
  const changes = isChanged ? describeChanges(row, textContext) : [];
  const warnings = describeWarnings(row, sharedWarnings, textContext);
  const changeLabels = changes.map((change) => t('import.changed.changeLabel', change));
  const label = [row.title, details, ...changeLabels, ...warnings].join(', ');
  return { details, changes, warnings, label };
}
