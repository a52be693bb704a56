import { FORMAT_VERSION_KEY } from '../../services/storage/storageKeys';
import { buildExam, buildSession, buildSubject } from '../../test/builders/records';
import { importFile } from './importFile';
import { openApp } from './openApp';
import { openTab, tapButton } from './userActions';

/** Imports three exams and opens the Plan tab while the toast is shown. */
export async function showImportToast(page) {
  await openApp(page, { path: '/subjects' });
  await importFile(
    page,
    'exams.csv',
    'Title,Date\nArt,2027-05-04\nLaw,2027-05-05\nMaths,2027-05-06',
  );
  await tapButton(page, 'Import selected');
  await openTab(page, 'Plan');
}

/** Skips the first of the missed sessions, which start hourly from 10:00 to 16:00. */
export async function showMissedSessionsToast(page) {
  const sessions = [10, 11, 12, 13, 14, 15, 16].map((hour) =>
    buildSession({ date: '2027-04-12', startTime: `${hour}:00` }),
  );
  const data = { subjects: [buildSubject()], exams: [buildExam()], sessions };
  await openApp(page, { path: '/missed', data });
  await tapButton(page, /^Skip: .*10:00/);
}

export async function showRecoveryToast(page) {
  await openApp(page, { storageEntries: [[FORMAT_VERSION_KEY, '99']] });
  await tapButton(page, 'Try again');
}
