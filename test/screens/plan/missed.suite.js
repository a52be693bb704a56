import { screen } from '@testing-library/react-native';

import { hashPlanInput } from '../../../services/planner/hashPlanInput';
import { buildPlannableData } from '../../builders/planner';
import { NOW, buildSession, buildSubject } from '../../builders/records';
import { pressButton, pressControl } from '../../userActions';
import { renderPlan } from './renderPlan';

const SESSIONS = [
  buildSession({ date: '2027-04-09' }),
  buildSession({ date: '2027-04-12' }),
  buildSession({ date: '2027-04-14' }),
];

async function renderMissedList(collections) {
  const app = await renderPlan({ sessions: SESSIONS, ...collections });
  await pressButton('2 missed sessions, Catch up');
  return { ...app, readStatuses: () => app.readCollection('sessions').map(({ status }) => status) };
}

it('marks one session done', async () => {
  const { readStatuses } = await renderMissedList();

  await pressControl('checkbox', 'Done: Maths, Mon 12 Apr, 17:00');

  expect(readStatuses()).toEqual(['planned', 'done', 'planned']);
});

it.each([
  ['Skip: Maths, Fri 9 Apr, 17:00', ['skipped', 'planned', 'planned']],
  ['Mark all done', ['done', 'done', 'planned']],
  ['Skip all', ['skipped', 'skipped', 'planned']],
])('"%s" stores the statuses %j', async (buttonName, expectedStatuses) => {
  const { readStatuses } = await renderMissedList();

  await pressButton(buttonName);

  expect(readStatuses()).toEqual(expectedStatuses);
});

it('says so once nothing is missed', async () => {
  await renderMissedList();

  await pressButton('Skip all');

  expect(screen.getByText('You’re all caught up')).toBeOnTheScreen();
});

it('skips the missed sessions when replanning', async () => {
  const { readStatuses } = await renderMissedList();

  await pressButton('Skip all and replan');

  expect(readStatuses().slice(0, 3)).toEqual(['skipped', 'skipped', 'planned']);
});

it('shows the summary after replanning', async () => {
  await renderMissedList();

  await pressButton('Skip all and replan');

  expect(screen.getByText('19 sessions changed, 1 stayed')).toBeOnTheScreen();
});

it('offers to replan after "Skip all"', async () => {
  await renderMissedList();
  await pressButton('Skip all');

  await pressButton('Replan');

  expect(screen.getByText('Your plan is updated')).toBeOnTheScreen();
});

it('does not offer to replan when every session was done', async () => {
  await renderMissedList();

  await pressButton('Mark all done');

  expect(screen.queryByRole('button', { name: 'Replan' })).not.toBeOnTheScreen();
});

it('undoes the replanning in one step', async () => {
  const { readCollection } = await renderMissedList();
  await pressButton('Skip all and replan');

  await pressButton('Undo');

  expect(readCollection('sessions')).toEqual(SESSIONS);
});

it('does not offer to replan without study times', async () => {
  await renderMissedList({ availabilitySlots: [] });

  expect(screen.queryByRole('button', { name: 'Skip all and replan' })).not.toBeOnTheScreen();
});

describe('a target shortfall that only missed sessions cause', () => {
  const NOTICE_NAME = '2 missed sessions, 1 target would fall short, Catch up';

  function renderPlanWithTarget() {
    const subjects = [buildSubject({ targetMinutes: 135 })];
    const data = buildPlannableData({ subjects, sessions: SESSIONS });
    const planSettings = { generatedAt: NOW.toISOString(), inputHash: hashPlanInput(data) };
    return renderPlan({ ...data, planSettings });
  }

  it('appears only in the missed notice on the Plan tab', async () => {
    await renderPlanWithTarget();

    expect(screen.getByRole('button', { name: /target/ })).toHaveAccessibleName(NOTICE_NAME);
  });

  it('opens its fix from the missed sessions', async () => {
    await renderPlanWithTarget();
    await pressButton(NOTICE_NAME);

    await pressButton('Maths is 1 h 30 min short of its target, Review');

    expect(
      await screen.findByRole('button', { name: /short of its target.*Regenerate$/ }),
    ).toBeOnTheScreen();
  });
});
