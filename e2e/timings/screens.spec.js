// A benchmark, not a test: it prints how long each screen takes to render and sets no threshold.
import { test } from '@playwright/test';

import { getMedian } from '../../scripts/benchmarks/measure';
import { openApp } from '../support/openApp';
import { SEASON_SIZES, buildSeason } from './buildSeason';
import { buildShiftScenario } from './scenarios/availability';
import { buildCalendarImportScenario, buildCsvImportScenario } from './scenarios/import';
import { buildGenerationScenario, buildPlanScenario, buildTopicScenario } from './scenarios/plan';
import { buildProgressScenario } from './scenarios/progress';
import { buildSubjectScenario } from './scenarios/subjects';

const RUN_COUNT = Number(process.env.RUN_COUNT ?? 1);

// Each returns the `path` and `data` that a new page opens with, and the `steps` to take there.
const SCENARIO_BUILDERS = [
  buildPlanScenario,
  buildTopicScenario,
  buildGenerationScenario,
  buildShiftScenario,
  buildSubjectScenario,
  buildProgressScenario,
  buildCalendarImportScenario,
  buildCsvImportScenario,
];

async function measureSeason(browser, season) {
  const durationMsByStep = {};

  for (const buildScenario of SCENARIO_BUILDERS) {
    const { path, data, steps } = buildScenario(season);
    const page = await browser.newPage();
    await openApp(page, { path, data, now: null });
    for (const step of steps) {
      const durationMs = await step.run(page);
      if (step.name) durationMsByStep[step.name] = durationMs;
    }
    await page.close();
  }
  return durationMsByStep;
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
