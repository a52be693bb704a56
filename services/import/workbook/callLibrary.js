import { ImportError } from '../ImportError';

/**
 * Returns the result of `read`, or throws an ImportError. SheetJS and fflate reject a file with a
 * plain Error, so only its message gives the cause.
 */
export function callLibrary(read) {
  try {
    return read();
  } catch (error) {
    const isEncrypted = /password|encrypt/i.test(error.message);
    throw new ImportError('unreadable', isEncrypted ? 'passwordProtected' : 'damagedFile');
  }
}
