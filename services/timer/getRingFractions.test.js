import { buildSession } from '../../test/builders/records';
import { MS_PER_MINUTE } from '../../utils/times';
import { getRingFractions } from './getRingFractions';

const session = buildSession({ minutes: 30 });

it('fills over the planned length, with the mark at 80%', () => {
  expect(getRingFractions(session, 15 * MS_PER_MINUTE)).toEqual({
    fraction: 0.5,
    markFraction: 0.8,
  });
});

it('stays full past the planned length', () => {
  expect(getRingFractions(session, 40 * MS_PER_MINUTE).fraction).toBe(1);
});

it('fills once an hour, with no mark, when there is no session', () => {
  expect(getRingFractions(null, 75 * MS_PER_MINUTE)).toEqual({
    fraction: 0.25,
    markFraction: null,
  });
});
