import fs from 'node:fs';
import path from 'node:path';
import { inflateRawSync } from 'node:zlib';

import lockfile from '../../package-lock.json';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');
const MANIFEST_NAME = 'AndroidManifest.xml';

// Source sets that a release build merges; `src/debug` is not one of them.
const SOURCE_SET_DIRECTORIES = ['android/src/main', 'android/src/release', 'ReactAndroid/src/main'];

/** An .aar is a zip, whose local header ends with an extra-field length, the name and that field. */
function readArchivedManifest(archivePath) {
  const archive = fs.readFileSync(archivePath);
  const nameOffset = archive.indexOf(MANIFEST_NAME);
  const extraFieldLength = archive.readUInt16LE(nameOffset - 2);
  const dataOffset = nameOffset + MANIFEST_NAME.length + extraFieldLength;
  return inflateRawSync(archive.subarray(dataOffset)).toString();
}

function readArchivedManifests(packageDirectory) {
  const libraryDirectory = path.join(packageDirectory, 'android/libs');
  if (!fs.existsSync(libraryDirectory)) return [];
  return fs
    .readdirSync(libraryDirectory, { recursive: true })
    .filter((filePath) => filePath.endsWith('.aar'))
    .map((filePath) => readArchivedManifest(path.join(libraryDirectory, filePath)));
}

function readSourceManifests(packageDirectory) {
  return SOURCE_SET_DIRECTORIES.map((name) => path.join(packageDirectory, name, MANIFEST_NAME))
    .filter((manifestPath) => fs.existsSync(manifestPath))
    .map((manifestPath) => fs.readFileSync(manifestPath, 'utf8'));
}

/** Returns the permissions that installed packages merge into an Android release build. */
export function listLibraryPermissions() {
  return Object.keys(lockfile.packages)
    .map((packagePath) => path.join(PROJECT_DIRECTORY, packagePath))
    .flatMap((directory) => [
      ...readSourceManifests(directory),
      ...readArchivedManifests(directory),
    ])
    .flatMap((manifest) => [...manifest.matchAll(/<uses-permission[^>]*android:name="([^"]+)"/g)])
    .map(([, permissionName]) => permissionName);
}
