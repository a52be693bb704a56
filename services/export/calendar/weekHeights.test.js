import { expandWeekHeights, getMaxWeekHeight, getNoteAreaHeight } from './weekHeights';

function expandHeights(heights, gridHeight) {
  const weeks = heights.map((height) => ({ height }));
  return expandWeekHeights(weeks, gridHeight).map((week) => week.height);
}

it('gives weeks equal heights when all fit', () => {
  expect(expandHeights([20, 90, 50], 300)).toEqual([100, 100, 100]);
});

it('divides the height that remains beside a tall week equally', () => {
  expect(expandHeights([20, 180, 50], 300)).toEqual([60, 180, 60]);
});

it('limits tall weeks to an equal share of the remaining height', () => {
  expect(getMaxWeekHeight([{ height: 20 }, { height: 400 }, { height: 200 }], 300)).toBe(140);
});

it('limits the note area to the unused height of the fullest cell', () => {
  const cells = [
    { height: 40, items: [{}] },
    { height: 80, items: [{}, {}] },
  ];

  expect(getNoteAreaHeight([{ height: 100, cells }])).toBe(10);
});
