import { expect } from '@playwright/test';

import { buildFormattedCell, buildWorkbook } from '../../test/builders/workbookFiles';
import { listDates } from '../../utils/dates';
import { importFile } from '../support/importFile';
import {
  addShifts,
  closeSummary,
  openSubjectPage,
  relaunchApp,
  startFreshInstall,
} from '../support/journeySteps';
import { test } from '../support/offlineTest';
import { readCollection } from '../support/openApp';
import { getControl, openTab, tapButton, tapControl } from '../support/userActions';

const MODULES = [
  { code: 'ME201', name: 'Thermodynamics', dayOfMay: 10 },
  { code: 'MA210', name: 'Linear Algebra', dayOfMay: 13 },
  { code: 'ME224', name: 'Materials', dayOfMay: 18 },
  { code: 'EE230', name: 'Control Systems', dayOfMay: 21 },
  { code: 'MA242', name: 'Statistics', dayOfMay: 27 },
];
const REVISED_MODULES = MODULES.with(-1, { ...MODULES.at(-1), dayOfMay: 6 });
const TARGET_HOURS = { Thermodynamics: 24, Statistics: 15 };
const SHIFT_DATES = ['2027-04-15', '2027-04-17', '2027-04-29'];
const ILLNESS_DATES = listDates('2027-04-19', '2027-04-22');
const ILLNESS_START = new Date(2027, 3, 19, 8, 0);
const RECOVERY_MORNING = new Date(2027, 3, 23, 8, 0);

/** Returns a workbook with typed dates, times and durations, as a registry exports it. */
function buildTimetable(modules) {
  const rows = modules.map(({ code, name, dayOfMay }) => [
    code,
    name,
    new Date(2027, 4, dayOfMay),
    buildFormattedCell(9.5 / 24, 'hh:mm'),
    buildFormattedCell(2 / 24, 'h:mm'),
    'Great Hall',
  ]);
  const headers = ['Module code', 'Module title', 'Date', 'Start', 'Duration', 'Venue'];
  return buildWorkbook({ 'Semester 2': [headers, ...rows] });
}

async function readSubjectSessions(page, subjectName) {
  const { id } = (await readCollection(page, 'subjects')).find(({ name }) => name === subjectName);
  return (await readCollection(page, 'sessions')).filter(({ subjectId }) => subjectId === id);
}

async function readSessionsOnDates(page, dates) {
  return (await readCollection(page, 'sessions')).filter(({ date }) => dates.includes(date));
}

test('a student keeps a plan through shifts, four days of illness and a moved exam', async ({
  page,
}) => {
  const dialog = page.getByRole('dialog');
  await startFreshInstall(page);

  await test.step('imports five modules from a workbook', async () => {
    await importFile(page, 'Exams.xlsx', buildTimetable(MODULES));
    await tapButton(page, 'Import selected');
    await expect(page.getByText('5 exams and 5 subjects added')).toBeVisible();
  });

  await test.step('gives two modules a target', async () => {
    for (const [name, hours] of Object.entries(TARGET_HOURS)) {
      await openSubjectPage(page, name);
      await tapButton(page, 'Edit subject');
      await getControl(page, 'textbox', /^Target in hours/).fill(String(hours));
      await tapButton(page, 'Save subject');
      await tapButton(page, 'Back');
    }
  });

  await test.step('gets a plan that meets the targets', async () => {
    await tapButton(page, /Choose times$/);
    await tapControl(page, 'checkbox', /^After school/);
    await tapControl(page, 'checkbox', /^Evenings/);
    await tapControl(page, 'checkbox', /^Weekends/);
    await tapButton(page, 'Save availability');
    await tapButton(page, 'Generate plan');
    await expect(dialog.getByText('24 h of 24 h')).toBeVisible();
    await expect(dialog.getByText('15 h of 15 h')).toBeVisible();
    await closeSummary(page);
  });

  await test.step('blocks three shifts at once', async () => {
    await tapControl(page, 'radio', 'Week');
    await addShifts(page, {
      firstDate: 'Thu 15 Apr',
      otherDayNames: ['Saturday 17 April', 'Thursday 29 April'],
      startHour: '17',
      endHour: '23',
    });
    await closeSummary(page);
    const shiftDaySessions = await readSessionsOnDates(page, SHIFT_DATES);
    expect(shiftDaySessions.filter(({ startTime }) => startTime >= '17:00')).toEqual([]);
  });

  await test.step('ticks off the first week', async () => {
    await relaunchApp(page, ILLNESS_START);
    await tapButton(page, /missed sessions, .*Catch up$/);
    await tapButton(page, 'Mark all done');
    await tapButton(page, 'Back to my plan');
  });

  await test.step('takes four days off in one change', async () => {
    await tapButton(page, 'Change today');
    await tapButton(page, /^Take several days off/);
    await tapButton(page, 'Thursday 22 April');
    await tapButton(page, /^Take 4 days off/);
    await expect(dialog.getByText(/^4 days off, 19 Apr – 22 Apr\. Your plan loses/)).toBeVisible();
    await closeSummary(page);
    expect(await readSessionsOnDates(page, ILLNESS_DATES)).toEqual([]);
  });

  await test.step('imports the revised workbook, which moves one exam', async () => {
    await relaunchApp(page, RECOVERY_MORNING);
    await openTab(page, 'Subjects');
    await importFile(page, 'Exams (revised).xlsx', buildTimetable(REVISED_MODULES));
    await tapButton(page, 'Update all');
    await tapButton(page, 'Import selected');
    await expect(page.getByText('1 exam updated')).toBeVisible();
  });

  await test.step('regenerates, and meets the target before the new date', async () => {
    await openTab(page, 'Plan');
    await tapButton(page, 'Plan may be out of date – Regenerate');
    await tapButton(page, 'Regenerate plan');
    await closeSummary(page);
    const sessions = await readSubjectSessions(page, 'Statistics');
    expect(sessions.at(-1).date).toBe('2027-05-05');
    expect(sessions.reduce((total, { minutes }) => total + minutes, 0)).toBe(15 * 60);
  });
});
