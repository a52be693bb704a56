// The fixture is what version 2.0 stores. Never edit it: a change of format needs a migration.
import { createMemoryStorage } from '../../dev/standIns/createMemoryStorage';
import { NOW } from '../../test/builders/records';
import storedValues from '../../test/fixtures/formatVersion2.json';
import { LOAD_CONTEXT, loadStoredData } from '../../test/loadStoredData';
import { parseBackup } from '../backup/parseBackup';
import { parseExamFile } from '../import/parseExamFile';
import { hashPlanInput } from '../planner/hashPlanInput';
import { toStorageEntries } from './serialization';

const { formatVersion, ...data } = Object.fromEntries(
  Object.entries(storedValues).map(([key, value]) => [key.replace('runup.', ''), value]),
);

it('opens the stored data whole', async () => {
  const storage = createMemoryStorage(toStorageEntries({ formatVersion, ...data }));

  expect(await loadStoredData(storage)).toMatchObject({ status: 'ready', data });
});

it('restores its backup whole', () => {
  const text = JSON.stringify({ format: 'runup-backup', formatVersion, createdAt: NOW, data });

  expect(parseBackup(text, LOAD_CONTEXT)).toMatchObject({ status: 'valid', data });
});

it('hashes the plan input to the stored inputHash', () => {
  expect(hashPlanInput(data)).toBe(data.planSettings.inputHash);
});

it('gives the imported exam the same importKey when its file is read again', () => {
  const text = 'Code,Subject,Title,Date\n8300/1H,Maths,Maths Paper 1,2027-05-11';

  expect(parseExamFile(text, { now: NOW }).exams[0].importKey).toBe(data.exams[0].importKey);
});
