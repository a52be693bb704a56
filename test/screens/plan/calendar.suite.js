import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import { TODAY, buildExam, buildSession, buildSubject } from '../../builders/records';
import { pressButton, pressControl, flushUiUpdates } from '../../userActions';
import { renderPlan } from './renderPlan';

const sessions = [buildSession(), buildSession({ date: '2027-05-04', subjectId: 'biology' })];

async function renderCalendar(collections = { sessions }) {
  await renderPlan(collections);
  await pressControl('radio', 'Calendar');
}

it('reads a day aloud with its sessions and exams', async () => {
  await renderCalendar({
    sessions: ['16:00', '17:00', '18:00'].map((startTime) => buildSession({ startTime })),
    exams: [buildExam({ subjectId: 'biology', date: TODAY })],
  });

  expect(
    screen.getByRole('button', { name: 'Tuesday 13 April, 3 sessions, Biology exam' }),
  ).toBeSelected();
});

it('shows the sessions of the chosen day only', async () => {
  await renderCalendar();

  await pressButton('Next month');
  await pressButton('Tuesday 4 May, 1 session');

  expect(screen.getByRole('checkbox')).toHaveAccessibleName('Done: Biology, Tue 4 May, 17:00');
});

it('lists a day of the month that it is paged to', async () => {
  await renderCalendar();

  await pressButton('Next month');

  expect(screen.getByRole('heading', { name: 'Sat 1 May' })).toBeOnTheScreen();
});

it('lists today when it is paged back to this month', async () => {
  await renderCalendar();
  await pressButton('Next month');

  await pressButton('Previous month');

  expect(screen.getByRole('heading', { name: 'Today' })).toBeOnTheScreen();
});

it('counts the subjects beyond the last dot', async () => {
  const subjects = ['Maths', 'Art', 'Music', 'Law', 'Drama'].map((name, sortIndex) =>
    buildSubject({ name, sortIndex }),
  );

  await renderCalendar({
    subjects,
    sessions: subjects.map(({ id }) => buildSession({ subjectId: id })),
  });

  expect(screen.getByText('+2')).toBeOnTheScreen();
});

it('keeps the stored view when a link opens a day', async () => {
  const { readCollection } = await renderPlan({ sessions }, { path: '/?date=2027-05-04' });

  expect(readCollection('appSettings').planView).toBe('list');
});

it('returns to today from another month', async () => {
  await renderCalendar();
  await pressButton('Next month');

  await pressButton('Back to today');

  expect(screen.getByRole('button', { name: /^Tuesday 13 April/ })).toBeSelected();
});

it('opens the day of a link at launch', async () => {
  await renderPlan({ sessions }, { path: '/?date=2027-05-04' });

  expect(screen.getByRole('button', { name: /^Tuesday 4 May/ })).toBeSelected();
});

it('opens the same day again on a second link', async () => {
  await renderPlan({ sessions }, { path: '/?date=2027-05-04' });
  await pressButton('Back to today');

  act(() => router.navigate('/?date=2027-05-04'));
  await flushUiUpdates();

  expect(screen.getByRole('button', { name: /^Tuesday 4 May/ })).toBeSelected();
});
