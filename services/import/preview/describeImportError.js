import { describeIgnoredRows } from './describeIgnoredRows';
import { truncateQuotedText } from './truncateQuotedText';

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
