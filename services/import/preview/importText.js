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

/** Returns the `{ title, message }` for an ImportError. `fileName` is null when unknown. */
export function describeImportError({ error, fileName }, textContext) {
  const { t } = textContext;
  const file = fileName
    ? t('import.error.namedFile', { fileName: truncateQuotedText(fileName) })
    : t('import.error.unnamedFile');
  const values = { file, ...getCauseValues(error, textContext) };
  const cause = t(`import.error.causes.${error.causeCode}`, values);

  return {
    title: t(`import.error.titles.${error.code}`),
    message: `${cause} ${t('import.error.nothingChanged')}`,
  };
}

/** Returns the message for the `outcome` of `applyImport`: "3 exams and 2 subjects added". */
export function describeOutcome(outcome, { t, formatter }) {
  const { addedExamCount, addedSubjectCount, updatedExamCount, resetSubjects } = outcome;
  const addedItems = [
    addedExamCount > 0 && t('common.examCount', { count: addedExamCount }),
    addedSubjectCount > 0 && t('common.subjectCount', { count: addedSubjectCount }),
  ].filter(Boolean);

  return [
    addedItems.length > 0 && t('import.outcome.added', { items: formatter.formatList(addedItems) }),
    updatedExamCount > 0 && t('import.outcome.updated', { count: updatedExamCount }),
    resetSubjects.length > 0 &&
      t('import.outcome.windowReset', {
        count: resetSubjects.length,
        names: formatter.formatList(resetSubjects.map(({ name }) => name)),
      }),
  ]
    .filter(Boolean)
    .join('. ');
}
