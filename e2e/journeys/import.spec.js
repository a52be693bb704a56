import { expect, test } from '@playwright/test';

import { buildTablePdf } from '../../test/builders/pdfFiles';
import { buildWorkbook } from '../../test/builders/workbookFiles';
import { importFile } from '../support/importFile';
import { openApp, readCollection } from '../support/openApp';
import { getControl, tapButton, tapControl, waitForSheetsToClose } from '../support/userActions';

const HEADERS = ['Code', 'Title', 'Date', 'Time', 'Room'];
const ALGEBRA = ['MA101', 'Algebra', '10 May 2027', '09:30', 'Main hall'];
const OPTICS = ['PH102', 'Optics', '17 May 2027', '14:00', 'Lab 2'];

async function importSelectedExams(page) {
  await tapButton(page, 'Import selected');
  await expect(getControl(page, 'button', 'Undo')).toBeVisible();
  return readCollection(page, 'exams');
}

test.beforeEach(({ page }) => openApp(page, { path: '/subjects' }));

test('a PDF is imported, and each row names its page', async ({ page }) => {
  const pdfBytes = buildTablePdf([
    [HEADERS, ALGEBRA],
    [HEADERS, OPTICS],
  ]);
  await importFile(page, 'summer.pdf', pdfBytes);

  await tapButton(page, 'Original text of Optics');
  await expect(page.getByText('summer.pdf · Page 2')).toBeVisible();
  await tapButton(page, 'Close');
  await waitForSheetsToClose(page);

  expect(await importSelectedExams(page)).toMatchObject([
    { code: 'MA101', title: 'Algebra', date: '2027-05-10', startTime: '09:30' },
    { code: 'PH102', title: 'Optics', date: '2027-05-17', location: 'Lab 2' },
  ]);
});

test('a workbook with unknown headers and half days is imported after two questions', async ({
  page,
}) => {
  const rows = [
    ['Kurssi', 'Milloin', 'Vuoro'],
    ['Algebra', '2027-05-10', 'Morning'],
    ['Optics', '2027-05-17', 'Afternoon'],
  ];
  await importFile(page, 'summer.xlsx', buildWorkbook({ May: rows }));

  await tapButton(page, /^Vuoro/);
  await tapControl(page, 'radio', 'Start time');
  await waitForSheetsToClose(page);
  await tapButton(page, 'Show 2 exams');
  await tapButton(page, 'Use these times');

  expect(await importSelectedExams(page)).toMatchObject([
    { title: 'Algebra', date: '2027-05-10', startTime: '09:00' },
    { title: 'Optics', date: '2027-05-17', startTime: '13:30' },
  ]);
});

test('the exams of a pasted email are imported', async ({ page }) => {
  const emailLines = [
    'Dear Sam,',
    'Biology Paper 1, 14 May at 9:00',
    'History exam on 18 May, 1:30pm',
    'Please reply by 20 April.',
  ];
  await tapButton(page, 'Import exams');
  await tapButton(page, /^Paste text/);
  await page.getByRole('textbox').fill(emailLines.join('\n'));
  await tapButton(page, 'Find exams');

  expect(await importSelectedExams(page)).toMatchObject([
    { title: 'Biology Paper 1', date: '2027-05-14', startTime: '09:00' },
    { title: 'History exam', date: '2027-05-18', startTime: '13:30' },
  ]);
});

test('a workbook updates the exams that a PDF gave', async ({ page }) => {
  await importFile(page, 'summer.pdf', buildTablePdf([[HEADERS, ALGEBRA, OPTICS]]));
  const [algebra, optics] = await importSelectedExams(page);
  const movedOptics = OPTICS.with(2, '19 May 2027');

  await importFile(page, 'summer-v2.xlsx', buildWorkbook({ May: [HEADERS, ALGEBRA, movedOptics] }));
  await tapButton(page, 'Update all');

  expect(await importSelectedExams(page)).toEqual([algebra, { ...optics, date: '2027-05-19' }]);
});
