import fs from 'node:fs';
import path from 'node:path';

import easConfig from '../../eas.json';
import { LANGUAGE_CODES } from '../../i18n/i18n';
import { introspectConfig } from './introspectConfig';
import { listLibraryPermissions } from './libraryPermissions';

function introspectProjects(env) {
  return introspectConfig({ APP_VARIANT: undefined, ...env })._internal.modResults;
}

/** Merges as Gradle does: the app's and the libraries' permissions, without the blocked ones. */
function listMergedPermissions({ manifest }) {
  const entries = manifest.manifest['uses-permission'].map((element) => element.$);
  const permissionNames = new Set(listLibraryPermissions());
  for (const entry of entries) {
    if (entry['tools:node'] === 'remove') permissionNames.delete(entry['android:name']);
    else permissionNames.add(entry['android:name']);
  }
  return [...permissionNames].sort();
}

describe('with no variable set', () => {
  let android;
  let ios;

  beforeAll(() => {
    ({ android, ios } = introspectProjects());
  });

  function getGradleProperty(key) {
    return android.gradleProperties.find((property) => property.key === key).value;
  }

  it('turns Android auto-backup off', () => {
    expect(android.manifest.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  it('keeps only the permissions of reminders and haptics, so not INTERNET', () => {
    expect(listMergedPermissions(android)).toEqual([
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'android.permission.WAKE_LOCK',
    ]);
  });

  it('adopts the scene life cycle, which the iOS 27 SDK requires', () => {
    expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
  });

  it('turns off right-to-left layout on Android', () => {
    const rtlString = android.strings.resources.string.find(
      ({ $ }) => $.name === 'ExpoLocalization_supportsRTL',
    );

    expect(rtlString._).toBe('false');
  });

  it('turns off right-to-left layout on iOS', () => {
    expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
  });

  it('offers each language in the per-app setting of iOS', () => {
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(LANGUAGE_CODES);
  });

  it('has a per-app language setting on Android', () => {
    const [application] = android.manifest.manifest.application;

    expect(application.$['android:localeConfig']).toBe('@xml/locales_config');
  });

  it('keeps the Android activity, and so unsaved input, when the language changes', () => {
    const [activity] = android.manifest.manifest.application[0].activity;

    expect(activity.$['android:configChanges'].split('|')).toContain('locale');
  });

  it('points Gradle at the core library of Notifee', () => {
    const [{ url }] = JSON.parse(getGradleProperty('android.extraMavenRepos'));
    const repositoryDirectory = path.join(__dirname, '../../android/app', url);

    expect(fs.existsSync(path.join(repositoryDirectory, 'app/notifee/core'))).toBe(true);
  });

  it('raises the size limit of AsyncStorage for a staged restore', () => {
    expect(getGradleProperty('AsyncStorage_db_size_in_MB')).toBe('20');
  });
});

it('lets a development build reach Metro', () => {
  const { android } = introspectProjects(easConfig.build.development.env);

  expect(listMergedPermissions(android)).toContain('android.permission.INTERNET');
});

it.each(['preview', 'production'])('builds the %s profile with the release config', (profile) => {
  expect(easConfig.build[profile]).not.toHaveProperty('env.APP_VARIANT');
});
