import { test } from '@playwright/test';

import { createDemoData } from '../../dev/sampleData/createDemoData';
import { buildLargeHistory } from '../../test/builders/largeHistory';
import { NOW, TODAY, buildSubject } from '../../test/builders/records';
import { buildLogAt } from '../../test/builders/timer';
import { captureWhenVisible } from '../support/captureScreen';
import { openApp } from '../support/openApp';
import { tapButton } from '../support/userActions';

test('empty season', async ({ page }) => {
  await openApp(page, { path: '/progress', data: { subjects: [buildSubject()] } });
  await captureWhenVisible(page, 'Nothing to chart yet', 'season-empty');
});

test('usual season', async ({ page }) => {
  await openApp(page, { path: '/timer', data: createDemoData(NOW) });
  await tapButton(page, /^Last 7 days/);
  await captureWhenVisible(page, 'This season', 'season');
});

test('season of a year', async ({ page }) => {
  await openApp(page, {
    path: '/progress',
    data: buildLargeHistory({ subjectCount: 12, recordCount: 3000 }),
  });
  await captureWhenVisible(page, 'This season', 'season-year');
});

test('log that overlaps another', async ({ page }) => {
  await openApp(page, {
    path: '/history',
    data: { subjects: [buildSubject()], logs: [buildLogAt(TODAY, '11:00')] },
  });
  await tapButton(page, 'Add study time');
  await captureWhenVisible(page, 'Save study time', 'history-overlap');
});
