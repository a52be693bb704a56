import {
  NOW,
  buildAppData,
  buildExam,
  buildLog,
  buildSession,
  buildSubject,
  buildTimer,
} from '../../test/builders/records';
import { createBackupFile } from './createBackupFile';
import { parseBackup } from './parseBackup';

function buildBackupText(data, envelopeOverrides) {
  const backup = JSON.parse(createBackupFile(buildAppData(data), NOW).text);
  return JSON.stringify({ ...backup, ...envelopeOverrides });
}

it('returns the data and the creation time of a backup', () => {
  const data = buildAppData({ subjects: [buildSubject()], exams: [buildExam()] });

  const backup = parseBackup(createBackupFile(data, NOW).text);

  expect(backup).toEqual({ status: 'valid', createdAt: NOW, data });
});

it('accepts a byte order mark', () => {
  expect(parseBackup(`\uFEFF${buildBackupText()}`).status).toBe('valid');
});

it('sorts and reindexes the subjects', () => {
  const subjects = [
    buildSubject({ name: 'Art', sortIndex: 7 }),
    buildSubject({ name: 'Maths', sortIndex: 3 }),
  ];

  expect(parseBackup(buildBackupText({ subjects })).data.subjects).toMatchObject([
    { name: 'Maths', sortIndex: 0 },
    { name: 'Art', sortIndex: 1 },
  ]);
});

it('omits a key that is not a collection', () => {
  const text = buildBackupText({}, { data: { ...buildAppData(), loadStatus: 'loading' } });

  expect(parseBackup(text).data).toEqual(buildAppData());
});

it('reports other JSON as not a backup', () => {
  expect(parseBackup('{"exams":[]}')).toEqual({ status: 'notBackup' });
});

it('reports a newer format without validating its data', () => {
  const text = buildBackupText({}, { formatVersion: 2, data: { courses: [] } });

  expect(parseBackup(text)).toEqual({ status: 'newerFormat' });
});

it.each([
  ['truncated text', buildBackupText().slice(0, -10)],
  ['no format version', buildBackupText({}, { formatVersion: undefined })],
  ['no creation time', buildBackupText({}, { createdAt: undefined })],
  ['a missing collection', buildBackupText({ sessions: undefined })],
  ['a value out of range', buildBackupText({ subjects: [buildSubject({ sessionMinutes: 5 })] })],
  ['a repeated id', buildBackupText({ subjects: [buildSubject(), buildSubject()] })],
  ['an exam without its subject', buildBackupText({ exams: [buildExam()] })],
  ['a session without its subject', buildBackupText({ sessions: [buildSession()] })],
  ['a log without its subject', buildBackupText({ logs: [buildLog()] })],
  ['a timer without its subject', buildBackupText({ timer: buildTimer() })],
])('reports a backup with %s as invalid', (_description, text) => {
  expect(parseBackup(text)).toEqual({ status: 'invalid' });
});
