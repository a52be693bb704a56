import { readFile } from 'node:fs/promises';

import { expect, test } from '@playwright/test';

import { FORMAT_VERSION_KEY } from '../../services/storage/storageKeys';
import {
  buildExam,
  buildException,
  buildLog,
  buildOverride,
  buildSession,
  buildSubject,
  buildTopic,
  buildWeekdaySlots,
} from '../../test/builders/records';
import { doubleTap } from '../support/doubleTap';
import { openApp, readCollection } from '../support/openApp';
import {
  chooseFile,
  getControl,
  openTab,
  pickDate,
  tapButton,
  tapControl,
} from '../support/userActions';

const VIEWPORTS = [
  { width: 375, height: 667 },
  { width: 390, height: 844 },
];

const PLAN_DATA = {
  subjects: [buildSubject()],
  exams: [buildExam()],
  topics: [buildTopic()],
  availabilitySlots: buildWeekdaySlots(),
  sessions: [buildSession(), buildSession({ date: '2027-04-14' })],
  logs: [buildLog()],
  appSettings: { remindersOn: true },
};

/**
 * Double-taps the button `name`, and expects the result of one tap: the screen at `path` with no
 * sheet, or the top sheet titled `sheet`.
 */
async function doubleTapButton(page, name, { path, sheet }) {
  const sheets = page.locator('[aria-modal]');
  await test.step(`double-tap ${name}`, async () => {
    await doubleTap(getControl(page, 'button', name).last());

    if (sheet) {
      await expect(sheets.last()).toHaveAccessibleName(sheet);
    } else {
      await expect(sheets).toHaveCount(0);
      await expect.poll(() => new URL(page.url()).pathname).toBe(path);
    }
  });
}

async function expectRecordCount(page, collectionName, count) {
  await expect.poll(() => readCollection(page, collectionName)).toHaveLength(count);
}

