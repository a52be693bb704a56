import { screen } from '@testing-library/react-native';

import { TODAY, buildExam, buildException, buildSession } from '../../builders/records';
import { pressButton, pressControl } from '../../userActions';
import { findViolations } from '../accessibility/findViolations';
import { renderPlan, renderWeek } from './renderPlan';

const THURSDAY = '2027-04-15';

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
    availabilityExceptions: [
      buildException(TODAY),
      buildException(THURSDAY, { startTime: '16:00', endTime: '18:00' }),
    ],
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

  expect(screen.queryByRole('button', { name: 'Change today' })).toBeOnTheScreen();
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
