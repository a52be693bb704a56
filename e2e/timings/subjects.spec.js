import { test } from '@playwright/test';

import { buildNumberedTopics } from '../../test/builders/topics';
import { openApp } from '../support/openApp';
import { getControl, tapButton } from '../support/userActions';
import { SEASON_SIZES, buildSeason } from './buildSeason';
import { matchLabel, matchText, measureTap } from './measureResponse';

// The large season holds the most topics allowed: 300 for each of ten subjects.
const TOPIC_COUNTS = { usual: 12, large: 300 };
const SUBJECT_COUNT = 10;

for (const [sizeName, size] of Object.entries(SEASON_SIZES)) {
  test(`response times of the subject screens in a ${sizeName} season`, async ({ page }) => {
    const { plannedData } = buildSeason(size, new Date());
    const topics = plannedData.subjects
      .slice(0, SUBJECT_COUNT)
      .flatMap(({ id }) => buildNumberedTopics(TOPIC_COUNTS[sizeName], { subjectId: id }));
    const measureControl = (role, name, xpath) =>
      measureTap(page, getControl(page, role, name), xpath);
    const measureButton = (name, text) => measureControl('button', name, matchText(text));
    await openApp(page, { path: '/subjects', data: { ...plannedData, topics }, now: null });

    const allExamsMs = await measureButton(/^Next exam/, 'Modern Physics Paper 1');
    await tapButton(page, 'Back');

    console.table({
      'Open All exams': allExamsMs,
      'Open the subject page': await measureButton(/^Applied Physics, \d/, 'Topic 1'),
      'Open a rating': await measureButton(/^Confidence in Topic 1,/, 'How confident'),
      'Rate a topic': await measureControl(
        'radio',
        'Shaky',
        matchLabel('Confidence in Topic 1, Shaky'),
      ),
      'Open the subject editor': await measureButton('Edit subject', 'Target in hours'),
    });
  });
}
