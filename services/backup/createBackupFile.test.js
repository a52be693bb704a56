import { buildBackupFile } from '../../test/builders/backup';
import {
  NOW,
  buildAppData,
  buildExam,
  buildLog,
  buildSession,
  buildSubject,
  buildTimer,
  buildTopic,
} from '../../test/builders/records';
import { LOAD_CONTEXT } from '../../test/loadStoredData';
import { createId } from '../../utils/records';
import * as limits from '../limits';
import { MAX_BACKUP_BYTES } from './backupFormat';
import { parseBackup } from './parseBackup';

const FOUR_BYTE_CHARACTER = '📚';

function buildLargestData() {
  const subjects = Array.from({ length: limits.MAX_SUBJECT_COUNT }, (_, sortIndex) =>
    buildSubject({
      id: createId(),
      name: FOUR_BYTE_CHARACTER.repeat(limits.MAX_SUBJECT_NAME_LENGTH),
      sortIndex,
    }),
  );
  const subjectId = subjects[0].id;
  const exams = Array.from({ length: limits.MAX_EXAM_COUNT }, () =>
    buildExam({
      subjectId,
      title: FOUR_BYTE_CHARACTER.repeat(limits.MAX_EXAM_TITLE_LENGTH),
      location: FOUR_BYTE_CHARACTER.repeat(limits.MAX_LOCATION_LENGTH),
    }),
  );
  const topics = Array.from({ length: limits.MAX_TOPIC_COUNT }, (_, sortIndex) =>
    buildTopic({
      subjectId: subjects[sortIndex % subjects.length].id,
      title: FOUR_BYTE_CHARACTER.repeat(limits.MAX_TOPIC_TITLE_LENGTH),
      sortIndex,
    }),
  );
  const sessions = Array.from({ length: limits.MAX_SESSION_COUNT }, () =>
    buildSession({ subjectId }),
  );
  const logs = Array.from({ length: limits.MAX_LOG_COUNT }, () =>
    buildLog({ subjectId, sessionId: sessions[0].id }),
  );
  return buildAppData({ subjects, exams, topics, sessions, logs });
}

it('names the file after the local date', () => {
  const { fileName } = buildBackupFile({}, new Date(2027, 3, 14, 0, 30));

  expect(fileName).toBe('Runup backup 2027-04-14.json');
});

it('writes the format, its version and the creation time', () => {
  expect(JSON.parse(buildBackupFile().text)).toEqual({
    format: 'runup-backup',
    formatVersion: 2,
    createdAt: NOW.toISOString(),
    data: expect.any(Object),
  });
});

it('omits state that is not a collection', () => {
  const { text } = buildBackupFile({ toast: { message: 'Saved' } });

  expect(JSON.parse(text).data).toEqual(buildAppData());
});

describe('a backup of the most subjects, exams, topics, sessions and logs', () => {
  const data = buildLargestData();

  it('is smaller than MAX_BACKUP_BYTES', () => {
    expect(Buffer.byteLength(buildBackupFile(data).text)).toBeLessThan(MAX_BACKUP_BYTES);
  });

  it('restores whole', () => {
    expect(parseBackup(buildBackupFile(data).text, LOAD_CONTEXT).data).toEqual(data);
  });
});

it('stores a running timer paused', () => {
  const { text } = buildBackupFile({ timer: buildTimer() }, new Date(2027, 3, 13, 12, 10));

  expect(JSON.parse(text).data.timer).toMatchObject({ accumulatedMs: 600_000, resumedAt: null });
});
