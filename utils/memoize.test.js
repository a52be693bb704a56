import { memoize } from './memoize';

it('returns the result for each argument', () => {
  expect([0, 1, 0].map(memoize((number) => number * 2))).toEqual([0, 2, 0]);
});

it('computes once for each distinct argument', () => {
  const doubleNumber = jest.fn((number) => number * 2);

  [0, 1, 0].forEach(memoize(doubleNumber));

  expect(doubleNumber).toHaveBeenCalledTimes(2);
});
