import { buildAppData } from '../../test/builders/records';
import {
  VERSION_1_DATA,
  buildVersion1BackupText,
  createVersion1Storage,
} from '../../test/builders/version1';
import { LOAD_CONTEXT, loadStoredData } from '../../test/loadStoredData';
import { createId } from '../../utils/records';
import { parseBackup } from '../backup/parseBackup';
import { hashPlanInput } from '../planner/hashPlanInput';
import { createRepository } from './createRepository';
import { DATA_KEYS, FORMAT_VERSION_KEY } from './storageKeys';
import { findOversizedCollection } from './validateChanges';

const FOUR_BYTE_CHARACTER = '📚';

function repeatRecord(record, count) {
  return Array.from({ length: count }, () => ({ ...record, id: createId() }));
}

// The counts and lengths are the limits of version 1.
function buildLargestData() {
  const { subjects, exams, sessions, logs, availabilityExceptions, availabilityOverrides } =
    VERSION_1_DATA;
  const longSubject = { ...subjects[0], name: FOUR_BYTE_CHARACTER.repeat(60) };
  const longExam = {
    ...exams[0],
    title: FOUR_BYTE_CHARACTER.repeat(80),
    location: FOUR_BYTE_CHARACTER.repeat(120),
  };

  return {
    ...VERSION_1_DATA,
    subjects: [...subjects, ...repeatRecord(longSubject, 48)].map((subject, sortIndex) => ({
      ...subject,
      sortIndex,
    })),
    exams: repeatRecord(longExam, 500),
    availabilityExceptions: repeatRecord(availabilityExceptions[0], 365),
    availabilityOverrides: repeatRecord(availabilityOverrides[0], 20),
    sessions: repeatRecord(sessions[0], 8000),
    logs: repeatRecord(logs[0], 8000),
  };
}

async function loadMigratedData(overrides) {
  return (await loadStoredData(createVersion1Storage({ ...VERSION_1_DATA, ...overrides }))).data;
}

const LARGEST_DATA = buildLargestData();

describe.each([
  ['the fixture', VERSION_1_DATA],
  ['data at the record limits', LARGEST_DATA],
])('%s', (_description, data) => {
  it('opens whole', async () => {
    expect(await loadStoredData(createVersion1Storage(data))).toMatchObject({
      status: 'ready',
      data,
    });
  });

  it('restores whole from a backup', () => {
    expect(parseBackup(buildVersion1BackupText(data), LOAD_CONTEXT)).toMatchObject({
      status: 'valid',
      data,
    });
  });
});

it('migrates data at the record limits to collections within their size limits', async () => {
  expect(findOversizedCollection(buildAppData(), await loadMigratedData(LARGEST_DATA))).toBeNull();
});

it('migrates the plan input without changing its hash', async () => {
  expect(hashPlanInput(await loadMigratedData())).toBe(VERSION_1_DATA.planSettings.inputHash);
});

it.each([
  [36, 'logs'],
  [35, 'manual'],
])(
  'gives a done 45-minute session with %i logged minutes the completionSource %s',
  async (minutes, expected) => {
    const { sessions } = await loadMigratedData({ logs: [{ ...VERSION_1_DATA.logs[0], minutes }] });

    expect(sessions.map((session) => session.completionSource)).toEqual([expected, null, null]);
  },
);

it('sets lastExam to the last exam that a generated session precedes', async () => {
  const [mathsExam, frenchExam] = VERSION_1_DATA.exams;
  const unplannedExam = { ...mathsExam, id: 'resit', date: '2027-11-02' };

  const { planSettings } = await loadMigratedData({
    exams: [mathsExam, frenchExam, unplannedExam],
  });

  expect(planSettings.lastExam).toEqual({ id: frenchExam.id, date: frenchExam.date });
});

it('takes the default for a key that version 1 never wrote', async () => {
  const storage = createVersion1Storage({ subjects: VERSION_1_DATA.subjects });

  expect(await loadStoredData(storage)).toMatchObject({
    status: 'ready',
    data: { exams: [], timer: null },
  });
});

describe('records without their subject', () => {
  function loadWithoutSubjects() {
    const storage = createVersion1Storage();
    storage.values.delete('runup.subjects');
    return loadStoredData(storage);
  }

  it('are reported as damage', async () => {
    expect((await loadWithoutSubjects()).status).toBe('damaged');
  });

  it('are kept', async () => {
    const { exams, logs } = VERSION_1_DATA;

    expect((await loadWithoutSubjects()).data).toMatchObject({ exams, logs });
  });
});

it('reports an absent key as damage when an earlier read of it failed', async () => {
  const storage = createVersion1Storage();
  const repository = createRepository(storage);
  // As on iOS, the failed read makes the key absent.
  storage.getItem = async (key) => {
    if (key === 'runup.logs' && storage.values.delete(key))
      throw new Error('Failed to read storage file');
    return storage.values.get(key) ?? null;
  };
  await repository.load(LOAD_CONTEXT);

  expect((await repository.load(LOAD_CONTEXT)).status).toBe('damaged');
});

describe('the first save', () => {
  async function saveMigratedData() {
    const storage = createVersion1Storage({ subjects: VERSION_1_DATA.subjects });
    const repository = createRepository(storage);
    const { data } = await repository.load(LOAD_CONTEXT);
    await repository.save(() => data);
    return storage.values;
  }

  it('writes every key', async () => {
    expect(new Set((await saveMigratedData()).keys())).toEqual(new Set(DATA_KEYS));
  });

  it('writes the current format version', async () => {
    expect((await saveMigratedData()).get(FORMAT_VERSION_KEY)).toBe('2');
  });
});

it('opens a restore that version 1 staged and did not finish', async () => {
  const storage = createVersion1Storage({ subjects: [] });
  for (const [name, collection] of Object.entries(VERSION_1_DATA)) {
    storage.values.set(`runup.staging.${name}`, JSON.stringify(collection));
  }
  storage.values.set('runup.staging.committed', 'true');

  expect(await loadStoredData(storage)).toMatchObject({ status: 'ready', data: VERSION_1_DATA });
});
