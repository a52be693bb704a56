import { NOW } from '../../test/builders/records';
import { getParseError, parseEvents, parseLines } from '../../test/parseTimetable';
import { decodeText } from './decodeText';
import { DEFAULT_PERIOD_START_TIMES } from './periods';
import { readTimetable, readTimetableAsync } from './readTimetable';

function listKeys(...lines) {
  return parseLines(lines).exams.map((exam) => exam.importKey);
}

describe('importKey', () => {
  it.each([
    'Optics,2027-06-20',
    'OPTICS,2027-05-13',
    'Optics (rescheduled),2027-06-20',
    'Moved: Optics,2027-06-20',
    'Optics - postponed,2027-05-13',
  ])('is unchanged in the row %s', (line) => {
    expect(listKeys('Title,Date', line)).toEqual(listKeys('Title,Date', 'Optics,2027-05-13'));
  });

  it('differs between modules that share a title', () => {
    const keys = listKeys(
      'Code,Title,Date',
      'GE204,Methods,2027-05-13',
      'BI204,Methods,2027-05-13',
    );

    expect(new Set(keys).size).toBe(2);
  });

  it('is not a row number', () => {
    const { exams } = parseLines(['ID,Title,Date', '1,Optics,2027-05-13', '2,Law,2027-05-14']);

    expect(exams[0]).toMatchObject({ externalRef: null, importKey: 'name:|optics|optics' });
  });

  it('is not a numbered UID such as "1@default"', () => {
    const { exams } = parseLines(['UID,Title,Date', '1@default,Optics,2027-05-13']);

    expect(exams[0]).toMatchObject({ externalRef: null, importKey: 'name:|optics|optics' });
  });

  it('is not a UID that different exams share', () => {
    const { exams } = parseEvents(
      ['UID:same', 'SUMMARY:Optics', 'DTSTART:20270513'],
      ['UID:same', 'SUMMARY:Law', 'DTSTART:20270514'],
    );

    expect(exams.map((exam) => exam.importKey)).toEqual(['name:|optics|optics', 'name:|law|law']);
  });
});

describe('repeats', () => {
  it('gives one exam for a sitting that is listed for each room', () => {
    const rows = ['B1', 'B2', 'B1'].map((room) => `Optics,2027-05-13,${room}`);

    expect(parseLines(['Title,Date,Room', ...rows]).exams).toMatchObject([{ location: 'B1, B2' }]);
  });

  it('merges rows that differ in letter case', () => {
    const { exams } = parseLines(['Subject,Date', 'Maths,2027-05-14', 'MATHS,2027-05-14']);

    expect(exams).toHaveLength(1);
  });

  it('keeps two sittings on one day', () => {
    const rows = ['AM', 'PM'].map((session) => `Optics,2027-05-13,${session}`);

    expect(parseLines(['Title,Date,Session', ...rows]).exams).toHaveLength(2);
  });
});

describe('notices', () => {
  const parseRow = (line) => parseLines(['Title,Date,Remark', 'Law,2027-05-12,', line]);

  it.each([
    'Optics,2027-05-13,Exam cancelled',
    'Optics,2027-05-13,Canceled 02/03/2027',
    'CANCELLED: Optics,2027-05-13,',
    'Optics cancelled,2027-05-13,',
    'Optics,Cancelled,',
  ])('lists the row %s in cancelledExams', (line) => {
    expect(parseRow(line)).toMatchObject({
      exams: [{ title: 'Law' }],
      cancelledExams: [{ title: 'Optics', importKey: 'name:|optics|optics' }],
    });
  });

  it.each([
    ['Optics,2027-05-13,Postponed', 'postponed'],
    ['Optics (withdrawn),2027-05-13,', 'withdrawn'],
    ['Optics,2027-05-13,Not cancelled', null],
    ['Optics,2027-05-13,Call us if your train is cancelled', null],
    ['Cancelled Debts in Law,2027-05-13,', null],
  ])('gives the row %s the notice %s', (line, notice) => {
    expect(parseRow(line).exams[1].notice).toBe(notice);
  });

  it('gives the cancellations of a file with no other exams', () => {
    const { details } = getParseError(['Title,Date,Status', 'Optics,2027-05-13,Cancelled']);

    expect(details.cancelledExams).toMatchObject([{ title: 'Optics', date: '2027-05-13' }]);
  });
});

it.each([
  ['AM', '09:00'],
  ['Morning', '09:00'],
  ['p.m.', '13:30'],
  ['Afternoon', '13:30'],
  ['Evening', null],
  ['Morning (10:00)', '10:00'],
])('with periodStartTimes, starts the session %s at %s', (session, startTime) => {
  const options = { periodStartTimes: DEFAULT_PERIOD_START_TIMES };

  const { exams } = parseLines(['Title,Date,Session', `Optics,2027-05-13,${session}`], options);

  expect(exams[0].startTime).toBe(startTime);
});

describe('readTimetableAsync', () => {
  const content = decodeText('Title,Date\nOptics,2027-05-13');

  beforeEach(() => {
    let nowMs = 0;
    jest.spyOn(Date, 'now').mockImplementation(() => (nowMs += 100));
  });
  afterEach(() => jest.restoreAllMocks());

  it('gives the result of readTimetable', async () => {
    expect(await readTimetableAsync(content, { now: NOW })).toEqual(
      readTimetable(content, { now: NOW }),
    );
  });

  it('reports the progress of a slow read', async () => {
    const onProgress = jest.fn();

    await readTimetableAsync(content, { now: NOW, onProgress });

    expect(onProgress).toHaveBeenCalledWith({ unit: 'row', completedCount: 0, totalCount: 1 });
  });

  it('lets a timer abort a slow read', async () => {
    const controller = new AbortController();
    setTimeout(() => controller.abort(), 0);

    const promise = readTimetableAsync(content, { now: NOW, signal: controller.signal });

    await expect(promise).rejects.toMatchObject({ name: 'AbortError' });
  });
});
