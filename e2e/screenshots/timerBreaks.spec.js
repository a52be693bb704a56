import { test } from '@playwright/test';

import { buildExam, buildSession, buildSubject, buildTopic } from '../../test/builders/records';
import { buildRunningTimer } from '../../test/builders/timer';
import { SUBJECT_COLORS } from '../../theme/colors';
import { MS_PER_MINUTE } from '../../utils/times';
import { captureScreen, captureWhenVisible } from '../support/captureScreen';
import { openApp } from '../support/openApp';
import { openTab, tapButton, tapControl, waitForSheetsToClose } from '../support/userActions';

const subjectId = 'biology';
const SESSION = buildSession({ subjectId, startTime: '11:15' });
const DATA = {
  subjects: [
    buildSubject(),
    buildSubject({ name: 'Biology', sortIndex: 1, colour: SUBJECT_COLORS[1].light }),
  ],
  exams: [buildExam({ subjectId, title: 'Paper 1' })],
  topics: [buildTopic({ id: 'enzymes', subjectId, title: 'Enzymes', confidence: 'low' })],
  sessions: [
    buildSession({
      subjectId,
      date: '2027-04-08',
      status: 'done',
      topicIds: ['enzymes'],
      note: 'Redo the rate graphs',
    }),
    SESSION,
    buildSession({ startTime: '12:10' }),
  ],
};

test('choice of rhythm', async ({ page }) => {
  await openApp(page, { path: '/timer', data: DATA });
  await tapButton(page, 'Breaks: Continuous');
  await tapControl(page, 'radio', /^Your own lengths/);
  await captureScreen(page, 'timer-rhythm');
});

test('break', async ({ page }) => {
  const timer = buildRunningTimer(25, {
    subjectId,
    sessionId: SESSION.id,
    rhythm: { studyMinutes: 25, breakMinutes: 5 },
    cycleOffsetMs: 26.5 * MS_PER_MINUTE,
  });
  await openApp(page, {
    path: '/timer',
    data: { ...DATA, timer, appSettings: { rhythmName: 'short' } },
  });
  await captureWhenVisible(page, 'Take a break', 'timer-break');

  await openTab(page, 'Settings');
  await captureScreen(page, 'timer-bar-break');

  await openTab(page, 'Timer');
  await tapButton(page, 'Skip break');
  await captureWhenVisible(page, '20 min left', 'timer-study-phase');
});

test('break before the next session', async ({ page }) => {
  const timer = buildRunningTimer(45, { subjectId, sessionId: SESSION.id });
  await openApp(page, { path: '/timer', data: { ...DATA, timer } });
  await tapButton(page, 'Stop');
  await tapButton(page, 'Done');
  await waitForSheetsToClose(page);
  await page.clock.fastForward('03:00');
  await captureWhenVisible(page, 'Take a break', 'timer-session-break');
});
