import { TODAY, buildException } from '../../test/builders/records';
import {
  addExceptions,
  listBusyTimes,
  listDaysOff,
  removeBusyTime,
  removeDaysOff,
} from './exceptions';

const DATE = '2027-04-20';
const NEXT_DATE = '2027-04-21';
const DAY_SHIFT = { startTime: '09:00', endTime: '17:00' };
const NIGHT_SHIFT = { startTime: '22:00', endTime: '06:00' };

function buildShifts(dates, times) {
  return addExceptions([], { dates, times });
}

describe('addExceptions', () => {
  it('splits a night shift at midnight', () => {
    expect(buildShifts([DATE], NIGHT_SHIFT)).toMatchObject([
      { date: DATE, startTime: '22:00', endTime: '24:00' },
      { date: NEXT_DATE, startTime: '00:00', endTime: '06:00' },
    ]);
  });

  it.each([
    ['a busy time', NIGHT_SHIFT],
    ['a day off', null],
  ])('does not add %s twice', (_description, times) => {
    const exceptions = buildShifts([DATE], times);

    expect(addExceptions(exceptions, { dates: [DATE], times })).toEqual(exceptions);
  });
});

describe('days off', () => {
  const busyTime = buildException(DATE, DAY_SHIFT);
  const exceptions = [busyTime, buildException(NEXT_DATE)];

  it('do not include a day with a busy time', () => {
    expect(listDaysOff(exceptions)).toEqual([NEXT_DATE]);
  });

  it('are removed without the busy times among them', () => {
    expect(removeDaysOff(exceptions, { startDate: DATE, endDate: NEXT_DATE })).toEqual([busyTime]);
  });
});

describe('busy times', () => {
  it('join the two parts of each night shift', () => {
    expect(listBusyTimes(buildShifts([DATE, NEXT_DATE], NIGHT_SHIFT))).toMatchObject([
      { startDate: DATE, endDate: NEXT_DATE, times: NIGHT_SHIFT },
      { startDate: NEXT_DATE, endDate: '2027-04-22', times: NIGHT_SHIFT },
    ]);
  });

  it('stay apart when together they last a whole day', () => {
    const exceptions = [
      buildException(DATE, { startTime: '09:00', endTime: '24:00' }),
      buildException(NEXT_DATE, { startTime: '00:00', endTime: '09:00' }),
    ];

    expect(listBusyTimes(exceptions)).toHaveLength(2);
  });

  it('are removed with both their parts', () => {
    const exceptions = buildShifts([DATE], NIGHT_SHIFT);

    expect(removeBusyTime(exceptions, listBusyTimes(exceptions)[0])).toEqual([]);
  });
});

it.each([
  ['start', { startTime: '20:00', endTime: '06:00' }],
  ['end', { startTime: '22:00', endTime: '07:00' }],
])('keeps all of an overnight busy time when one with another %s is removed', (_, times) => {
  const removedTimes = { startTime: '22:00', endTime: '06:00' };
  const firstExceptions = addExceptions([], { dates: [TODAY], times: removedTimes });
  const exceptions = addExceptions(firstExceptions, { dates: [TODAY], times });

  const remainingExceptions = removeBusyTime(exceptions, listBusyTimes(firstExceptions)[0]);

  expect(listBusyTimes(remainingExceptions)).toMatchObject([{ times }]);
});
