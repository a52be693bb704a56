import { screen } from '@testing-library/react-native';

import { MAX_SUBJECT_COUNT } from '../../../services/limits';
import { buildNumberedExams, buildTimetableFile } from '../../builders/import';
import { buildExam, buildSubject } from '../../builders/records';
import { buildNumberedSubjects } from '../../builders/subjects';
import { renderApp } from '../../renderApp';
import { enterText, pressButton, pressControl } from '../../userActions';
import { queryPreviewRow, renderImport, togglePreviewRow } from './importActions';

const MATHS_1 = { title: 'Maths Paper 1', date: '2027-04-27' };
const MATHS_2 = { title: 'Maths Paper 2', date: '2027-05-04' };
const BIOLOGY_1 = { title: 'Biology Paper 1', date: '2027-05-06' };
const THREE_EXAMS_FILE = buildTimetableFile([MATHS_1, MATHS_2, BIOLOGY_1]);
const NO_SUBJECT_FILE = buildTimetableFile([{ ...MATHS_1, title: 'Paper 1' }]);
const SAVED_MATHS = { subjects: [buildSubject()], exams: [buildExam()] };

function listStoredValues(app, collectionName, field) {
  return app.readCollection(collectionName).map((record) => record[field]);
}

it('offers Undo after an import that a link opened', async () => {
  const { services } = await renderApp({ path: '/import' });
  services.files.fileToPick = THREE_EXAMS_FILE;
  await pressButton(/^Choose a file/);

  await pressButton('Import selected');

  expect(screen.getByRole('button', { name: 'Undo' })).toBeOnTheScreen();
});

it('creates no subject for an unticked exam', async () => {
  const app = await renderImport(THREE_EXAMS_FILE);

  await togglePreviewRow('Biology Paper 1');
  await pressButton('Import selected');

  expect(listStoredValues(app, 'subjects', 'name')).toEqual(['Maths']);
});

it('adds a duplicate that is ticked', async () => {
  const app = await renderImport(buildTimetableFile([MATHS_1]), SAVED_MATHS);

  await togglePreviewRow('Maths Paper 1');
  await pressButton('Import selected');

  expect(listStoredValues(app, 'exams', 'title')).toEqual(['Maths Paper 1', 'Maths Paper 1']);
});

