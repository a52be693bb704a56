import { expect, test } from '@playwright/test';

import { createSampleTimetable } from '../../dev/sampleData/createSampleTimetable';
import { buildBackupFile } from '../../test/builders/backup';
import { buildNumberedExams, buildParsedExam } from '../../test/builders/import';
import { buildScannedPdf, buildTablePdf } from '../../test/builders/pdfFiles';
import { NOW, buildExam, buildSubject } from '../../test/builders/records';
import { buildWorkbook } from '../../test/builders/workbookFiles';
import { captureWhenVisible } from '../support/captureScreen';
import { openApp } from '../support/openApp';
import { chooseFile, tapButton, tapControl, tapLocator } from '../support/userActions';

const SAVED_DATA = {
  subjects: [buildSubject(), buildSubject({ name: 'Biology', colour: '#1B7F45', sortIndex: 1 })],
  exams: [
    buildExam({
      subjectId: 'biology',
      title: 'Biology Paper 1',
      date: '2027-04-22',
      startTime: '09:00',
      durationMin: 105,
      location: 'Main hall',
    }),
  ],
};

const IMPORTED_DATA = {
  subjects: SAVED_DATA.subjects,
  exams: [
    ['biology', 'Biology Paper 1', '2027-04-22'],
    ['biology', 'Biology Paper 2', '2027-04-09'],
    ['maths', 'Maths Paper 2', '2027-05-04'],
    ['maths', 'Maths Paper 3', '2027-05-11'],
  ].map(([subjectId, title, date]) => {
    const { importKey } = buildParsedExam({ title, subjectName: subjectId });
    return buildExam({ subjectId, title, date, startTime: '09:00', source: 'imported', importKey });
  }),
};

const REISSUED_CSV = `Title,Date,Time,Room,Status
Biology Paper 1,2027-04-26,13:30,Sports hall,
Biology Paper 2,2027-04-29,09:00,,
Maths Paper 1,2027-04-27,09:00,Main hall,Postponed
Maths Paper 2,2027-05-04,09:00,Main hall,Cancelled`;

const FINNISH_ROWS = [
  ['Nro', 'Kurssi', 'Ryhmä', 'Milloin', 'Alkaa'],
  ['MA101', 'Algebra', 'A', '14.05.27', '09:30'],
  ['PH102', 'Optiikka', 'A', '17.05.27', '14:00'],
  ['CH103', 'Polymeerit', 'B', '18.05.27', '09:30'],
];

const HALF_DAY_ROWS = [
  ['Code', 'Title', 'Date', 'Session'],
  ['8461/1', 'Biology Paper 1', '14 May', 'AM'],
  ['8300/2', 'Maths Paper 2', '18 May', 'PM'],
];

const IRREGULAR_CSV = `Subject,Title,Date,Time,Room
Comparative International Environmental Law and Public Policy,Open-book written examination on treaties and their enforcement in domestic courts,14 May,soonish,Sir Alexander Building lecture theatre 2
,Paper 2,18 May 2027,09:00,Hall
Art,Art portfolio,,,Studio
Drama,Drama practical,31 April 2027,,Studio
History,History mock,12 January 2027,09:00,Hall`;

const DEPARTMENT_NAMES = ['Economics', 'Physics', 'Philosophy', 'Linguistics', 'Geology'];
const UNIVERSITY_EXAMS = buildNumberedExams(2000, (number) => ({
  subject: `${DEPARTMENT_NAMES[number % 5]} ${number}`,
  title: `${DEPARTMENT_NAMES[number % 5]} ${number} final`,
  date: `2027-05-${10 + (number % 19)}`,
  startTime: '09:30',
}));

async function openFile(page, name, content, data = SAVED_DATA) {
  await openApp(page, { path: '/import', data });
  await tapButton(page, /^Choose a file/);
  await chooseFile(page, name, content);
}

test('no file', async ({ page }) => {
  await openApp(page, { path: '/import' });
  await captureWhenVisible(page, 'Bring in your timetable', 'import-start');
});

test('loading', async ({ page }) => {
  await page.addInitScript(() => {
    File.prototype.arrayBuffer = () => new Promise(() => {});
  });
  await openFile(page, 'exams.ics', '');
  await captureWhenVisible(page, 'Reading your timetable…', 'import-loading');
});

test('usual timetable', async ({ page }) => {
  await openFile(page, 'summer-exams.ics', createSampleTimetable(NOW));
  await captureWhenVisible(page, 'Duplicate', 'import-preview');

  await tapButton(page, 'Subject of Maths Paper 1, Maths');
  await captureWhenVisible(page, 'Name a new subject', 'import-subject');

  await page.getByLabel('Name a new subject').fill('Mathematics '.repeat(6));
  await captureWhenVisible(page, 'Use this name', 'import-subject-error');

  await tapControl(page, 'radio', 'Maths');
  await tapButton(page, 'Import selected');
  await captureWhenVisible(page, 'Undo', 'import-done');
});

