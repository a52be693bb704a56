import { toCalendarText } from '../../../dev/sampleData/createSampleTimetable';
import { NOW, buildAppData, buildExam, buildTopic } from '../../../test/builders/records';
import { parseExamFile } from '../parseExamFile';
import { runSteps } from '../runSteps';
import { applyImport } from './applyImport';
import { createPreview } from './createPreview';
import { prepareTimetable } from './prepareTimetable';
import { getBulkSelection, getSectionName, selectInitialRows, setRowActions } from './rowSelection';

const ALGEBRA = 'MA101,Maths,Algebra,2027-05-10,09:00,90,Hall';
const MOVED_ALGEBRA = 'MA101,Maths,Algebra,2027-05-20,09:00,90,Hall';
const OPTICS = 'PH102,Physics,Optics,2027-05-24,09:00,90,Hall';
const POLYMERS = 'CH103,Chemistry,Polymers,2027-05-26,09:00,90,Hall';
const AFTER_ALGEBRA = new Date(2027, 4, 10, 11);

function toCsvText(...lines) {
  return ['Code,Subject,Title,Date,Time,Duration,Room,Status', ...lines].join('\n');
}

function previewText(text, savedData, now = NOW) {
  const timetable = runSteps(prepareTimetable(parseExamFile(text, { now }), now));
  return selectInitialRows(createPreview({ ...savedData, timetable, now }));
}

/** Returns the saved data after importing `text` into an empty app. */
function importText(text) {
  const emptyData = buildAppData();
  return { ...emptyData, ...applyImport(previewText(text, emptyData), emptyData, NOW) };
}

function listStatuses(text, savedData, now) {
  return previewText(text, savedData, now).map((row) => row.status);
}

function editFirstRecord(savedData, collectionName, changes) {
  const [firstRecord, ...otherRecords] = savedData[collectionName];
  return { ...savedData, [collectionName]: [{ ...firstRecord, ...changes }, ...otherRecords] };
}

function updateAll(text, savedData, now = NOW) {
  const rows = previewText(text, savedData, now);
  const changedRows = rows.filter((row) => getSectionName(row) === 'changes');
  const { rowIds, action } = getBulkSelection(changedRows, 'changes');
  return applyImport(setRowActions(rows, rowIds, action), savedData, now);
}

const ONE_EXAM = importText(toCsvText(ALGEBRA));
const THREE_EXAMS = importText(toCsvText(ALGEBRA, OPTICS, POLYMERS));

describe.each([
  ['moved it to another subject', 'exams', { subjectId: THREE_EXAMS.subjects[1].id }],
  ['renamed its subject', 'subjects', { name: 'Pure' }],
  ['renamed it', 'exams', { title: 'The hard one' }],
])('an exam after the learner %s', (_, collectionName, changes) => {
  const savedData = editFirstRecord(THREE_EXAMS, collectionName, changes);

  it('is a duplicate in the same file', () => {
    expect(listStatuses(toCsvText(ALGEBRA), savedData)).toEqual(['duplicate']);
  });

  it('is changed by a new time alone', () => {
    const text = toCsvText(ALGEBRA.replace('09:00', '13:30'));

    expect(listStatuses(text, savedData)).toEqual(['changed']);
  });

  it('takes only the date, time, duration and location of an update', () => {
    const text = toCsvText('MA101,Maths,Algebra,2027-05-20,13:30,120,Gym');

    const { exams, subjects } = updateAll(text, savedData);

    const schedule = { date: '2027-05-20', startTime: '13:30', durationMin: 120, location: 'Gym' };
    expect(exams).toEqual(editFirstRecord(savedData, 'exams', schedule).exams);
    expect(subjects).toEqual(savedData.subjects);
  });
});

it.each(['(rescheduled)', 'RE-SCHEDULED', '(nueva fecha)', '*'])(
  'finds an exam whose title has gained "%s"',
  (label) => {
    const text = toCsvText(MOVED_ALGEBRA.replace('Algebra', `Algebra ${label}`));

    expect(updateAll(text, ONE_EXAM).exams).toMatchObject([
      { title: 'Algebra', date: '2027-05-20' },
    ]);
  },
);

