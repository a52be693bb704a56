import { groupBy } from '../../../utils/collections';

/** Counts `ignoredRows` by reason: "1 is cancelled and 2 have no date". */
export function describeIgnoredRows(ignoredRows, { t, formatter }) {
  const rowsByReason = groupBy(ignoredRows, (row) => row.reasonCode);
  return formatter.formatList(
    [...rowsByReason].map(([reasonCode, rows]) =>
      t(`import.ignored.counts.${reasonCode}`, { count: rows.length }),
    ),
  );
}
