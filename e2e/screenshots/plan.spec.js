import { expect, test } from '@playwright/test';

import { createDemoData } from '../../dev/sampleData/createDemoData';
import {
  NOW,
  TODAY,
  buildExam,
  buildSession,
  buildSubject,
  buildTopic,
} from '../../test/builders/records';
import { captureScreen } from '../support/captureScreen';
import { openApp } from '../support/openApp';
import { tapButton, tapControl } from '../support/userActions';

const AFTERNOON = new Date(2027, 3, 13, 16, 50);
const LONG_NAME = 'Advanced Comparative Constitutional Law and Political Theory';

function openDemo(page) {
  return openApp(page, { data: createDemoData(AFTERNOON), now: AFTERNOON });
}

test('list', async ({ page }) => {
  await openDemo(page);
  await expect(page.getByText('Start studying')).toBeVisible();
  await captureScreen(page, 'plan-list');

  await tapButton(page, 'Earlier days');
  await captureScreen(page, 'plan-list-earlier');
});

test('calendar', async ({ page }) => {
  await openDemo(page);
  await tapControl(page, 'radio', 'Calendar');
  await captureScreen(page, 'plan-calendar');

  await tapButton(page, /^Thursday 22 April/);
  await expect(page.getByText('Biology Paper 1')).toBeVisible();
  await captureScreen(page, 'plan-calendar-exam');
});

test('session editor', async ({ page }) => {
  await openDemo(page);
  await tapButton(page, /Tue 13 Apr, 16:55/);
  await captureScreen(page, 'plan-session-editor');

  for (let count = 0; count < 3; count += 1) await tapButton(page, 'Increase Length');
  await expect(page.getByText(/^Overlaps/)).toBeVisible();
  await captureScreen(page, 'plan-session-conflict');

  await tapControl(page, 'radio', '6 h');
  await captureScreen(page, 'plan-session-six-hours');

  await tapButton(page, /^Subject, /);
  await captureScreen(page, 'plan-session-subject');
  await tapControl(page, 'radio', 'French');
  await tapButton(page, 'Delete session');
  await captureScreen(page, 'plan-session-deleted');
});

test('missed sessions', async ({ page }) => {
  await openApp(page, { data: createDemoData(NOW), now: new Date(2027, 3, 15, 9, 0) });
  await captureScreen(page, 'plan-missed-notice');

  await tapButton(page, /Catch up$/);
  await captureScreen(page, 'plan-missed');

  await tapButton(page, 'Skip all');
  await expect(page.getByText('You’re all caught up')).toBeVisible();
  await captureScreen(page, 'plan-missed-empty');
});

test('exam day with a long name', async ({ page }) => {
  await openApp(page, {
    data: {
      subjects: [buildSubject({ id: 'maths', name: LONG_NAME })],
      exams: [
        buildExam({ title: 'Oral', date: TODAY, startTime: '13:30' }),
        buildExam({ title: 'Essay' }),
      ],
      sessions: [buildSession({ date: '2027-04-14', locked: true })],
      planSettings: { generatedAt: NOW.toISOString(), inputHash: 'outdated' },
    },
  });
  await expect(page.getByText('Exam day').first()).toBeVisible();
  await captureScreen(page, 'plan-exam-day');

  await tapControl(page, 'radio', 'Calendar');
  await tapButton(page, /^Wednesday 14 April/);
  await captureScreen(page, 'plan-long-name');
  await tapButton(page, 'Thursday 15 April');
  await captureScreen(page, 'plan-free-day');
});

test('topics and notes', async ({ page }) => {
  const titles = [
    'Quadratic equations',
    'Vectors',
    'Trigonometry in right-angled and other triangles',
  ];
  const topics = titles.map((title, sortIndex) =>
    buildTopic({ title, sortIndex, confidence: 'low' }),
  );
  const topicIds = [topics[0].id];
  await openApp(page, {
    data: {
      subjects: [buildSubject()],
      exams: [buildExam()],
      topics,
      sessions: [
        buildSession({ startTime: '09:00', status: 'done', topicIds, note: 'Redo question 4' }),
        buildSession({ topicIds, locked: true }),
        buildSession({ date: '2027-04-14' }),
      ],
    },
  });
  await captureScreen(page, 'plan-topics');

  await tapButton(page, /Tue 13 Apr, 17:00/);
  await captureScreen(page, 'plan-topics-editor');
});

test('long topics', async ({ page }) => {
  const topics = Array.from({ length: 9 }, (_, sortIndex) =>
    buildTopic({
      title: `${sortIndex + 1}. Solve two simultaneous equations in two variables algebraically, and find approximate solutions using a graph`,
      sortIndex,
    }),
  );
  const sessions = [buildSession(), buildSession({ startTime: '17:55' })];
  await openApp(page, {
    data: { subjects: [buildSubject()], exams: [buildExam()], topics, sessions },
  });
  await captureScreen(page, 'plan-long-topics');

  await tapButton(page, /Tue 13 Apr, 17:00/);
  await captureScreen(page, 'plan-long-topics-editor');
});

test('exam morning', async ({ page }) => {
  const data = createDemoData(NOW);
  const sessions = data.sessions.map((session) =>
    session.date < '2027-04-22' ? { ...session, status: 'done' } : session,
  );
  await openApp(page, { data: { ...data, sessions }, now: new Date(2027, 3, 22, 7, 30) });
  await expect(page.getByText('Exam today')).toBeVisible();
  await captureScreen(page, 'plan-exam-morning');
});

test('offer of reminders, and a day with five subjects', async ({ page }) => {
  const data = createDemoData(NOW);
  const sessions = data.subjects.map(({ id }, index) =>
    buildSession({
      subjectId: id,
      startTime: `${14 + index}:00`,
      note: index === 0 ? 'Questions 1–12, page 84' : null,
    }),
  );
  await openApp(page, {
    data: {
      ...data,
      sessions: [...sessions, ...data.sessions.filter(({ date }) => date > TODAY)],
      logs: [],
      appSettings: { remindersOffered: false },
    },
  });
  await captureScreen(page, 'plan-reminder-offer');

  await tapControl(page, 'radio', 'Calendar');
  await captureScreen(page, 'plan-calendar-crowded');
});

test('all exams over', async ({ page }) => {
  const data = createDemoData(NOW);
  const sessions = data.sessions.map((session) => ({ ...session, status: 'done' }));
  await openApp(page, { data: { ...data, sessions }, now: new Date(2027, 5, 1) });
  await expect(page.getByText('All exams are over')).toBeVisible();
  await captureScreen(page, 'plan-finished');
});
