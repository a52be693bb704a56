// Unused height is assigned here because, in print, Chromium lets nested flexible items overflow.

const MAX_NOTE_AREA_HEIGHT = 36;

/** Returns `weeks` enlarged to fill `gridHeight`, as equally as the heights that they need allow. */
export function expandWeekHeights(weeks, gridHeight) {
  const descendingHeights = weeks
    .map((week) => week.height)
    .sort((first, second) => second - first);
  let remainingHeight = gridHeight;
  let remainingCount = weeks.length;
  for (const height of descendingHeights.slice(0, -1)) {
    if (height <= remainingHeight / remainingCount) break;
    remainingHeight -= height;
    remainingCount -= 1;
  }

  const sharedHeight = remainingHeight / remainingCount;
  return weeks.map((week) => ({ ...week, height: Math.max(week.height, sharedHeight) }));
}

/** Returns the limit on a week's height at which `weeks` fit `gridHeight`, or Infinity if they do. */
export function getMaxWeekHeight(weeks, gridHeight) {
  const ascendingHeights = weeks.map((week) => week.height).sort((first, second) => first - second);
  let remainingHeight = gridHeight;
  for (const [index, height] of ascendingHeights.entries()) {
    const sharedHeight = remainingHeight / (weeks.length - index);
    if (height > sharedHeight) return sharedHeight;
    remainingHeight -= height;
  }
  return Infinity;
}

/** Returns the height that every card of `weeks` can gain as space for the learner's notes. */
export function getNoteAreaHeight(weeks) {
  const unusedHeights = weeks.flatMap((week) =>
    week.cells.map((cell) => (week.height - cell.height) / Math.max(1, cell.items.length)),
  );
  return Math.min(MAX_NOTE_AREA_HEIGHT, ...unusedHeights);
}
