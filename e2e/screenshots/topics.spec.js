import { test } from '@playwright/test';

import { TODAY, buildExam, buildSession, buildSubject } from '../../test/builders/records';
import {
  buildDailySessions,
  buildNumberedTopics,
  buildOrderedTopics,
} from '../../test/builders/topics';
import { addDaysToDate } from '../../utils/dates';
import { captureScreen } from '../support/captureScreen';
import { openApp } from '../support/openApp';
import { getControl, tapButton, tapControl } from '../support/userActions';

const PLAN = {
  subjects: [buildSubject({ targetMinutes: 1440 })],
  exams: [
    buildExam({ id: 'paper1', date: '2027-04-22', startTime: '09:00', location: 'Main hall' }),
    buildExam({ id: 'paper2', title: 'Maths Paper 2', date: '2027-05-11', code: '8300/2H' }),
  ],
  sessions: buildDailySessions(20),
};

const TWELVE_TOPICS = buildOrderedTopics(
  [
    ['Surds and indices', 'paper1', 'high'],
    ['Quadratic equations', 'paper1', 'low'],
    ['Circle theorems', 'paper1', 'medium'],
    ['Vectors', 'paper1', 'low'],
    ['Sequences', 'paper1', null],
    ['Graph transformations, including translations and reflections', 'paper1', null],
    ['Algebraic proof', 'paper1', null],
    ['Probability', 'paper2', 'high'],
    ['Histograms', 'paper2', 'high'],
    ['Trigonometry', 'paper2', 'medium'],
    ['Bounds', 'paper2', null],
    ['Compound measures', 'paper2', null],
  ].map(([title, examId, confidence]) => ({ title, examId, confidence })),
);

const DONE_SESSIONS = [0, 1, 2, 3, 0, 2, 3, 1].map((topicIndex, index) =>
  buildSession({
    date: addDaysToDate(TODAY, index - 8),
    status: 'done',
    topicIds: [TWELVE_TOPICS[topicIndex].id],
  }),
);
const STUDIED_PLAN = {
  ...PLAN,
  topics: TWELVE_TOPICS,
  sessions: [...DONE_SESSIONS, ...PLAN.sessions],
};

test('no topics, and adding some', async ({ page }) => {
  await openApp(page, { path: '/subject/maths', data: PLAN });
  await captureScreen(page, 'topics-0');

  await tapButton(page, 'Add topics');
  await getControl(page, 'textbox', 'Topics').fill('1.1 Surds\n1.2 Indices\n☐ Vectors\n• Vectors');
  await captureScreen(page, 'topics-add');
});

test('12 topics and their sheets', async ({ page }) => {
  await openApp(page, { path: '/subject/maths', data: STUDIED_PLAN });
  await captureScreen(page, 'topics-12');

  await tapButton(page, /^Confidence in Quadratic/);
  await captureScreen(page, 'topics-confidence');
  await tapButton(page, 'Close');

  await tapButton(page, /^Quadratic equations, /);
  await captureScreen(page, 'topics-editor');
});

test('topics of a single exam', async ({ page }) => {
  const data = { ...PLAN, exams: PLAN.exams.slice(1), topics: buildNumberedTopics(4) };
  await openApp(page, { path: '/subject/maths', data });
  await captureScreen(page, 'topics-one-exam');
});

test('300 topics, and one more', async ({ page }) => {
  await openApp(page, {
    path: '/subject/maths',
    data: { ...PLAN, topics: buildNumberedTopics(300) },
  });
  await captureScreen(page, 'topics-300');

  await tapButton(page, 'Add topics');
  await getControl(page, 'textbox', 'Topics').fill('Matrices');
  await tapButton(page, 'Add 1 topic');
  await captureScreen(page, 'topics-limit');
});

test('all exams with hours and confidence', async ({ page }) => {
  await openApp(page, { path: '/exams', data: STUDIED_PLAN });
  await captureScreen(page, 'topics-exams');
});

test('the review after a tick', async ({ page }) => {
  await openApp(page, { data: STUDIED_PLAN });
  await tapControl(page, 'checkbox', /Tue 13 Apr/);
  await captureScreen(page, 'topics-plan');

  await tapButton(page, 'How did it go?');
  await tapControl(page, 'radio', 'OK');
  await captureScreen(page, 'topics-review');
});

test('picking among 300 topics', async ({ page }) => {
  await openApp(page, { data: { ...PLAN, topics: buildNumberedTopics(300) } });
  await tapButton(page, /Tue 13 Apr, 17:00/);
  await captureScreen(page, 'topics-session-editor');

  await tapButton(page, /^Topics, /);
  await tapControl(page, 'checkbox', 'Topic 2');
  await captureScreen(page, 'topics-picker');
});
