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

function parseWith(changedValues) {
  const rawValues = Object.fromEntries([FORMAT_VERSION_ENTRY, ...toStorageEntries(DATA)]);
  return parseRawValues({ ...rawValues, ...changedValues }, LOAD_CONTEXT);
}

it.each(DATA_KEYS)('reports the absence of %s as damage', (key) => {
  expect(parseWith({ [key]: null }).status).toBe('damaged');
});

it.each([
  ['truncated JSON', '[{"id":'],
  ['an empty text', ''],
  ['a value of the wrong type', '{}'],
  ['a record that is null', '[null]'],
  ['a date that does not exist', JSON.stringify([buildExam({ date: '2027-02-31' })])],
  ['a repeated id', JSON.stringify([buildExam({ id: 'a' }), buildExam({ id: 'a' })])],
  ['a failed read', { readError: 'Row too big to fit into CursorWindow' }],
])('reports %s as damage in both format versions', (_description, rawValue) => {
  const statuses = ['1', '2'].map(
    (version) => parseWith({ [FORMAT_VERSION_KEY]: version, 'runup.exams': rawValue }).status,
  );

  expect(statuses).toEqual(['damaged', 'damaged']);
});

it('reports a newer format version, with its theme', () => {
  expect(parseWith({ [FORMAT_VERSION_KEY]: '3' })).toMatchObject({
    status: 'newerFormat',
    data: { appSettings: { theme: 'dark' } },
  });
});

it('omits only the invalid record of a collection', () => {
  const sessions = [...DATA.sessions, buildSession({ minutes: 0 })];

  const { data, damage } = parseWith({ 'runup.sessions': JSON.stringify(sessions) });

  expect(data).toEqual(DATA);
  expect(damage.omittedCounts).toEqual({ sessions: 1 });
});

it('omits only the timer when it is truncated', () => {
  expect(parseWith({ 'runup.timer': '{"subjectId":"ma' }).data).toEqual({ ...DATA, timer: null });
});

it('keeps the complete records of a truncated collection', () => {
  const { data } = parseWith({ 'runup.sessions': JSON.stringify(DATA.sessions).slice(0, -20) });

  expect(data.sessions).toEqual(DATA.sessions.slice(0, 2));
});

it('resets only the invalid setting', () => {
  const appSettings = { ...DATA.appSettings, reminderTime: 'noon' };

  expect(parseWith({ 'runup.appSettings': JSON.stringify(appSettings) }).data).toEqual(DATA);
});

it('omits nothing when only the format version is absent', () => {
  expect(parseWith({ [FORMAT_VERSION_KEY]: null }).data).toEqual(DATA);
});

it('puts orphaned records under a placeholder subject', () => {
  const { data } = parseWith({ 'runup.subjects': null });

  expect(data).toEqual({
    ...DATA,
    subjects: [expect.objectContaining({ id: 'maths', name: 'Recovered subject 1' })],
  });
});

it('reports orphaned records for which no placeholder fits', () => {
  const logs = Array.from({ length: MAX_SUBJECT_COUNT }, (_, index) =>
    buildLog({ subjectId: `missing-${index}` }),
  );

  const { data, damage } = parseWith({ 'runup.logs': JSON.stringify(logs) });

  expect(data.logs).toEqual(logs.slice(0, -1));
  expect(damage.omittedCounts).toEqual({ logs: null });
});

it('gives the topics of an omitted exam to all exams', () => {
  expect(parseWith({ 'runup.exams': '[{' }).data.topics[0].examId).toBeNull();
});

it('keeps the damaged text after that of an earlier recovery', () => {
  const { damage } = parseWith({ 'runup.timer': '{"second', 'runup.damaged.timer': '{"first' });

  expect(damage.storageEntries).toEqual([['runup.damaged.timer', '{"first\n{"second']]);
});
