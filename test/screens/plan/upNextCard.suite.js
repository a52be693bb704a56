import { screen } from '@testing-library/react-native';

import { buildSession, buildTimer, buildTopic } from '../../builders/records';
import { pressButton, pressControl } from '../../userActions';
import { renderPlan } from './renderPlan';

it('names the exam that the session prepares for', async () => {
  await renderPlan({ sessions: [buildSession()] });

  expect(screen.getByText('Paper 1 in 14 days')).toBeOnTheScreen();
});

it('gives the topic, the reason and the latest note', async () => {
  const topic = buildTopic({ confidence: 'low' });
  const doneSession = buildSession({
    date: '2027-04-08',
    status: 'done',
    topicIds: [topic.id],
    note: 'Redo question 4',
  });

  await renderPlan({
    topics: [topic],
    sessions: [doneSession, buildSession(), buildSession({ date: '2027-04-20' })],
  });

  expect(screen.queryByRole('heading', { name: 'Algebra' })).toBeOnTheScreen();
  expect(screen.getByText('Shaky 5 days ago · Paper 1 in 14 days')).toBeOnTheScreen();
  expect(screen.getByText(/Redo question 4/)).toBeOnTheScreen();
});

it('advances when the session being timed is ticked', async () => {
  const sessions = [buildSession(), buildSession({ subjectId: 'biology', startTime: '18:00' })];
  await renderPlan({ sessions, timer: buildTimer({ sessionId: sessions[0].id }) });

  await pressControl('checkbox', /^Done: Maths/);

  expect(screen.getByText('Up next · 18:00')).toBeOnTheScreen();
});

it('starts the timer on the session in one tap', async () => {
  const session = buildSession();
  const { getPathname, readCollection } = await renderPlan({ sessions: [session] });

  await pressButton('Start studying');

  expect(getPathname()).toBe('/timer');
  expect(readCollection('timer')).toMatchObject({ subjectId: 'maths', sessionId: session.id });
});

it('opens a running timer without replacing it', async () => {
  const timer = buildTimer({ subjectId: 'biology' });
  const { readCollection } = await renderPlan({ sessions: [buildSession()], timer });

  await pressButton('Open timer');

  expect(readCollection('timer')).toEqual(timer);
});
