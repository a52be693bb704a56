import fs from 'node:fs';
import path from 'node:path';

const SOURCE_DIRECTORIES = [
  'app',
  'bootstrap',
  'components',
  'device',
  'hooks',
  'services',
  'store',
  'theme',
];
const SOURCE_FILE_PATTERN = /(?<!\.test|\.bench)\.js$/;

/** Returns the concatenated production files that can name a text key. */
export function readAppSource() {
  return SOURCE_DIRECTORIES.map((directoryName) => path.join(__dirname, '../..', directoryName))
    .flatMap((directory) =>
      fs.readdirSync(directory, { recursive: true }).map((name) => path.join(directory, name)),
    )
    .filter((filePath) => SOURCE_FILE_PATTERN.test(filePath))
    .map((filePath) => fs.readFileSync(filePath, 'utf8'))
    .join('\n');
}
