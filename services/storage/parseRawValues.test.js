import {
  buildAppData,
  buildExam,
  buildLog,
  buildSession,
  buildSubject,
  buildTimer,
  buildTopic,
} from '../../test/builders/records';
import { LOAD_CONTEXT } from '../../test/loadStoredData';
import { MAX_SUBJECT_COUNT } from '../limits';
import { parseRawValues } from './parseRawValues';
import { toStorageEntries } from './serialization';
import { DATA_KEYS, FORMAT_VERSION_ENTRY, FORMAT_VERSION_KEY } from './storageKeys';

const DATA = buildAppData({
  subjects: [buildSubject()],
  exams: [buildExam({ id: 'paper' })],
  topics: [buildTopic({ examId: 'paper' })],
  sessions: [buildSession(), buildSession(), buildSession()],
  logs: [buildLog()],
  timer: buildTimer(),
  appSettings: { theme: 'dark' },
});

function parseChangedValues(changedValues) {
  const rawValues = Object.fromEntries([FORMAT_VERSION_ENTRY, ...toStorageEntries(DATA)]);
  return parseRawValues({ ...rawValues, ...changedValues }, LOAD_CONTEXT);
}

it.each(DATA_KEYS)('reports the absence of %s as damage', (key) => {
  expect(parseChangedValues({ [key]: null }).status).toBe('damaged');
});

describe.each(['1', '2'])('in format version %s', (version) => {
  it.each([
    ['truncated JSON', '[{"id":'],
    ['an empty text', ''],
    ['a value of the wrong type', '{}'],
    ['a record that is null', '[null]'],
    ['a date that does not exist', JSON.stringify([buildExam({ date: '2027-02-31' })])],
    ['a repeated id', JSON.stringify([buildExam({ id: 'a' }), buildExam({ id: 'a' })])],
    ['a failed read', { readError: 'Row too big to fit into CursorWindow' }],
  ])('reports %s as damage', (_description, rawValue) => {
    const { status } = parseChangedValues({
      [FORMAT_VERSION_KEY]: version,
      'runup.exams': rawValue,
    });

    expect(status).toBe('damaged');
  });

  it('reports intact values as ready', () => {
    expect(parseChangedValues({ [FORMAT_VERSION_KEY]: version }).status).toBe('ready');
  });
});

it('reports a newer format version', () => {
  expect(parseChangedValues({ [FORMAT_VERSION_KEY]: '3' }).status).toBe('newerFormat');
});

it('reads the theme of a newer format version', () => {
  expect(parseChangedValues({ [FORMAT_VERSION_KEY]: '3' }).data.appSettings.theme).toBe('dark');
});

describe('an invalid record', () => {
  const sessions = [...DATA.sessions, buildSession({ minutes: 0 })];
  const changedValues = { 'runup.sessions': JSON.stringify(sessions) };

  it('is the only one omitted from its collection', () => {
    expect(parseChangedValues(changedValues).data).toEqual(DATA);
  });

  it('is counted as omitted', () => {
    expect(parseChangedValues(changedValues).damage.omittedCounts).toEqual({ sessions: 1 });
  });
});

it('omits only the timer when it is truncated', () => {
  expect(parseChangedValues({ 'runup.timer': '{"subjectId":"ma' }).data).toEqual({
    ...DATA,
    timer: null,
  });
});

it('keeps the complete records of a truncated collection', () => {
  const { data } = parseChangedValues({
    'runup.sessions': JSON.stringify(DATA.sessions).slice(0, -20),
  });

  expect(data.sessions).toEqual(DATA.sessions.slice(0, 2));
});

it('resets only the invalid setting', () => {
  const appSettings = { ...DATA.appSettings, reminderTime: 'noon' };

  expect(parseChangedValues({ 'runup.appSettings': JSON.stringify(appSettings) }).data).toEqual(
    DATA,
  );
});

it('omits nothing when only the format version is absent', () => {
  expect(parseChangedValues({ [FORMAT_VERSION_KEY]: null }).data).toEqual(DATA);
});

it('puts orphaned records under a placeholder subject', () => {
  const { data } = parseChangedValues({ 'runup.subjects': null });

  expect(data).toEqual({
    ...DATA,
    subjects: [expect.objectContaining({ id: 'maths', name: 'Recovered subject 1' })],
  });
});

describe('an orphaned record whose placeholder would exceed MAX_SUBJECT_COUNT', () => {
  const logs = Array.from({ length: MAX_SUBJECT_COUNT }, (_, index) =>
    buildLog({ subjectId: `missing-${index}` }),
  );
  const changedValues = { 'runup.logs': JSON.stringify(logs) };

  it('is omitted', () => {
    expect(parseChangedValues(changedValues).data.logs).toEqual(logs.slice(0, -1));
  });

  it('is reported as damage to its collection', () => {
    expect(parseChangedValues(changedValues).damage.omittedCounts).toEqual({ logs: null });
  });
});

it('clears the examId of a topic whose exam is omitted', () => {
  expect(parseChangedValues({ 'runup.exams': '[{' }).data.topics[0].examId).toBeNull();
});

it('appends the damaged text to that of an earlier recovery', () => {
  const { damage } = parseChangedValues({
    'runup.timer': '{"second',
    'runup.damaged.timer': '{"first',
  });

  expect(damage.storageEntries).toEqual([['runup.damaged.timer', '{"first\n{"second']]);
});
