import { screen } from '@testing-library/react-native';

import { addExceptions } from '../../../services/availability/exceptions';
import { MAX_EXCEPTION_COUNT } from '../../../services/limits';
import { addDaysToDate } from '../../../utils/dates';
import { TODAY, buildExam, buildException, buildSession } from '../../builders/records';
import { pickTime, pressButton } from '../../userActions';
import { renderPlan, renderWeek } from './renderPlan';

const THURSDAY = '2027-04-15';
const SHIFT_TIMES = { startTime: '16:00', endTime: '18:00' };

const queryButton = (name) => screen.queryByRole('button', { name });

it('starts from now at the times that it names', async () => {
  const { readCollection } = await renderPlan({ sessions: [buildSession()] });
  await pressButton('Change today');

  await pressButton('Start from now, 1 session moves to 12:00');

  expect(readCollection('sessions')).toMatchObject([{ startTime: '12:00', locked: true }]);
});

it('offers Start from now only today', async () => {
  await renderWeek({ sessions: [buildSession({ date: THURSDAY })] });

  await pressButton('Change Thu 15 Apr');

  expect(screen.queryByText('Start from now')).not.toBeOnTheScreen();
});

it('offers no day off in the past', async () => {
  await renderWeek();

  await pressButton('Change Mon 12 Apr');

  expect(queryButton(/^Take the day off/)).not.toBeOnTheScreen();
});

it('says how much study a day off removes', async () => {
  await renderWeek({ exams: [buildExam({ date: '2027-04-14' })] });
  await pressButton('Change today');

  await pressButton(/^Take the day off/);

  expect(
    screen.getByText('Tue 13 Apr is now a day off. Your plan loses 45 min of study.'),
  ).toBeOnTheScreen();
});

it('names a locked session that remains on a day off', async () => {
  await renderWeek({ sessions: [buildSession({ locked: true })] });
  await pressButton('Change today');

  await pressButton(/^Take the day off/);

  expect(screen.getByText(/^Maths on Tue 13 Apr/)).toBeOnTheScreen();
});

it('takes a run of days off from its day', async () => {
  const { readCollection } = await renderWeek();
  await pressButton('Change today');
  await pressButton(/^Take several days off/);

  await pressButton('Thursday 15 April');
  await pressButton(/^Take 3 days off/);

  expect(readCollection('availabilityExceptions')).toMatchObject(
    [TODAY, '2027-04-14', THURSDAY].map((date) => ({ date, startTime: null })),
  );
});

it('takes the suggested day off when no other is picked', async () => {
  const { readCollection } = await renderWeek();
  await pressButton('Change today');
  await pressButton(/^Take several days off/);

  await pressButton('Take Tue 13 Apr off');

  expect(readCollection('availabilityExceptions')).toMatchObject([{ date: TODAY }]);
});

it('closes the unchanged days off without a confirmation', async () => {
  await renderWeek();
  await pressButton('Change today');
  await pressButton(/^Take several days off/);

  await pressButton('Close');

  expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
});

it('stores busy time on each chosen date', async () => {
  const { readCollection } = await renderWeek();
  await pressButton('Change today');
  await pressButton(/^I’m busy for part of it/);

  await pickTime('To', '18:30');
  await pressButton('Thursday 15 April');
  await pressButton('Busy on 2 days');

  expect(readCollection('availabilityExceptions')).toMatchObject(
    [TODAY, THURSDAY].map((date) => ({ date, startTime: '17:00', endTime: '18:30' })),
  );
});

it.each([
  ['a day off', null, /^Cancel the day off/],
  ['busy time', SHIFT_TIMES, /^I’m free 16:00–18:00 after all/],
])('removes %s and plans that time again', async (_, times, buttonName) => {
  const { readCollection } = await renderWeek({
    availabilityExceptions: [buildException(THURSDAY, times)],
  });
  await pressButton('Change Thu 15 Apr');

  await pressButton(buttonName);

  expect(readCollection('availabilityExceptions')).toEqual([]);
  expect(readCollection('sessions')).toContainEqual(
    expect.objectContaining({ date: THURSDAY, startTime: '17:00' }),
  );
});

it('removes one of two consecutive night shifts', async () => {
  const nightShifts = {
    dates: ['2027-04-14', THURSDAY],
    times: { startTime: '22:00', endTime: '06:00' },
  };
  const availabilityExceptions = addExceptions([], nightShifts);
  const { readCollection } = await renderWeek({ availabilityExceptions });
  await pressButton('Change Thu 15 Apr');

  await pressButton(/Removes the busy time from Thu 15 Apr$/);

  expect(readCollection('availabilityExceptions')).toEqual(availabilityExceptions.slice(0, 2));
});

it('names the limit of days off', async () => {
  const availabilityExceptions = Array.from({ length: MAX_EXCEPTION_COUNT }, (_, index) =>
    buildException(addDaysToDate(THURSDAY, index)),
  );
  await renderWeek({ availabilityExceptions });
  await pressButton('Change today');

  await pressButton(/^Take the day off/);

  expect(screen.getByText(new RegExp(`${MAX_EXCEPTION_COUNT} days off`))).toBeOnTheScreen();
});

it('adds a session on its day', async () => {
  await renderWeek();
  await pressButton('Change Sat 17 Apr');

  await pressButton(/^Add session/);

  expect(queryButton('Date, Sat 17 Apr')).toBeOnTheScreen();
});

it('opens Availability', async () => {
  const { getPathname } = await renderWeek();
  await pressButton('Change today');

  await pressButton('Edit my usual week');

  expect(getPathname()).toBe('/availability');
});
