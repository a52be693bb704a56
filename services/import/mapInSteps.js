const ROWS_PER_STEP = 100;

/** A generator that returns `rows.map(mapRow)` and yields its progress on the way. */
export function* mapInSteps(rows, mapRow) {
  const results = [];
  for (let index = 0; index < rows.length; index += 1) {
    if (index % ROWS_PER_STEP === 0) {
      yield { unit: 'row', completedCount: index, totalCount: rows.length };
    }
    results.push(mapRow(rows[index], index));
  }
  return results;
}
