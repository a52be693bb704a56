import { expect, test } from '@playwright/test';

import { createDemoData } from '../../dev/sampleData/createDemoData';
import { NOW, TODAY, buildExam, buildSubject, buildTimer } from '../../test/builders/records';
import { buildNumberedSubjects, buildOrderedSubjects } from '../../test/builders/subjects';
import { addDaysToDate } from '../../utils/dates';
import { captureScreen } from '../support/captureScreen';
import { openApp } from '../support/openApp';
import { getControl, tapButton, tapControl } from '../support/userActions';

const DEMO_DATA = createDemoData(NOW);
const LONG_NAME = 'International Relations and Comparative Political Philosophy';
const LONG_TEXT_DATA = {
  subjects: buildOrderedSubjects([
    { id: 'politics', name: LONG_NAME },
    '👩‍🔬 Chemistry',
    'Физика',
    'Maths',
  ]),
  exams: [
    buildExam({
      subjectId: 'politics',
      title: `${LONG_NAME} written examination`,
      date: '2028-01-12',
      startTime: '09:00',
      durationMin: 165,
      location: 'The Great Hall, second floor of the Old Library building, north entrance',
    }),
    buildExam({ date: '2027-04-01' }),
  ],
};

async function pickDate(page, label, dayName) {
  await tapButton(page, new RegExp(`^${label}, `));
  await tapButton(page, dayName);
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('no subjects', async ({ page }) => {
  await openApp(page, { path: '/exams' });
  await captureScreen(page, 'exams-empty');

  await tapButton(page, 'Go to Subjects');
  await captureScreen(page, 'subjects-empty');
});

test('one subject with an exam today', async ({ page }) => {
  const exams = [buildExam({ date: TODAY, startTime: '13:30' })];
  await openApp(page, { path: '/subjects', data: { subjects: [buildSubject()], exams } });
  await captureScreen(page, 'subjects-one');
});

test('every exam finished', async ({ page }) => {
  const exams = [buildExam({ date: '2027-04-01' })];
  await openApp(page, { path: '/subjects', data: { subjects: [buildSubject()], exams } });
  await captureScreen(page, 'subjects-finished');
});

test('one finished subject among others', async ({ page }) => {
  const subjects = buildOrderedSubjects(['English Language', 'Maths', 'English Literature']);
  const exams = [
    buildExam({ date: '2027-04-01' }),
    buildExam({ subjectId: 'english language', title: 'Paper 1' }),
  ];
  await openApp(page, { path: '/subjects', data: { subjects, exams } });
  await captureScreen(page, 'subjects-one-finished');
});

test('a usual list and its sheets', async ({ page }) => {
  await openApp(page, { path: '/subjects', data: DEMO_DATA });
  await captureScreen(page, 'subjects-usual');

  await tapButton(page, 'Reorder English');
  await captureScreen(page, 'subjects-move');
  await tapButton(page, 'Close');

  await tapButton(page, 'Priority for History, Low');
  await captureScreen(page, 'subjects-priority');

  await tapControl(page, 'radio', /^High/);
  await captureScreen(page, 'subjects-priority-changed');
});

test('20 subjects', async ({ page }) => {
  const subjects = buildNumberedSubjects(20);
  const exams = subjects.map(({ id, name, sortIndex }) =>
    buildExam({ subjectId: id, title: `${name} exam`, date: addDaysToDate(TODAY, sortIndex + 1) }),
  );
  await openApp(page, { path: '/subjects', data: { subjects, exams } });
  await captureScreen(page, 'subjects-crowded');
});

test('the subject limit', async ({ page }) => {
  await openApp(page, { path: '/subjects', data: { subjects: buildNumberedSubjects(50) } });
  await tapButton(page, 'Add subject');
  await captureScreen(page, 'subjects-limit');
});

test('long names', async ({ page }) => {
  await openApp(page, { path: '/subjects', data: LONG_TEXT_DATA });
  await captureScreen(page, 'subjects-long-name');

  await tapButton(page, /^Next exam/);
  await captureScreen(page, 'exams-long-name');
  await tapButton(page, 'Back');

  await tapButton(page, new RegExp(`^${LONG_NAME}, `));
  await captureScreen(page, 'subject-page-long-name');

  await tapButton(page, 'Edit subject');
  await captureScreen(page, 'subject-editor-long-name');
});

test('a new subject', async ({ page }) => {
  await openApp(page, { path: '/subject/new', data: DEMO_DATA });
  await captureScreen(page, 'subject-editor-new');

  await getControl(page, 'textbox', 'Name').fill('biology');
  await tapButton(page, 'Save subject');
  await captureScreen(page, 'subject-editor-name-error');

  await tapButton(page, 'Back');
  await captureScreen(page, 'subject-editor-discard');
});

test('an existing subject', async ({ page }) => {
  const timer = buildTimer({ subjectId: 'biology' });
  await openApp(page, { path: '/subject/biology/edit', data: { ...DEMO_DATA, timer } });
  await captureScreen(page, 'subject-editor');

  await pickDate(page, 'Study from', 'Tuesday 20 April');
  await page.setViewportSize({ width: 320, height: 640 });
  await pickDate(page, 'Until', 'Thursday 20 May');
  await expect(page.getByText(/or earlier$/)).toBeInViewport({ ratio: 1 });
  await captureScreen(page, 'subject-editor-window-error');

  await tapButton(page, 'Delete subject');
  await captureScreen(page, 'subject-editor-delete');
});

test('a new exam', async ({ page }) => {
  await openApp(page, { path: '/subject/biology/edit', data: DEMO_DATA });
  await tapButton(page, 'Add exam');
  await captureScreen(page, 'exam-editor-new');

  await getControl(page, 'textbox', 'Title').fill('');
  await getControl(page, 'textbox', 'Duration (minutes)').fill('1.5');
  await tapButton(page, 'Save exam');
  await captureScreen(page, 'exam-editor-errors');

  await tapButton(page, /^Date, /);
  await captureScreen(page, 'exam-editor-calendar');
});

test('all exams, with an overlap', async ({ page }) => {
  const exams = [
    ...DEMO_DATA.exams,
    buildExam({
      subjectId: 'french',
      title: 'French oral',
      date: '2027-04-27',
      startTime: '10:00',
    }),
  ];
  await openApp(page, { path: '/exams', data: { ...DEMO_DATA, exams } });
  await captureScreen(page, 'exams-overlap');

  await tapButton(page, /^Maths Paper 1/);
  await captureScreen(page, 'exam-editor-overlap');

  await tapButton(page, 'Delete exam');
  await captureScreen(page, 'exam-editor-delete');
});
