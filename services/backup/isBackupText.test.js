import { buildBackupFile } from '../../test/builders/backup';
import { isBackupText } from './isBackupText';

const BACKUP_TEXT = buildBackupFile().text;

it.each([
  ['a backup', BACKUP_TEXT],
  ['an indented backup', JSON.stringify(JSON.parse(BACKUP_TEXT), null, 2)],
  ['a truncated backup', BACKUP_TEXT.slice(0, 100)],
])('returns true for %s', (_description, text) => {
  expect(isBackupText(text)).toBe(true);
});

it.each([
  ['empty text', ''],
  ['a timetable', '{"exams":[{"title":"Maths","date":"2027-05-01"}]}'],
  ['a JSON string that quotes a backup', JSON.stringify({ title: BACKUP_TEXT })],
  ['a calendar that quotes a backup', `BEGIN:VCALENDAR\nSUMMARY:${BACKUP_TEXT}`],
])('returns false for %s', (_description, text) => {
  expect(isBackupText(text)).toBe(false);
});
