import { splitDateString } from '../../../utils/dates';
import { truncateQuotedText } from './importText';

/** Returns `{ code, value }` for each doubt that the parser has about `row`. */
export function listRowWarnings(row) {
  return [
    row.isRepeating && { code: 'oneDateOnly' },
    row.isYearAssumed && { code: 'yearAssumed', value: splitDateString(row.date).year },
    row.isDateInherited && { code: 'dateInherited' },
    row.unresolvedTimeZone && {
      code: 'unknownTimeZone',
      value: truncateQuotedText(row.unresolvedTimeZone),
    },
    ...row.unreadValues.map(({ field, text }) => ({
      code: `unread.${field}`,
      value: truncateQuotedText(text),
    })),
  ].filter(Boolean);
}

/** Returns the first row's warnings whose `code` applies to each of several `rows`. */
export function listSharedWarnings(rows) {
  if (rows.length < 2) return [];
  return listRowWarnings(rows[0]).filter(({ code }) =>
    rows.every((row) => listRowWarnings(row).some((warning) => warning.code === code)),
  );
}
