import fc from 'fast-check';

import { buildSubjectsWithExams } from '../../../test/builders/planner';
import { planInputArbitrary } from '../../../test/builders/plannerArbitraries';
import {
  TODAY,
  buildException,
  buildOverride,
  buildSlot,
  buildSubject,
  buildWeekdaySlots,
} from '../../../test/builders/records';
import { buildPlannedInput } from '../../../test/planQueries';
import { formatter, t } from '../../../test/textContext';
import { listWarningNotices } from './warningNotices';
import { getFixChanges } from './planFixes';
import { listPlanWarnings } from './planWarnings';

const TOMORROW = '2027-04-14';

function listInputNotices(input) {
  return listWarningNotices({ input }, { t, formatter });
}

function listPlanNotices(overrides) {
  return listInputNotices(buildPlannedInput({ strategy: 'balanced', ...overrides }));
}

function buildExamsTomorrow(...names) {
  return buildSubjectsWithExams(...names.map((name) => ({ name, examDates: [TOMORROW] })));
}

it('lists no notice for a plan without warnings', async () => {
  expect(await listPlanNotices()).toEqual([]);
});

it('offers Balanced when that gives the exam a session', async () => {
  const season = buildSubjectsWithExams({ name: 'Maths' }, { name: 'Art' });

  expect(await listPlanNotices({ ...season, strategy: 'examFocus' })).toMatchObject([
    {
      title: 'Not enough study time for Art',
      message: 'No session is planned before Art Paper 1. Balanced would make room.',
      fix: { code: 'strategy', strategy: 'balanced' },
    },
  ]);
});

it('offers the lowest daily maximum that helps when the maximum is used up', async () => {
  const [notice] = await listPlanNotices({
    ...buildExamsTomorrow('Maths', 'Art'),
    planSettings: { maxDailyMin: 45 },
  });

  expect(notice.fix).toMatchObject({ code: 'dailyMaximum', maxDailyMin: 90, override: null });
});

it('offers a maximum that covers a target without taking time from other subjects', async () => {
  const [notice] = await listPlanNotices({
    ...buildSubjectsWithExams({ name: 'Maths', targetMinutes: 19 * 45 }, { name: 'Art' }),
    availabilitySlots: buildWeekdaySlots({ endTime: '22:00' }),
    planSettings: { maxDailyMin: 45 },
  });

  expect(notice.fix.maxDailyMin).toBe(150);
});

it('names the different hours whose maximum is the cause', async () => {
  const [notice] = await listPlanNotices({
    subjects: [buildSubject({ targetMinutes: 900 })],
    availabilityOverrides: [buildOverride({ name: 'Half-term', maxDailyMin: 60 })],
  });

  expect(notice).toMatchObject({
    title: 'Maths is 3 h 45 min short of its target',
    message: 'Raising the daily maximum for Half-term to 1 h 30 min would cover it.',
  });
});

it('offers the longest session length that fits', async () => {
  const [notice] = await listPlanNotices({ subjects: [buildSubject({ sessionMinutes: 180 })] });

  expect(notice.fix).toMatchObject({
    code: 'sessionLength',
    subjectId: 'maths',
    sessionMinutes: 120,
  });
});

it('offers to shorten every subject when shortening one is not enough', async () => {
  const [notice] = await listPlanNotices(buildExamsTomorrow('Maths', 'Art', 'French'));

  expect(notice.fix).toMatchObject({ code: 'sessionLength', subjectId: null, sessionMinutes: 30 });
});

it('says how much a fix adds when it cannot cover a target', async () => {
  const [notice] = await listPlanNotices({
    subjects: [buildSubject({ targetMinutes: 6000 })],
    planSettings: { maxDailyMin: 45 },
  });

  expect(notice.message).toBe('Raising your daily maximum to 1 h 30 min would add 7 h 30 min.');
});

describe('a subject that a target cuts to its final review', () => {
  const season = buildSubjectsWithExams(
    { name: 'Art', priority: 'high' },
    { name: 'Maths', targetMinutes: 19 * 45 },
  );

  it('is offered a higher daily maximum', async () => {
    const notices = await listPlanNotices({
      ...season,
      availabilitySlots: buildWeekdaySlots({ endTime: '22:00' }),
      planSettings: { maxDailyMin: 90 },
    });

    expect(notices).toMatchObject([
      {
        title: 'Subjects with a target leave little time for Art',
        message: 'Raising your daily maximum to 2 h 30 min would give it more.',
      },
    ]);
  });

  it('leads to its page when every fix would cost the target', async () => {
    const availabilitySlots = buildWeekdaySlots({ endTime: '18:40' });

    expect(await listPlanNotices({ ...season, availabilitySlots })).toMatchObject([
      { message: 'Give it a target too, or lower theirs.', route: '/subject/art' },
    ]);
  });
});

describe('a day off on the only day before an exam', () => {
  const overrides = {
    ...buildExamsTomorrow('Maths'),
    strategy: 'examFocus',
    availabilityExceptions: [buildException(TODAY)],
  };

  it('has no fix', async () => {
    const [notice] = await listPlanNotices(overrides);

    expect(notice).not.toHaveProperty('fix');
  });

  it('has a link to Availability', async () => {
    const [notice] = await listPlanNotices(overrides);

    expect(notice.route).toBe('/availability');
  });
});

it('offers to regenerate when the sessions were deleted by hand', async () => {
  const [notice] = await listInputNotices({ ...buildPlannedInput(), sessions: [] });

  expect(notice.fix.code).toBe('regenerate');
});

describe('the search for fixes', () => {
  const input = buildPlannedInput({ planSettings: { maxDailyMin: 30 } });

  it('lets another task run before it finishes', async () => {
    const task = jest.fn();

    const search = listInputNotices(input);
    setTimeout(task, 0);
    await search;

    expect(task).toHaveBeenCalled();
  });

  it('stops once its signal is aborted', async () => {
    const abortController = new AbortController();

    const search = listWarningNotices({ input, signal: abortController.signal }, { t, formatter });
    abortController.abort();

    await expect(search).rejects.toMatchObject({ name: 'AbortError' });
  });
});

describe('a slot that no session fits', () => {
  const lunchSlot = buildSlot({ weekday: 3, startTime: '13:00', endTime: '13:30' });
  const availabilitySlots = [...buildWeekdaySlots(), lunchSlot];

  it('causes an offer of shorter sessions', async () => {
    expect(await listPlanNotices({ availabilitySlots })).toMatchObject([
      { key: 'unusedSlots', fix: { sessionMinutes: 30, gain: 60 } },
    ]);
  });

  it('causes no offer when the daily maximum would leave it unused', async () => {
    expect(await listPlanNotices({ availabilitySlots, planSettings: { maxDailyMin: 90 } })).toEqual(
      [],
    );
  });
});

it('removes its warning with every fix that is offered as complete', async () => {
  const property = fc.asyncProperty(planInputArbitrary, async (arbitraryInput) => {
    const input = buildPlannedInput({ ...arbitraryInput, strategy: 'examFocus' });
    const warnings = listPlanWarnings(input);
    const [{ fix } = {}] = await listWarningNotices({ input, maxCount: 1 }, { t, formatter });
    fc.pre(Boolean(fix?.isComplete));

    const changes = getFixChanges(input, fix);
    const fixedInput = buildPlannedInput({ ...input, ...changes, strategy: fix.strategy });

    const { code, subjectId } = warnings[0];
    expect(listPlanWarnings(fixedInput)).not.toContainEqual(
      expect.objectContaining({ code, subjectId }),
    );
  });
  await fc.assert(property, { seed: 20270413, numRuns: 30 });
});
