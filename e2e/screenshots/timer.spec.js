import { expect, test } from '@playwright/test';

import { createDemoData } from '../../dev/sampleData/createDemoData';
import { NOW, TODAY, buildExam, buildSession, buildSubject } from '../../test/builders/records';
import {
  buildFullHistory,
  buildLogAt,
  buildPausedTimer,
  buildRunningTimer,
} from '../../test/builders/timer';
import { captureScreen } from '../support/captureScreen';
import { openApp } from '../support/openApp';
import { getControl, openTab, tapButton } from '../support/userActions';

const DEMO_DATA = createDemoData(NOW);
const NEXT_SESSION = DEMO_DATA.sessions.find((session) => session.date === TODAY);
const SESSION_LINK = { subjectId: NEXT_SESSION.subjectId, sessionId: NEXT_SESSION.id };
const CONTINUOUS_DATA = {
  ...DEMO_DATA,
  topics: [],
  appSettings: { ...DEMO_DATA.appSettings, rhythmName: 'continuous' },
};
const LONG_NAME = 'Advanced Quantitative Methods for the Social Sciences Part 2';

function openTimer(page, data) {
  return openApp(page, { path: '/timer', data });
}

test('timer with no subjects', async ({ page }) => {
  await openTimer(page);
  await expect(page.getByText('Nothing to time yet')).toBeVisible();
  await captureScreen(page, 'timer-no-subjects');
});

test('timer and history before any study', async ({ page }) => {
  await openTimer(page, { subjects: [buildSubject()] });
  await tapButton(page, 'Start');
  await tapButton(page, 'Stop');
  await expect(page.getByText('Nothing was saved', { exact: true })).toBeVisible();
  await captureScreen(page, 'timer-too-short');

  await tapButton(page, 'History');
  await expect(page.getByText('No study time yet')).toBeVisible();
  await captureScreen(page, 'history-empty');
});

test('idle timer', async ({ page }) => {
  await openTimer(page, DEMO_DATA);
  await captureScreen(page, 'timer-idle');

  await tapButton(page, /next session/);
  await expect(page.getByText('What are you studying?')).toBeVisible();
  await captureScreen(page, 'timer-picker');
});

test('running and paused timer', async ({ page }) => {
  await openTimer(page, { ...CONTINUOUS_DATA, timer: buildRunningTimer(27, SESSION_LINK) });
  await captureScreen(page, 'timer-running');

  await openTab(page, 'Subjects');
  await captureScreen(page, 'timer-bar');

  await tapButton(page, /timer running$/);
  await tapButton(page, 'Pause');
  await captureScreen(page, 'timer-paused');

  await tapButton(page, 'Stop');
  await expect(getControl(page, 'button', / left$/)).toBeVisible();
  await captureScreen(page, 'timer-stopped-early');
});

test('timer that completes its session', async ({ page }) => {
  const logs = [...DEMO_DATA.logs, buildLogAt(TODAY, '09:00', { ...SESSION_LINK, minutes: 20 })];
  await openTimer(page, { ...CONTINUOUS_DATA, logs, timer: buildRunningTimer(20, SESSION_LINK) });
  await captureScreen(page, 'timer-complete');

  await tapButton(page, 'Stop');
  await expect(page.getByText('That session is done. Good work.', { exact: true })).toBeVisible();
  await captureScreen(page, 'timer-session-done');
});

test('forgotten timer on a subject with a long name', async ({ page }) => {
  await openTimer(page, {
    subjects: [buildSubject({ id: 'maths', name: LONG_NAME })],
    exams: [buildExam({ title: `${LONG_NAME} Written Paper` })],
    sessions: [buildSession({ status: 'done' })],
    timer: buildPausedTimer(754),
  });
  await captureScreen(page, 'timer-long-name');

  await openTab(page, 'Settings');
  await captureScreen(page, 'timer-bar-long-name');

  await openTab(page, 'Timer');
  await tapButton(page, 'Stop');
  await expect(page.getByText('How long did you study?')).toBeVisible();
  await captureScreen(page, 'timer-forgotten');

  await tapButton(page, 'Save and stop');
  await expect(getControl(page, 'button', 'Start')).toBeVisible();
  await captureScreen(page, 'timer-idle-long-name');
});

test('history', async ({ page }) => {
  await openApp(page, { path: '/history', data: DEMO_DATA });
  await captureScreen(page, 'history');

  await getControl(page, 'button', / from /)
    .first()
    .tap();
  await expect(page.getByText('Edit study time')).toBeVisible();
  await captureScreen(page, 'history-edit');

  await tapButton(page, 'Delete study time');
  await expect(getControl(page, 'button', 'Undo')).toBeVisible();
  await captureScreen(page, 'history-deleted');

  await tapButton(page, 'Add study time');
  await page.getByLabel('Hours').fill('30');
  await tapButton(page, 'Save study time');
  await expect(
    page
      .getByRole('dialog')
      .getByText(/^Enter between/)
      .first(),
  ).toBeVisible();
  await captureScreen(page, 'history-add-error');
});

test('full history', async ({ page }) => {
  await openTimer(page, {
    subjects: [buildSubject({ id: 'maths', name: LONG_NAME })],
    logs: buildFullHistory(),
    timer: buildRunningTimer(30),
  });
  await tapButton(page, 'Stop');
  await captureScreen(page, 'timer-history-full');

  await tapButton(page, /^Your history is full/);
  await expect(getControl(page, 'button', 'Add study time')).toBeDisabled();
  await captureScreen(page, 'history-full');
});
