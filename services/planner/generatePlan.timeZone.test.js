import { execFileSync } from 'node:child_process';

import { buildSync } from 'esbuild';

import { buildPlanInput, buildSubjectsWithExams } from '../../test/builders/planner';
import { buildSlot } from '../../test/builders/records';
import { WEEKDAYS } from '../../utils/dates';
import { STRATEGIES, generatePlan } from './generatePlan';

// Without an offset, this is the same wall-clock time in every zone.
const LOCAL_NOW = '2027-04-13T17:22';

// Santiago changes its clocks at midnight, and Lord Howe by half an hour.
const TIME_ZONES = [
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

/** Jest cannot change its own time zone, so the planner runs in a child process. */
function generatePlanInZone(input, timeZone) {
  const contents = `
    import { generatePlan } from './generatePlan';
    const input = { ...${JSON.stringify(input)}, now: new Date('${LOCAL_NOW}') };
    console.log(JSON.stringify(generatePlan(input)));
  `;
  const { outputFiles } = buildSync({
    stdin: { contents, resolveDir: __dirname },
    bundle: true,
    write: false,
  });
  const options = { input: outputFiles[0].text, env: { ...process.env, TZ: timeZone } };
  return JSON.parse(execFileSync(process.execPath, options));
}

describe.each(STRATEGIES)('a %s plan for a year', (strategy) => {
  const input = buildPlanInput({
    ...buildSubjectsWithExams(
      { name: 'Maths', examDates: ['2027-09-05', '2028-04-20'] },
      { name: 'Art', examDates: ['2027-11-01'] },
    ),
    availabilitySlots: WEEKDAYS.map((weekday) => buildSlot({ weekday })),
    now: new Date(LOCAL_NOW),
    strategy,
  });

  it.each(TIME_ZONES)('is the same in %s', (timeZone) => {
    expect(generatePlanInZone(input, timeZone)).toEqual(generatePlan(input));
  });
});
