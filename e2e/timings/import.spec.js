import { test } from '@playwright/test';

import { buildNumberedExams } from '../../test/builders/import';
import { addDaysToDate, toDateString } from '../../utils/dates';
import { importFile } from '../support/importFile';
import { openApp } from '../support/openApp';
import { getControl } from '../support/userActions';
import { matchText, measureFileRead, measureTap } from './measureResponse';

const SEASON_DAY_COUNT = 30;

function buildTimetableText(rowCount) {
  const today = toDateString(new Date());
  const lines = buildNumberedExams(rowCount, (number) => {
    const date = addDaysToDate(today, number % SEASON_DAY_COUNT);
    return `MOD${1000 + number},Research Methods ${number},${date},09:30,Hall`;
  });
  return ['Code,Title,Date,Time,Room', ...lines].join('\n');
}

for (const rowCount of [50, 10_000]) {
  test(`response times of a preview of ${rowCount} rows`, async ({ page }) => {
    await openApp(page, { path: '/subjects', now: null });
    const openTimetable = () => importFile(page, 'exams.csv', buildTimetableText(rowCount));
    const measureButton = (name, xpath) =>
      measureTap(page, getControl(page, 'button', name), xpath);
    const firstRow = page.getByRole('checkbox').first();

    console.table({
      'Read, to the preview': await measureFileRead(page, openTimetable, '//*[@role="checkbox"]'),
      'Check the columns': await measureButton('Check the columns', matchText('Exam name')),
      'Show exams': await measureButton(/^Show \d+ exams/, '//*[@role="checkbox"]'),
      'Tick a row': await measureTap(page, firstRow, '//*[@role="checkbox"][@aria-checked="true"]'),
      'Select all': await measureButton('Select all', matchText('Select none')),
    });
  });
}