test('reissued timetable', async ({ page }) => {
  await openFile(page, 'summer-exams-v2.csv', REISSUED_CSV, IMPORTED_DATA);
  await tapControl(page, 'radio', 'Update, Biology Paper 1');
  await captureWhenVisible(page, '1 exam has changed', 'import-changed');

  await page.getByText('Not in this timetable').evaluate((element) => element.scrollIntoView());
  await captureWhenVisible(page, 'Not in this timetable', 'import-removals');
});

test('pasted text', async ({ page }) => {
  await openApp(page, { path: '/import' });
  await tapButton(page, /^Paste text/);
  await captureWhenVisible(page, 'Find exams', 'import-paste');

  await page.getByRole('textbox').fill('Remember to buy pens');
  await tapButton(page, 'Find exams');
  await captureWhenVisible(page, 'No exams found', 'import-paste-error');

  await tapButton(page, 'Edit the text');
  await page
    .getByRole('textbox')
    .fill('Biology Paper 1, 14 May at 9:00\nHistory exam on 18 May, 1:30pm');
  await tapButton(page, 'Find exams');
  await captureWhenVisible(page, 'Import selected', 'import-paste-preview');
});

test('unknown columns', async ({ page }) => {
  await openFile(page, 'tentit.xlsx', buildWorkbook({ Kevät: FINNISH_ROWS }));
  await captureWhenVisible(page, 'Show 3 exams', 'import-columns');

  await tapButton(page, /^Milloin/);
  await captureWhenVisible(page, 'End time', 'import-columns-role');

  await tapControl(page, 'radio', 'Not used');
  await captureWhenVisible(page, 'Choose the column that holds the date', 'import-columns-error');
});

test('several tables', async ({ page }) => {
  const sheets = { Kevät: FINNISH_ROWS, Resits: HALF_DAY_ROWS };
  await openFile(page, 'tentit.xlsx', buildWorkbook(sheets));
  await captureWhenVisible(page, 'Table 2 of 2', 'import-columns-tables');
});

test('half days', async ({ page }) => {
  await openFile(page, 'statement-of-entry.pdf', buildTablePdf([HALF_DAY_ROWS]), {});
  await captureWhenVisible(page, 'Use these times', 'import-periods');

  await tapButton(page, 'Use these times');
  await captureWhenVisible(page, 'Import selected', 'import-pdf');

  await tapButton(page, 'Original text of Biology Paper 1');
  await captureWhenVisible(page, 'In Runup', 'import-source');
});

test('irregular rows', async ({ page }) => {
  await openFile(page, 'Provisional examination timetable for the summer term.csv', IRREGULAR_CSV);
  await captureWhenVisible(page, 'Paper 2', 'import-warnings');

  await tapButton(page, /^2 rows ignored/);
  await captureWhenVisible(page, 'Art portfolio', 'import-ignored');
});

test('past timetable', async ({ page }) => {
  await openFile(page, 'mocks.csv', 'Title,Date\nArt mock,2027-01-12\nMaths mock,2027-01-14');
  await tapButton(page, /^2 past exams/);
  await captureWhenVisible(page, 'Art mock', 'import-past');
});

test('university timetable', async ({ page }) => {
  await openFile(page, 'all-exams.json', JSON.stringify(UNIVERSITY_EXAMS));
  await captureWhenVisible(page, 'Select all', 'import-bulk');

  await tapLocator(page.getByRole('checkbox').first());
  await tapControl(page, 'switch', 'Ticked exams only');
  await captureWhenVisible(page, 'Select none', 'import-ticked');

  await page.getByLabel('Search exams').fill('physics');
  await expect(page.getByRole('heading', { name: '400 matches' })).toBeVisible();
  await tapButton(page, 'Select all');
  await captureWhenVisible(page, 'Select none', 'import-limit');

  await page.getByLabel('Search exams').fill('latin');
  await captureWhenVisible(page, 'No matches', 'import-no-matches');
});

test('ambiguous dates', async ({ page }) => {
  await openFile(page, 'exams.csv', 'Title,Date\nArt,05/06/2027\nLaw,07/06/2027');
  await captureWhenVisible(page, 'Day, then month', 'import-date-order');
});

test('backup', async ({ page }) => {
  const { fileName, text } = buildBackupFile(SAVED_DATA);
  await openFile(page, fileName, text);
  await captureWhenVisible(page, 'Restore this backup', 'import-backup');
});

test('bad files', async ({ page }) => {
  await openFile(page, 'notes.txt', 'Remember to buy pens');
  await captureWhenVisible(page, "This file isn't an exam timetable", 'import-unreadable');

  await tapButton(page, 'Choose another file');
  await chooseFile(page, 'scan-0042.pdf', buildScannedPdf());
  await captureWhenVisible(page, 'is a scan', 'import-scan');

  await tapButton(page, 'Choose another file');
  await chooseFile(page, 'exams.ics', 'BEGIN:VCALENDAR\nEND:VCALENDAR');
  await captureWhenVisible(page, 'No exams found', 'import-empty');

  await tapButton(page, 'Choose another file');
  await chooseFile(page, 'whole-school.ics', 'x'.repeat(11_000_000));
  await captureWhenVisible(page, 'This file is too large', 'import-too-large');
});
