import { execFileSync } from 'node:child_process';
import path from 'node:path';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const EXPO_ARGUMENTS = ['config', '--type', 'introspect', '--json'];

/**
 * Returns the app config after its plugins have run, with `env` added to the environment.
 * `_internal.modResults` holds `android.manifest` and `ios.infoPlist`.
 */
export function introspectConfig(env = {}) {
  const output = execFileSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), ...EXPO_ARGUMENTS],
    {
      cwd: PROJECT_DIRECTORY,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
      encoding: 'utf8',
    },
  );
  return JSON.parse(output);
}