it('updates a postponed exam whose old row is still in the file', () => {
  const text = toCsvText(`${ALGEBRA},Postponed`, MOVED_ALGEBRA);

  expect(updateAll(text, ONE_EXAM).exams).toMatchObject([{ date: '2027-05-20' }]);
});

it('shows a saved exam that is postponed with no new date, unticked', () => {
  const row = previewText(toCsvText('MA101,Maths,Algebra,TBC,,,,Postponed', OPTICS), ONE_EXAM).at(
    -1,
  );

  expect(row).toMatchObject({ title: 'Algebra', status: 'postponed', action: null });
});

it('matches two sittings of one day by their times', () => {
  const text = toCsvText(ALGEBRA, ALGEBRA.replace('09:00', '13:30'));

  const statuses = listStatuses(text.replaceAll('Hall', 'Gym'), importText(text));

  expect(statuses).toEqual(['changed', 'changed']);
});

it('shows an applied update as a duplicate the next time', () => {
  const text = toCsvText(MOVED_ALGEBRA);

  expect(listStatuses(text, updateAll(text, ONE_EXAM))).toEqual(['duplicate']);
});

it('offers no update when two rows have the importKey of one exam', () => {
  const text = toCsvText(MOVED_ALGEBRA, MOVED_ALGEBRA.replace('05-20', '05-21'));

  expect(listStatuses(text, ONE_EXAM)).toEqual(['new', 'new']);
});

it('keeps apart two exams with one name and different codes', () => {
  const text = toCsvText(MOVED_ALGEBRA.replace('MA101', 'MA201'));

  expect(listStatuses(text, ONE_EXAM)).toEqual(['new']);
});

it('puts a further exam of a renamed subject in that subject', () => {
  const savedData = editFirstRecord(ONE_EXAM, 'subjects', { name: 'Pure' });

  const rows = previewText(toCsvText(ALGEBRA, 'MA102,Maths,Calculus,2027-05-12'), savedData);

  expect(rows[1]).toMatchObject({ status: 'new', subjectName: 'Pure' });
});

it('does not match exams by their row numbers', () => {
  const savedData = importText('ID,Title,Date\n1,Algebra,2027-05-10\n2,Optics,2027-05-12');

  const text = 'ID,Title,Date\n1,Latin,2027-06-10\n2,Greek,2027-06-14';

  expect(listStatuses(text, savedData)).toEqual(['new', 'new']);
});

describe('a calendar event', () => {
  const mockExam = {
    title: 'Maths Paper 1',
    date: '2027-04-20',
    startTime: '09:00',
    durationMin: 90,
    location: 'Hall',
    externalRef: 'mock-1',
  };
  const savedData = importText(toCalendarText([mockExam]));

  it('is found by its UID under a new title', () => {
    const text = toCalendarText([{ ...mockExam, title: 'Pure Mathematics', date: '2027-04-22' }]);

    expect(listStatuses(text, savedData)).toEqual(['changed']);
  });

  it.each([
    ['before', NOW],
    ['after', new Date(2027, 4, 1)],
  ])('with another UID is not a change to a mock, %s the mock is sat', (_, now) => {
    const text = toCalendarText([{ ...mockExam, date: '2027-06-08', externalRef: 'summer-1' }]);

    expect(listStatuses(text, savedData, now)).toEqual(['new']);
  });

  it('is cancelled by its UID alone', () => {
    const otherExam = { ...mockExam, title: 'Art', externalRef: 'art-1' };
    const cancellation = 'BEGIN:VEVENT\nUID:mock-1\nSTATUS:CANCELLED\nEND:VEVENT\nEND:VCALENDAR';

    const text = toCalendarText([otherExam]).replace('END:VCALENDAR', cancellation);

    expect(listStatuses(text, savedData)).toEqual(['new', 'cancelled']);
  });
});

