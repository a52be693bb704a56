import { groupBy } from '../../../utils/collections';
import { truncateText } from '../../../utils/truncateText';

const MAX_QUOTED_LENGTH = 50;

/** Shortens text from the file that a message quotes. */
export function truncateQuotedText(text) {
  return truncateText(text, MAX_QUOTED_LENGTH);
}

/** Counts `ignoredRows` by reason: "1 is cancelled and 2 have no date". */
export function describeIgnoredRows(ignoredRows, { t, formatter }) {
  const rowsByReason = groupBy(ignoredRows, (row) => row.reasonCode);
  return formatter.formatList(
    [...rowsByReason].map(([reasonCode, rows]) =>
      t(`import.ignored.counts.${reasonCode}`, { count: rows.length }),
    ),
  );
}

function getCauseValues({ causeCode, details }, textContext) {
  switch (causeCode) {
    case 'allRowsIgnored':
      return { reasons: describeIgnoredRows(details.ignoredRows, textContext) };
    case 'mixedDateOrder':
      return {
        dayFirstText: truncateQuotedText(details.dayFirstText),
        monthFirstText: truncateQuotedText(details.monthFirstText),
      };
    default:
      return {};
  }
}

function describeFile({ fileName, isPasted }, t) {
  if (isPasted) return t('import.error.pastedText');
  if (!fileName) return t('import.error.unnamedFile');
  return t('import.error.namedFile', { fileName: truncateQuotedText(fileName) });
}

/** Returns the name to show for `file`, a result of `openImportFile`. */
export function getFileLabel({ fileName, isPasted }, t) {
  return isPasted ? t('import.paste.label') : (fileName ?? t('import.unnamedFile'));
}

/** Returns "Page 2" or "Sheet “June”" for a row's `source` or a table, or null. */
export function describePosition({ page, sheet }, t) {
  if (page) return t('import.source.page', { page });
  return sheet ? t('import.source.sheet', { name: truncateQuotedText(sheet) }) : null;
}

/** Returns the `{ title, message }` for the ImportError of `file`, a result of `openImportFile`. */
export function describeImportError({ error, file }, textContext) {
  const { t } = textContext;
  const context = file.isPasted ? 'pasted' : undefined;
  const values = { context, file: describeFile(file, t), ...getCauseValues(error, textContext) };
  const cause = t(`import.error.causes.${error.causeCode}`, values);

  return {
    title: t(`import.error.titles.${error.code}`, { context }),
    message: `${cause} ${t('import.error.nothingChanged')}`,
  };
}

/** Returns the message for the `outcome` of `applyImport`: "3 exams and 2 subjects added". */
export function describeOutcome(outcome, { t, formatter }) {
  const { addedExamCount, addedSubjectCount, updatedExamCount, removedExamCount, resetSubjects } =
    outcome;
  const addedItems = [
    addedExamCount > 0 && t('common.examCount', { count: addedExamCount }),
    addedSubjectCount > 0 && t('common.subjectCount', { count: addedSubjectCount }),
  ].filter(Boolean);

  return [
    addedItems.length > 0 && t('import.outcome.added', { items: formatter.formatList(addedItems) }),
    updatedExamCount > 0 && t('import.outcome.updated', { count: updatedExamCount }),
    removedExamCount > 0 && t('import.outcome.removed', { count: removedExamCount }),
    resetSubjects.length > 0 &&
      t('import.outcome.windowReset', {
        count: resetSubjects.length,
        names: formatter.formatList(resetSubjects.map(({ name }) => name)),
      }),
  ]
    .filter(Boolean)
    .join('. ');
}
