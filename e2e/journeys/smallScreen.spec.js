import { expect, test } from '@playwright/test';

import { buildExam, buildSession, buildSubject, buildTimer } from '../../test/builders/records';
import { openApp } from '../support/openApp';
import { tapButton } from '../support/userActions';

const SUBJECT_DATA = { subjects: [buildSubject()], exams: [buildExam()] };
const FINISHED_SEASON_DATA = {
  subjects: [buildSubject()],
  exams: [buildExam({ date: '2027-04-01' })],
  sessions: [buildSession({ date: '2027-03-31', status: 'done' })],
};

const EMPTY_STATES = [
  { path: '/', message: 'Two things first' },
  { path: '/', message: 'Well done for seeing it through', data: FINISHED_SEASON_DATA },
  { path: '/subjects', message: 'Add what you’re studying' },
  { path: '/subject/maths', message: 'Add your topics', data: SUBJECT_DATA },
  { path: '/exams', message: 'Exams you add' },
  { path: '/import', message: 'You can check every exam' },
  { path: '/missed', message: 'No missed sessions are left' },
  { path: '/timer', message: 'Add a subject, then time' },
  { path: '/history', message: 'Time from the timer', data: SUBJECT_DATA },
  { path: '/progress', message: 'Make a plan or time some study' },
  { path: '/seasons', message: 'belongs to this season' },
];

function expectWholeTextInView(page, text) {
  return expect(page.getByText(text)).toBeInViewport({ ratio: 1 });
}

test.use({ viewport: { width: 320, height: 568 } });

test('each onboarding page shows its explanation without scrolling', async ({ page }) => {
  await openApp(page, { storageEntries: [] });
  await expectWholeTextInView(page, /^Import your timetable/);

  await tapButton(page, 'Next');
  await expectWholeTextInView(page, /^Time each session/);

  await tapButton(page, 'Next');
  await expectWholeTextInView(page, /^Runup is a study aid/);
});

for (const { path, message, data } of EMPTY_STATES) {
  test(`${path} shows "${message}" without scrolling`, async ({ page }) => {
    await openApp(page, { path, data });

    await expectWholeTextInView(page, message);
  });
}

test('a timer with breaks shows its controls without scrolling', async ({ page }) => {
  const session = buildSession();
  const timer = buildTimer({
    sessionId: session.id,
    rhythm: { studyMinutes: 25, breakMinutes: 5 },
  });
  await openApp(page, { path: '/timer', data: { ...SUBJECT_DATA, sessions: [session], timer } });

  await expectWholeTextInView(page, /^Stop$/);
});

test('a new phone shows "Restore a backup" without scrolling', async ({ page }) => {
  await openApp(page, { path: '/backup' });

  await expectWholeTextInView(page, 'Restore a backup');
});
