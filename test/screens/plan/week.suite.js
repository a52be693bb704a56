import { screen } from '@testing-library/react-native';

import { addExceptions } from '../../../services/availability/exceptions';
import { MAX_EXCEPTION_COUNT } from '../../../services/limits';
import { addDaysToDate } from '../../../utils/dates';
import { TODAY, buildExam, buildException, buildSession } from '../../builders/records';
import { pickTime, pressButton, pressControl } from '../../userActions';
import { findViolations } from '../accessibility/findViolations';
import { renderPlan } from './renderPlan';

const THURSDAY = '2027-04-15';
const SHIFT_TIMES = { startTime: '16:00', endTime: '18:00' };

const queryButton = (name) => screen.queryByRole('button', { name });

function renderWeek(collections, options) {
  const data = { sessions: [buildSession()], appSettings: { planView: 'week' }, ...collections };
  return renderPlan(data, options);
}

describe('the Week', () => {
  it('is still the chosen view after a restart', async () => {
    const { restart } = await renderPlan({ sessions: [buildSession()] });
    await pressControl('radio', 'Week');

    await restart();

    expect(screen.getByRole('heading', { name: '12 Apr – 18 Apr' })).toBeOnTheScreen();
  });

  it('reads day by day, in time order', async () => {
    await renderWeek({
      availabilitySlots: [],
      exams: [buildExam({ date: TODAY, startTime: '13:30' })],
      sessions: [buildSession({ date: THURSDAY, startTime: '09:00' }), buildSession()],
    });

    const blocks = screen.getAllByRole('button', { name: /^Maths/ });

    expect(blocks.map(({ props }) => props.accessibilityLabel)).toEqual([
      'Maths Paper 1, Tue 13 Apr, 13:30, Exam',
      'Maths, Tue 13 Apr, 17:00, 45\u00a0min, Planned',
      'Maths, Thu 15 Apr, 09:00, 45\u00a0min, Planned',
    ]);
  });

  it('is accessible with every kind of block', async () => {
    await renderWeek({
      exams: [buildExam({ date: THURSDAY })],
      availabilityExceptions: [buildException(TODAY), buildException(THURSDAY, SHIFT_TIMES)],
    });

    expect(findViolations()).toEqual([]);
  });

  it('opens the editor of a session', async () => {
    await renderWeek();

    await pressButton(/^Maths, Tue 13 Apr, 17:00/);

    expect(screen.getByText('Edit session')).toBeOnTheScreen();
  });

  it('opens the editor of an exam', async () => {
    await renderWeek({ exams: [buildExam({ date: THURSDAY })] });

    await pressButton('Maths Paper 1, Thu 15 Apr, Exam');

    expect(screen.getByDisplayValue('Maths Paper 1')).toBeOnTheScreen();
  });

  it('adds a session in free time', async () => {
    const { readCollection } = await renderWeek();

    await pressButton('Add a session on Tue 13 Apr, free 17:55–19:00');
    await pressButton('Save session');

    expect(readCollection('sessions')[1]).toMatchObject({ date: TODAY, startTime: '17:55' });
  });

  it.each([
    ['Previous week', '5 Apr – 11 Apr'],
    ['Next week', '19 Apr – 25 Apr'],
  ])('pages by "%s" to %s', async (buttonName, expectedTitle) => {
    await renderWeek();

    await pressButton(buttonName);

    expect(screen.getByRole('heading', { name: expectedTitle })).toBeOnTheScreen();
  });

  it('returns to today', async () => {
    await renderWeek();
    await pressButton('Next week');

    await pressButton('Back to today');

    expect(queryButton('Change today')).toBeOnTheScreen();
  });

  it.each([
    [17, 1],
    [8, 0],
  ])('at %i:00 has %i line at now', async (hour, expectedCount) => {
    await renderWeek({}, { now: new Date(2027, 3, 13, hour) });

    expect(screen.queryAllByTestId('nowLine', { includeHiddenElements: true })).toHaveLength(
      expectedCount,
    );
  });
});

describe('the menu of a day', () => {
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
});
