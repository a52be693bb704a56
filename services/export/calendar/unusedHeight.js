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

/** Returns the height that every card of `weeks` can gain as space for the learner's notes. */
export function getNoteAreaHeight(weeks) {
  const unusedHeights = weeks.flatMap((week) =>
    week.cells.map(
      (cell) => (week.height - cell.height) / Math.max(1, cell.exams.length + cell.sessions.length),
    ),
  );
  return Math.min(MAX_NOTE_AREA_HEIGHT, ...unusedHeights);
}