describe('an exam whose saved date has passed', () => {
  it('can still be updated', () => {
    expect(listStatuses(toCsvText(MOVED_ALGEBRA), ONE_EXAM, AFTER_ALGEBRA)).toEqual(['changed']);
  });

  it('is left out of "Update all"', () => {
    const text = toCsvText(MOVED_ALGEBRA, OPTICS.replace('05-24', '05-25'), POLYMERS);

    const { exams } = updateAll(text, THREE_EXAMS, AFTER_ALGEBRA);

    expect(exams.map((exam) => exam.date)).toEqual(['2027-05-10', '2027-05-25', '2027-05-26']);
  });

  it('is not changed by a resit that is listed beside it', () => {
    const text = toCsvText(ALGEBRA, MOVED_ALGEBRA);

    expect(listStatuses(text, ONE_EXAM, new Date(2027, 4, 12))).toEqual(['new']);
  });

  it('is not missing from a file that no longer lists it', () => {
    const statuses = listStatuses(toCsvText(OPTICS, POLYMERS), THREE_EXAMS, AFTER_ALGEBRA);

    expect(statuses).toEqual(['duplicate', 'duplicate']);
  });
});

describe('a saved exam that the file cancels', () => {
  const text = toCsvText(`${ALGEBRA},Cancelled`, OPTICS, POLYMERS);

  it('starts ticked for removal', () => {
    const row = previewText(text, THREE_EXAMS).at(-1);

    expect(row).toMatchObject({ title: 'Algebra', status: 'cancelled', action: 'remove' });
  });

  it('is removed by the import', () => {
    const { exams } = applyImport(previewText(text, THREE_EXAMS), THREE_EXAMS, NOW);

    expect(exams).toEqual(THREE_EXAMS.exams.slice(1));
  });

  it('leaves its topics, with no examId', () => {
    const [{ id, subjectId }] = THREE_EXAMS.exams;
    const topic = buildTopic({ subjectId, examId: id });
    const savedData = { ...THREE_EXAMS, topics: [topic] };

    const { topics } = applyImport(previewText(text, savedData), savedData, NOW);

    expect(topics).toEqual([{ ...topic, examId: null }]);
  });

  it('is changed instead when the file also gives it a new date', () => {
    const movedText = toCsvText(`${ALGEBRA},Cancelled`, MOVED_ALGEBRA);

    expect(listStatuses(movedText, ONE_EXAM)).toEqual(['changed']);
  });

  it('stays when the cancelled sitting is on another date', () => {
    const otherSittingText = toCsvText(`${MOVED_ALGEBRA},Cancelled`, OPTICS);

    expect(listStatuses(otherSittingText, ONE_EXAM)).toEqual(['new']);
  });
});

describe('a saved exam that the file lacks', () => {
  it('starts unticked when the file matches most imported exams', () => {
    const row = previewText(toCsvText(OPTICS, POLYMERS), THREE_EXAMS).at(-1);

    expect(row).toMatchObject({ title: 'Algebra', status: 'missing', action: null });
  });

  it('is shown when the file only cancels it on another date', () => {
    const text = toCsvText(`${MOVED_ALGEBRA},Cancelled`, OPTICS, POLYMERS);

    expect(listStatuses(text, THREE_EXAMS)).toEqual(['duplicate', 'duplicate', 'missing']);
  });

  it('is not shown when the file matches a minority', () => {
    expect(listStatuses(toCsvText(OPTICS), THREE_EXAMS)).toEqual(['duplicate']);
  });

  it('is not shown when it was added by hand', () => {
    const manualExam = buildExam({ subjectId: THREE_EXAMS.subjects[0].id });
    const savedData = { ...THREE_EXAMS, exams: [...THREE_EXAMS.exams, manualExam] };

    expect(listStatuses(toCsvText(ALGEBRA, OPTICS, POLYMERS), savedData)).not.toContain('missing');
  });

  it('is not shown when the file lists it without a date', () => {
    const text = toCsvText('MA101,Maths,Algebra,TBC', OPTICS, POLYMERS);

    expect(listStatuses(text, THREE_EXAMS)).toEqual(['duplicate', 'duplicate']);
  });
});
