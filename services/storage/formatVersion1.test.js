// The fixture is what version 1.0 stores. Never edit it: a change of format needs a migration.
import { createMemoryStorage } from '../../dev/standIns/createMemoryStorage';
import { NOW } from '../../test/builders/records';
import storedValues from '../../test/fixtures/formatVersion1.json';
import { parseBackup } from '../backup/parseBackup';
import { hashPlanInput } from '../planner/hashPlanInput';
import { createRepository } from './createRepository';

const storedEntries = Object.entries(storedValues);
const { formatVersion, ...expectedData } = Object.fromEntries(
  storedEntries.map(([key, value]) => [key.replace('runup.', ''), value]),
);

it('opens the stored data whole', async () => {
  const storage = createMemoryStorage(
    storedEntries.map(([key, value]) => [key, JSON.stringify(value)]),
  );

  expect(await createRepository(storage).load(NOW)).toEqual({
    status: 'ready',
    data: expectedData,
  });
});

it('reads its backup whole', () => {
  const backup = { format: 'runup-backup', formatVersion, createdAt: NOW, data: expectedData };

  expect(parseBackup(JSON.stringify(backup)).data).toEqual(expectedData);
});

it('does not report its plan as out of date', () => {
  expect(hashPlanInput(expectedData)).toBe(expectedData.planSettings.inputHash);
});