for (const viewport of VIEWPORTS) {
  test.describe(`double taps at ${viewport.width}×${viewport.height}`, () => {
    // Without animation, the next control is under the finger soonest.
    test.use({ viewport, contextOptions: { reducedMotion: 'reduce' } });

    test('from onboarding to the first plan', async ({ page }) => {
      await openApp(page, { storageEntries: [] });

      await doubleTapButton(page, 'Next', { path: '/' });
      await doubleTapButton(page, 'Next', { path: '/' });
      await doubleTapButton(page, 'Get started', { path: '/subjects' });
      await doubleTapButton(page, 'Import exams', { path: '/import' });
      await doubleTapButton(page, /^Paste text/, { path: '/import' });
      await page.getByRole('textbox').fill('Biology Paper 1, 14 May at 9:00');
      await doubleTapButton(page, 'Find exams', { path: '/import' });
      await doubleTapButton(page, 'Import selected', { path: '/subjects' });
      await doubleTapButton(page, /Choose times/, { path: '/availability' });
      await tapControl(page, 'checkbox', /^After school/);
      await doubleTapButton(page, 'Save availability', { path: '/' });
      await doubleTapButton(page, 'Generate plan', { sheet: 'Your plan is ready' });
      await doubleTapButton(page, 'See my plan', { path: '/' });

      await expectRecordCount(page, 'availabilitySlots', 5);
    });

    test('adding a subject with an exam', async ({ page }) => {
      await openApp(page, { path: '/subjects' });

      await doubleTapButton(page, 'Add subject', { path: '/subject/new' });
      await getControl(page, 'textbox', 'Name').fill('Art');
      await doubleTap(getControl(page, 'button', /^Add exam/));
      await pickDate(page, 'Date', 'Tuesday 27 April');
      await doubleTapButton(page, 'Save exam', { path: '/subject/new' });
      await doubleTapButton(page, 'Save subject', { path: '/subjects' });

      await expectRecordCount(page, 'exams', 1);
    });

    test('changing and deleting a subject', async ({ page }) => {
      const path = '/subject/maths';
      await openApp(page, { path: '/subjects', data: PLAN_DATA });

      await doubleTapButton(page, /^Maths, /, { path });
      await doubleTapButton(page, 'Add topics', { path: `${path}/topics` });
      await getControl(page, 'textbox', 'Topics').fill('Vectors');
      await doubleTapButton(page, 'Add 1 topic', { path });
      await doubleTapButton(page, /^Algebra, /, { sheet: 'Edit topic' });
      await doubleTapButton(page, 'Delete topic', { path });
      await expectRecordCount(page, 'topics', 1);
      await doubleTapButton(page, /Maths Paper 1/, { path: `${path}/exam` });
      await doubleTapButton(page, 'Delete exam', { sheet: 'Delete Maths Paper 1?' });
      await doubleTapButton(page, 'Delete exam', { path });
      await doubleTapButton(page, 'Edit subject', { path: `${path}/edit` });
      await doubleTapButton(page, 'Delete subject', { sheet: 'Delete Maths?' });
      await doubleTapButton(page, 'Delete subject', { path: '/subjects' });
    });

    test('discarding a form', async ({ page }) => {
      await openApp(page, { path: '/subjects' });
      await tapButton(page, 'Add subject');
      await getControl(page, 'textbox', 'Name').fill('Art');

      await doubleTapButton(page, 'Back', { sheet: 'Discard your changes?' });
      await doubleTapButton(page, 'Discard changes', { path: '/subjects' });
    });

    test('changing the plan', async ({ page }) => {
      await openApp(page, { data: PLAN_DATA });

      await doubleTapButton(page, /Tue 13 Apr, 17:00/, { sheet: 'Edit session' });
      await doubleTapButton(page, 'Delete session', { path: '/' });
      await expectRecordCount(page, 'sessions', 1);
      await doubleTapButton(page, 'Regenerate', { sheet: 'Regenerate plan?' });
      await doubleTapButton(page, 'Regenerate plan', { sheet: /^Your plan is/ });
      await doubleTapButton(page, 'See my plan', { path: '/' });
      await doubleTapButton(page, 'Change today', { sheet: 'Change today' });
      await doubleTapButton(page, /^Take the day off/, { sheet: /^Your plan is/ });
    });

    test('timing a session and deleting a log', async ({ page }) => {
      await openApp(page, { data: PLAN_DATA });

      await doubleTapButton(page, 'Start studying', { path: '/timer' });
      await doubleTapButton(page, 'Pause', { path: '/timer' });
      await expect(getControl(page, 'button', 'Resume')).toBeVisible();
      await doubleTapButton(page, 'Stop', { path: '/timer' });
      expect(await readCollection(page, 'timer')).toBeNull();
      await doubleTapButton(page, 'History', { path: '/history' });
      await doubleTapButton(page, /30 min from/, { sheet: 'Edit study time' });
      await doubleTapButton(page, 'Delete study time', { path: '/history' });
    });

    test('catching up on missed sessions', async ({ page }) => {
      const sessions = ['16:00', '17:00', '18:00', '19:00'].map((startTime) =>
        buildSession({ date: '2027-04-12', startTime }),
      );
      await openApp(page, { data: { ...PLAN_DATA, sessions, logs: [] } });

      await doubleTapButton(page, /Catch up/, { path: '/missed' });
      await doubleTap(page.getByRole('checkbox').first());
      await expect(page.getByRole('checkbox')).toHaveCount(3);
      await doubleTap(getControl(page, 'button', /^Skip: .*17:00/));
      await expect(page.getByRole('checkbox')).toHaveCount(2);
      await doubleTapButton(page, 'Skip all and replan', { sheet: /^Your plan is/ });
    });

    test('removing different hours', async ({ page }) => {
      const availabilityOverrides = [buildOverride({ name: 'Half-term' })];
      await openApp(page, { path: '/settings', data: { ...PLAN_DATA, availabilityOverrides } });

      await doubleTapButton(page, /^Availability/, { path: '/availability' });
      await doubleTapButton(page, /^Remove different hours/, {
        sheet: 'Remove these different hours?',
      });
      await doubleTapButton(page, /^Remove/, { path: '/availability' });
    });

    test('removing days off, busy times and study times', async ({ page }) => {
      const path = '/availability';
      const availabilityExceptions = [
        ...['2027-04-16', '2027-04-20'].map((date) => buildException(date)),
        buildException('2027-04-22', { startTime: '09:00', endTime: '12:00' }),
        buildException('2027-04-23', { startTime: '14:00', endTime: '16:00' }),
      ];
      await openApp(page, { path, data: { ...PLAN_DATA, availabilityExceptions } });

      await doubleTapButton(page, /^Remove days off.*16 Apr/, { path });
      await doubleTapButton(page, /^Remove busy time 09:00/, { path });
      await tapControl(page, 'radio', 'List');
      await doubleTapButton(page, 'Monday, 17:00–19:00', { sheet: 'Monday' });
      await doubleTapButton(page, 'Remove this time', { path });
      await tapButton(page, 'Save availability');

      await expectRecordCount(page, 'availabilityExceptions', 2);
      await expectRecordCount(page, 'availabilitySlots', 4);
    });

    test('deleting earlier seasons, restoring and deleting everything', async ({ page }) => {
      const planSettings = { seasonStart: '2027-04-13' };
      await openApp(page, { path: '/seasons', data: { ...PLAN_DATA, planSettings } });
      const downloadPromise = page.waitForEvent('download');
      await tapButton(page, 'Share a backup');
      const backupBytes = await readFile(await (await downloadPromise).path());

      await doubleTapButton(page, 'Delete earlier seasons', { sheet: /^Delete everything before/ });
      await doubleTapButton(page, 'Delete them', { path: '/' });
      await openTab(page, 'Settings');
      await doubleTapButton(page, /^Backup and restore/, { path: '/backup' });
      await tapButton(page, 'Restore a backup');
      await chooseFile(page, 'backup.json', backupBytes);
      await doubleTapButton(page, 'Replace and restore', { path: '/' });
      await openTab(page, 'Settings');
      await doubleTapButton(page, 'Delete all data', { sheet: 'Delete all data?' });
      await expectRecordCount(page, 'subjects', 1);
      await doubleTapButton(page, 'Delete everything', { path: '/' });
    });

    test('starting afresh', async ({ page }) => {
      await openApp(page, { storageEntries: [[FORMAT_VERSION_KEY, '99']] });

      await doubleTapButton(page, /^Start afresh/, {
        sheet: 'Delete everything and start afresh?',
      });
      await doubleTapButton(page, 'Delete and start afresh', { path: '/' });
    });

    test('a stepper takes both taps', async ({ page }) => {
      await openApp(page, { path: '/subject/new' });

      await doubleTap(getControl(page, 'button', /^Increase/).first());

      await expect(page.getByText('55 min', { exact: true })).toBeVisible();
    });
  });
}
