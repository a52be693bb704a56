import { test } from '@playwright/test';

import { createDemoData } from '../../dev/sampleData/createDemoData';
import { buildPlannableData, buildSubjectsWithExams } from '../../test/builders/planner';
import { NOW, buildExam, buildSession, buildSubject } from '../../test/builders/records';
import { SUBJECT_COLORS } from '../../theme/colors';
import { captureWhenVisible } from '../support/captureScreen';
import { openApp } from '../support/openApp';
import { tapButton, tapControl, waitForSheetsToClose } from '../support/userActions';

const LONG_NAME = 'Comparative Politics and International Relations since 1945';

const demoData = createDemoData(NOW);
const { subjects, exams, availabilitySlots } = demoData;

test('nothing entered', async ({ page }) => {
  await openApp(page);
  await captureWhenVisible(page, 'Two things first', 'generation-empty');
});

test('every exam past', async ({ page }) => {
  await openApp(page, { data: buildPlannableData({ exams: [buildExam({ date: '2027-04-01' })] }) });
  await captureWhenVisible(page, 'All your exams are over', 'generation-exams-past');
});

test('a usual season', async ({ page }) => {
  await openApp(page, { data: { subjects, exams, availabilitySlots } });
  await captureWhenVisible(page, 'Suggested', 'generation-setup');

  await tapButton(page, 'Generate plan');
  await captureWhenVisible(page, 'Your plan is ready', 'generation-summary');
});

test('subjects that cannot be planned', async ({ page }) => {
  const season = buildSubjectsWithExams(
    { name: 'Maths', examDates: ['2029-06-01'] },
    { name: 'History', sessionMinutes: 180 },
    { name: 'French', examDates: [] },
  );
  await openApp(page, { data: buildPlannableData(season) });
  await tapButton(page, 'Generate plan');
  await captureWhenVisible(page, 'Not enough study time for History', 'generation-summary-notices');
});

test('no session fits', async ({ page }) => {
  const data = buildPlannableData({ subjects: [buildSubject({ sessionMinutes: 180 })] });
  await openApp(page, { data });
  await tapButton(page, 'Generate plan');
  await captureWhenVisible(page, 'would make room', 'generation-summary-no-sessions');
});

test('a crowded season', async ({ page }) => {
  const season = buildSubjectsWithExams(
    ...SUBJECT_COLORS.map(({ light }, index) => ({
      name: index === 1 ? LONG_NAME : `Module ${index + 1}`,
      colour: light,
      examDates: ['2027-06-14'],
    })),
  );
  await openApp(page, { data: { ...season, availabilitySlots } });
  await captureWhenVisible(page, 'Suggested', 'generation-setup-crowded');

  await tapButton(page, 'Generate plan');
  await captureWhenVisible(page, 'Your plan is ready', 'generation-summary-crowded');

  await tapButton(page, 'See my plan');
  await tapButton(page, 'Regenerate');
  await tapControl(page, 'radio', /^Exam focus/);
  await tapButton(page, 'Regenerate plan');
  await captureWhenVisible(page, 'Balanced would make room', 'generation-summary-many-unplanned');

  await tapButton(page, 'See my plan');
  await waitForSheetsToClose(page);
  await captureWhenVisible(page, 'more warnings', 'generation-warning-notice');
});

test('an out-of-date plan', async ({ page }) => {
  const lockedSession = buildSession({ date: '2027-05-22', locked: true });
  const sessions = [...demoData.sessions, lockedSession];
  const planSettings = { ...demoData.planSettings, inputHash: 'stale' };
  await openApp(page, { data: { ...demoData, sessions, planSettings } });
  await captureWhenVisible(page, 'Plan may be out of date', 'generation-out-of-date');

  await tapButton(page, 'Plan may be out of date – Regenerate');
  await captureWhenVisible(page, 'Every exam gets time', 'generation-regenerate');

  await tapButton(page, 'Regenerate plan');
  await captureWhenVisible(page, 'Your plan is updated', 'generation-updated');
});

test('a day off in an out-of-date plan', async ({ page }) => {
  const planSettings = { ...demoData.planSettings, maxDailyMin: 120 };
  await openApp(page, { data: { ...demoData, planSettings } });
  await tapButton(page, 'Change today');
  await tapButton(page, /^Take the day off/);
  await captureWhenVisible(page, 'includes your earlier changes', 'generation-replanned');
});

test('a target that falls short', async ({ page }) => {
  const targetHours = [null, 24, null, 60];
  const data = {
    ...demoData,
    subjects: subjects.map((subject, index) => ({
      ...subject,
      targetMinutes: targetHours[index] ? targetHours[index] * 60 : null,
    })),
    planSettings: { ...demoData.planSettings, maxDailyMin: 120 },
  };
  await openApp(page, { data });
  await tapButton(page, 'Plan may be out of date – Regenerate');
  await tapButton(page, 'Regenerate plan');
  await captureWhenVisible(page, 'Raising your daily maximum', 'generation-short-target');
});

test('a target that leaves another subject little time', async ({ page }) => {
  const season = buildSubjectsWithExams(
    { name: 'Maths', targetMinutes: 14 * 60 },
    { name: 'History', colour: SUBJECT_COLORS[1].light },
  );
  await openApp(page, { data: buildPlannableData(season) });
  await tapButton(page, 'Generate plan');
  await captureWhenVisible(page, 'Give it a target too', 'generation-low-share');
});

test('a second season', async ({ page }) => {
  const data = buildPlannableData({
    sessions: [buildSession({ date: '2027-01-12', status: 'done' })],
    planSettings: { lastExam: { id: 'mock', date: '2027-01-15' } },
  });
  await openApp(page, { data });
  await tapButton(page, 'Regenerate');
  await tapButton(page, /^1 exam has no start time/);
  await captureWhenVisible(page, 'Start a new season', 'generation-new-season');
});

test('regeneration without availability', async ({ page }) => {
  const data = buildPlannableData({ availabilitySlots: [], sessions: [buildSession()] });
  await openApp(page, { data });
  await tapButton(page, 'Regenerate');
  await captureWhenVisible(
    page,
    'Add at least one study time first.',
    'generation-regenerate-blocked',
  );
});
