import { createTextFile } from '../../../dev/standIns/createFakeFiles';
import { buildBackupFile } from '../../../test/builders/backup';
import { FORMAT_VERSION_KEY } from '../../storage/storageKeys';
import { openImportFile } from './importFile';

describe.each([
  ['a backup', buildBackupFile().text],
  ['a raw-data file', JSON.stringify({ [FORMAT_VERSION_KEY]: '2' }, null, 2)],
])('%s', (_, text) => {
  it('is recognised in a file with a byte order mark', async () => {
    const pickedFile = createTextFile('runup.json', `\ufeff${text}`);

    expect(await openImportFile({ pickedFile }, {})).toMatchObject({ backupText: text });
  });

  it('is recognised in pasted text', async () => {
    expect(await openImportFile({ pastedText: text }, {})).toMatchObject({ backupText: text });
  });
});

describe('a failed read', () => {
  const readError = new Error('Permission denied');
  const pickedFile = { name: 'exams.pdf', size: 1, readBytes: () => Promise.reject(readError) };

  it('is reported with the file name', async () => {
    const result = await openImportFile({ pickedFile }, { system: { logError: jest.fn() } });

    expect(result).toMatchObject({ fileName: 'exams.pdf', error: { causeCode: 'readFailed' } });
  });

  it('is logged', async () => {
    const system = { logError: jest.fn() };

    await openImportFile({ pickedFile }, { system });

    expect(system.logError).toHaveBeenCalledWith(readError);
  });

  it('is not logged after an abort', async () => {
    const system = { logError: jest.fn() };

    await openImportFile({ pickedFile }, { system, signal: AbortSignal.abort() });

    expect(system.logError).not.toHaveBeenCalled();
  });
});
