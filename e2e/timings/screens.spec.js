// A benchmark, not a test: it prints how long each screen takes to render and sets no threshold.
import { test } from '@playwright/test';

import { getMedian } from '../../scripts/benchmarks/measure';
import { openApp } from '../support/openApp';
import { chooseFile, getControl, tapButton } from '../support/userActions';
import { SEASON_SIZES, buildSeason } from './buildSeason';
import {
  matchLabel,
  matchText,
  measureFileRead,
  measureLaunch,
  measureTap,
} from './measureResponse';

const RUN_COUNT = Number(process.env.RUN_COUNT ?? 5);

const CONTENT_TEXT_BY_TAB = {
  Subjects: 'Priority order',
  Timer: 'Progress',
  Settings: 'Study reminders',
  Plan: 'Earlier days',
};

function listTabSteps(switchName) {
  return Object.entries(CONTENT_TEXT_BY_TAB).map(([name, text]) => [
    `${name} tab, ${switchName}`,
    'tab',
    name,
    `//body[.${matchLabel(name)}[@aria-selected="true"]][.${matchText(text)}]`,
  ]);
}

// Step name, the role and name of the control to tap, and what is then drawn.
const CLOSE_SHEET_STEP = [null, 'button', 'Close', '//body[not(.//*[@aria-modal])]'];
const PLANNED_STEPS = [
  [
    'Tick a session',
    'checkbox',
    /^Done: .*, (18:50|18:55)$/,
    `${matchLabel('Done: ')}[contains(@aria-label, ", 18:5")][@aria-checked="true"]`,
  ],
  ['Open the session editor', 'button', /, 45 min, /, matchText('Edit session')],
  CLOSE_SHEET_STEP,
  ...listTabSteps('first switch'),
  ...listTabSteps('later switch'),
  ['Open the Calendar', 'radio', 'Calendar', matchLabel('Next month')],
  ['Next month', 'button', 'Next month', matchLabel('Back to today')],
  ['Open the Week', 'radio', 'Week', matchLabel('Next week')],
  [null, 'button', 'Back to today', matchLabel('Change today')],
  ['Next week', 'button', 'Next week', matchLabel('Back to today')],
  ['Open a day’s menu', 'button', /^Change Wed/, matchText('Take the day off')],
  ['Day off, to the summary', 'button', /^Take the day off/, matchText('Your plan is updated')],
  CLOSE_SHEET_STEP,
  [
    'Open the List',
    'radio',
    'List',
    `//body[.${matchText('Earlier days')}][.${matchText('Tomorrow')}]`,
  ],
  ['Open Regenerate', 'button', 'Regenerate', matchText('Regenerate plan?')],
  ['Regenerate, to the summary', 'button', 'Regenerate plan', matchText('Your plan is updated')],
  CLOSE_SHEET_STEP,
  ['Open Share or print', 'button', 'Share', matchText('Share or print')],
  [
    'Choose the whole plan',
    'radio',
    'Whole plan',
    `${matchLabel('Whole plan')}[@aria-checked="true"]`,
  ],
];

async function measureSteps(page, steps) {
  const durations = {};
  for (const [stepName, role, name, xpath] of steps) {
    const durationMs = await measureTap(page, getControl(page, role, name).first(), xpath);
    if (stepName) durations[stepName] = durationMs;
  }
  return durations;
}

async function measurePlannedSeason(page, { plannedData }) {
  await openApp(page, { data: plannedData, now: null });
  return {
    Launch: await measureLaunch(page, matchLabel('Done: ')),
    ...(await measureSteps(page, PLANNED_STEPS)),
    'Print, to the dialog': await measureTap(
      page,
      getControl(page.getByRole('dialog'), 'button', 'Print'),
      '//iframe',
    ),
  };
}

async function measureGeneration(page, { unplannedData }) {
  await openApp(page, { data: unplannedData, now: null });
  return measureSteps(page, [
    ['Open Availability', 'button', /free each week/, matchLabel('Week grid')],
    [null, 'button', 'Back', `//body[not(.${matchLabel('Save availability')})]`],
    [
      'Generate, to the visible plan',
      'button',
      'Generate plan',
      `//body[.${matchText('Your plan is ready')}][.${matchLabel('Done: ')}]`,
    ],
  ]);
}

async function measureImport(page, { timetableText }) {
  await openApp(page, { path: '/subjects', now: null });
  await tapButton(page, 'Import exams');
  await tapButton(page, /^Choose a file/);
  const chooseTimetable = () => chooseFile(page, 'exams.ics', timetableText);
  const readMs = await measureFileRead(page, chooseTimetable, '//*[@role="checkbox"]');
  // A long timetable starts with nothing ticked.
  if (await getControl(page, 'button', 'Select all').isVisible())
    await tapButton(page, 'Select all');
  return {
    'Read a timetable, to the preview': readMs,
    ...(await measureSteps(page, [
      ['Import selected', 'button', 'Import selected', matchText('Priority order')],
    ])),
  };
}

async function measureSeason(browser, season) {
  const durations = {};
  for (const measureScenario of [measurePlannedSeason, measureGeneration, measureImport]) {
    const page = await browser.newPage();
    Object.assign(durations, await measureScenario(page, season));
    await page.close();
  }
  return durations;
}

test('response times', async ({ browser }) => {
  test.setTimeout(0);
  const medianMsByStep = {};

  for (const [sizeName, size] of Object.entries(SEASON_SIZES)) {
    const season = buildSeason(size, new Date());
    const { sessions, logs } = season.plannedData;
    console.log(`${sizeName} season: ${sessions.length} sessions, ${logs.length} logs`);

    const runs = [];
    for (let index = 0; index < RUN_COUNT; index += 1)
      runs.push(await measureSeason(browser, season));
    for (const stepName of Object.keys(runs[0])) {
      const medianMs = getMedian(runs.map((run) => run[stepName]));
      medianMsByStep[stepName] = { ...medianMsByStep[stepName], [sizeName]: medianMs };
    }
  }
  console.table(medianMsByStep);
});
