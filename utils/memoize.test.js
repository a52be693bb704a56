import { memoize } from './memoize';

it('computes once for each distinct argument', () => {
  const doubleNumber = jest.fn((number) => number * 2);

  const results = [0, 1, 0].map(memoize(doubleNumber));

  expect(results).toEqual([0, 2, 0]);
  expect(doubleNumber).toHaveBeenCalledTimes(2);
});
