import { test } from '@playwright/test';

import { createDemoData } from '../../dev/sampleData/createDemoData';
import { buildExam, buildException, buildSession, buildSlot } from '../../test/builders/records';
import { WEEKDAYS, addDaysToDate } from '../../utils/dates';
import { toTimeString } from '../../utils/times';
import { captureScreen, captureWhenVisible } from '../support/captureScreen';
import { openApp } from '../support/openApp';
import { tapButton, tapControl } from '../support/userActions';

const AFTERNOON = new Date(2027, 3, 13, 17, 18);
const DEMO_DATA = createDemoData(AFTERNOON);

function openWeek(page, collections) {
  const data = { ...DEMO_DATA, appSettings: { planView: 'week' }, ...collections };
  return openApp(page, { data, now: AFTERNOON });
}

function buildCrowdedSessions() {
  const { subjects } = DEMO_DATA;
  const statuses = ['done', 'done', 'skipped', 'done', 'planned', 'done', 'done', 'done'];
  const sessions = Array.from({ length: 39 }, (_, index) =>
    buildSession({
      subjectId: subjects[(index + Math.floor(index / 6)) % subjects.length].id,
      date: addDaysToDate('2027-04-12', Math.floor(index / 6)),
      startTime: toTimeString(480 + (index % 6) * 130),
      minutes: [45, 90, 30, 60][index % 4],
      status: statuses[index] ?? 'planned',
      locked: index % 9 === 0,
    }),
  );
  return [...sessions, buildSession({ date: '2027-04-14', startTime: '10:30', minutes: 180 })];
}

test('usual week', async ({ page }) => {
  await openWeek(page);
  await captureScreen(page, 'week-usual');

  await tapButton(page, 'Next week');
  await captureScreen(page, 'week-exam');
});

test('empty week', async ({ page }) => {
  await openWeek(page, { sessions: [buildSession({ date: '2027-04-20' })], logs: [] });
  await captureScreen(page, 'week-empty');
});

test('week of 40 sessions', async ({ page }) => {
  await openWeek(page, {
    sessions: buildCrowdedSessions(),
    logs: [],
    topics: [],
    exams: [buildExam({ date: '2027-04-16' })],
    availabilitySlots: WEEKDAYS.map((weekday) =>
      buildSlot({ weekday, startTime: '08:00', endTime: '21:00' }),
    ),
    availabilityExceptions: [
      buildException('2027-04-18', { startTime: '15:00', endTime: '19:00' }),
    ],
    planSettings: {},
  });
  await captureScreen(page, 'week-crowded');
});

test('exam day, with the offer of reminders', async ({ page }) => {
  await openWeek(page, {
    exams: [...DEMO_DATA.exams, buildExam({ date: '2027-04-13', startTime: '19:00' })],
    appSettings: { planView: 'week', remindersOffered: false },
    planSettings: {},
  });
  await captureWhenVisible(page, 'Exam today', 'week-exam-day');

  await page.getByText('Remind me').scrollIntoViewIfNeeded();
  await captureScreen(page, 'week-reminder-offer');
});

test('day menu', async ({ page }) => {
  await openWeek(page);
  await tapButton(page, 'Change today');
  await captureWhenVisible(page, 'Start from now', 'day-menu');

  await tapButton(page, /^I’m busy for part of it/);
  await tapButton(page, 'Thursday 15 April');
  await captureScreen(page, 'day-menu-busy');

  await tapButton(page, 'Busy on 2 days');
  await captureWhenVisible(page, /^Busy on 2 days,/, 'day-menu-summary');
});

test('day off', async ({ page }) => {
  await openWeek(page);
  await tapButton(page, 'Change Wed 14 Apr');
  await tapButton(page, /^Take the day off/);
  await tapButton(page, 'See my plan');
  await captureScreen(page, 'week-day-off');

  await tapControl(page, 'radio', 'List');
  await tapButton(page, 'Change Wed 14 Apr');
  await captureScreen(page, 'day-menu-day-off');
});

test('several days off', async ({ page }) => {
  await openWeek(page);
  await tapButton(page, 'Change Wed 14 Apr');
  await tapButton(page, /^Take several days off/);
  await tapButton(page, 'Saturday 17 April');
  await captureScreen(page, 'day-menu-days-off');
});