it('asks before an edited preview is left', async () => {
  await renderImport(THREE_EXAMS_FILE);
  await togglePreviewRow('Biology Paper 1');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('a past exam', () => {
  const PAST_EXAM_FILE = buildTimetableFile([MATHS_1, { title: 'Art mock', date: '2027-01-12' }]);

  it('is hidden at first', async () => {
    await renderImport(PAST_EXAM_FILE);

    expect(screen.queryByText('Art mock')).not.toBeOnTheScreen();
  });

  it('is shown on request, without a checkbox', async () => {
    await renderImport(PAST_EXAM_FILE);

    await pressButton(/^1 past exam/);

    expect(screen.getByText('Art mock')).toBeOnTheScreen();
    expect(queryPreviewRow('Art mock')).toBeNull();
  });
});

it('says which rows were ignored and why', async () => {
  await renderImport(buildTimetableFile([MATHS_1, { title: 'Art', date: '2027-02-31' }]));

  await pressButton(/^1 row ignored, 1 has an unreadable date/);

  expect(screen.getByText('Couldn’t read the date “2027-02-31”')).toBeOnTheScreen();
});

it('shows the text from which a row was read', async () => {
  await renderImport(buildTimetableFile([MATHS_1]));

  await pressButton('Original text of Maths Paper 1');

  expect(screen.getByText('Maths Paper 1 · 2027-04-27')).toBeOnTheScreen();
});

describe('the subject of a row', () => {
  it('can be changed together with the other rows of that subject', async () => {
    const app = await renderImport(buildTimetableFile([MATHS_1, MATHS_2]), {
      subjects: [buildSubject({ name: 'Numeracy' })],
    });

    await pressButton('Subject of Maths Paper 1, Maths');
    await pressControl('checkbox', 'Also move the other Maths exam');
    await pressControl('radio', 'Numeracy');
    await pressButton('Import selected');

    expect(listStoredValues(app, 'exams', 'subjectId')).toEqual(['numeracy', 'numeracy']);
  });

  it('blocks the import when the file gives none', async () => {
    await renderImport(NO_SUBJECT_FILE);

    expect(screen.getByRole('button', { name: 'Import selected' })).toBeDisabled();
  });

  it('can be named when the file gives none', async () => {
    const app = await renderImport(NO_SUBJECT_FILE);

    await pressButton(/^1 exam needs a subject/);
    await enterText('Name a new subject', ' Latin ');
    await pressButton('Use this name');
    await pressButton('Import selected');

    expect(listStoredValues(app, 'subjects', 'name')).toEqual(['Latin']);
  });
});

describe('a changed exam', () => {
  const REISSUED_FILE = buildTimetableFile([
    { ...BIOLOGY_1, date: '2027-04-15' },
    { ...MATHS_1, date: '2027-04-20' },
  ]);

  it('is counted above the rows', async () => {
    await renderImport(REISSUED_FILE, SAVED_MATHS);

    expect(screen.getByText('1 exam has changed')).toBeOnTheScreen();
  });

  it('is listed first, with its old and new values', async () => {
    await renderImport(REISSUED_FILE, SAVED_MATHS);

    const [firstRow] = screen.getAllByRole('checkbox');
    expect(firstRow).toHaveAccessibleName(/Date was Tue 27 Apr and is now Tue 20 Apr/);
  });

  it.each([
    ['Update', ['2027-04-20', '2027-04-15']],
    ['Add as new', ['2027-04-27', '2027-04-15', '2027-04-20']],
  ])('is saved by %s', async (optionName, expectedDates) => {
    const app = await renderImport(REISSUED_FILE, SAVED_MATHS);

    await pressControl('radio', `${optionName}, Maths Paper 1`);
    await pressButton('Import selected');

    expect(listStoredValues(app, 'exams', 'date')).toEqual(expectedDates);
  });

  it('is saved by "Update all"', async () => {
    const app = await renderImport(REISSUED_FILE, SAVED_MATHS);

    await pressButton('Update all');
    await pressButton('Import selected');

    expect(listStoredValues(app, 'exams', 'date')).toEqual(['2027-04-20', '2027-04-15']);
  });

  it('is updated by its checkbox', async () => {
    const app = await renderImport(REISSUED_FILE, SAVED_MATHS);

    await togglePreviewRow('Maths Paper 1');
    await pressButton('Import selected');

    expect(listStoredValues(app, 'exams', 'date')).toEqual(['2027-04-20', '2027-04-15']);
  });
});

describe('a file that only cancels an exam', () => {
  const CANCELLATION_FILE = buildTimetableFile([{ ...MATHS_1, status: 'Cancelled' }]);

  it('removes the saved exam', async () => {
    const app = await renderImport(CANCELLATION_FILE, SAVED_MATHS);

    await pressButton('Import selected');

    expect(screen.getByText('1 exam removed')).toBeOnTheScreen();
    expect(app.readCollection('exams')).toEqual([]);
  });

  it('has no exams for a learner who has not saved it', async () => {
    await renderImport(CANCELLATION_FILE);

    expect(screen.getByText('No exams found')).toBeOnTheScreen();
  });
});

it('can be imported at the subject limit once earlier seasons are deleted', async () => {
  const subjects = buildNumberedSubjects(MAX_SUBJECT_COUNT);
  const exams = [buildExam({ subjectId: subjects[0].id, date: '2027-01-12' })];
  const data = { subjects, exams, planSettings: { seasonStart: '2027-02-01' } };
  const { services } = await renderApp({ path: '/import', data });
  services.files.fileToPick = buildTimetableFile([BIOLOGY_1]);
  await pressButton(/^Choose a file/);

  await pressButton('Make room');
  await pressButton('Share a backup');
  await pressButton('Delete earlier seasons');
  await pressButton('Delete them');

  expect(screen.getByRole('button', { name: 'Import selected' })).toBeEnabled();
});

describe('a file with everyone’s exams', () => {
  const modules = buildNumberedExams(60, (number) => ({
    subject: `Economics ${number}`,
    title: `Final ${number}`,
    date: '2027-06-01',
  }));
  const BULK_FILE = buildTimetableFile([...modules, MATHS_1, MATHS_2]);

  it('selects all matches of a search but the duplicates', async () => {
    const app = await renderImport(BULK_FILE, SAVED_MATHS);

    await enterText('Search exams', 'maths');
    await pressButton('Select all');
    await pressButton('Import selected');

    expect(listStoredValues(app, 'exams', 'title')).toEqual(['Maths Paper 1', 'Maths Paper 2']);
  });

  it('lists only the ticked exams on request', async () => {
    await renderImport(BULK_FILE);
    await togglePreviewRow('Maths Paper 2');

    await pressControl('switch', 'Ticked exams only');

    expect(screen.getByRole('checkbox')).toHaveAccessibleName(/^Maths Paper 2/);
  });

  it('cannot be imported beyond the subject limit', async () => {
    await renderImport(BULK_FILE);

    await pressButton('Select all');

    expect(screen.getByText(/up to 50 subjects.* 11 new subjects/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Import selected' })).toBeDisabled();
  });
});
