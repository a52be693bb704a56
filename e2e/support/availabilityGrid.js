import { CELL_MINUTES, GRID_RANGE } from '../../services/availability/gridCells';
import { WEEKDAYS } from '../../utils/dates';
import { getRangeMinutes } from '../../utils/timeRanges';
import { toMinuteOfDay } from '../../utils/times';

const DRAG_STEP_COUNT = 8;

export function getGrid(page) {
  return page.getByRole('img', { name: /^Week grid/ });
}

/** Returns the centre, in the viewport, of the cell that starts at `time` on `weekday`. */
export async function getCellPoint(page, weekday, time) {
  const box = await getGrid(page).boundingBox();
  const minutesFromTop = toMinuteOfDay(time) + CELL_MINUTES / 2 - GRID_RANGE.startMinute;
  return {
    x: box.x + (box.width * (weekday - 0.5)) / WEEKDAYS.length,
    y: box.y + (box.height * minutesFromTop) / getRangeMinutes(GRID_RANGE),
  };
}

function interpolatePoints(start, end) {
  return Array.from({ length: DRAG_STEP_COUNT }, (_, index) => {
    const fraction = (index + 1) / DRAG_STEP_COUNT;
    return { x: start.x + (end.x - start.x) * fraction, y: start.y + (end.y - start.y) * fraction };
  });
}

/** Drags a finger along the points of `path` with real touch input, which the browser may scroll. */
export async function dragTouch(page, path, { holdMs = 0 } = {}) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const movePoints = path.slice(1).flatMap((point, index) => interpolatePoints(path[index], point));

  await dispatchTouch('touchStart', [path[0]]);
  if (holdMs > 0) await page.waitForTimeout(holdMs);
  for (const point of movePoints) await dispatchTouch('touchMove', [point]);
  await dispatchTouch('touchEnd', []);
}

export async function dragMouse(page, start, end, { holdMs }) {
  await page.mouse.move(start.x, start.y);
  await page.mouse.down();
  await page.waitForTimeout(holdMs);
  await page.mouse.move(end.x, end.y, { steps: DRAG_STEP_COUNT });
  await page.mouse.up();
}
