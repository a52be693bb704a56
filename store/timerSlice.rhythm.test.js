import { addMinutes } from 'date-fns/addMinutes';

import { createFakeNotifier } from '../dev/standIns/createFakeNotifier';
import { NOW, buildSession, buildSubject, buildTimer } from '../test/builders/records';
import { createLoadedStore, flushPromises } from '../test/createLoadedStore';
import { listPendingIds } from '../test/createReminderStore';

const rhythm = { studyMinutes: 25, breakMinutes: 5 };
const customRhythm = { studyMinutes: 30, breakMinutes: 3 };
const session = buildSession();

async function loadStore({ timer = null, notifier = createFakeNotifier() } = {}) {
  const data = { subjects: [buildSubject()], sessions: [session], timer };
  const { store } = await createLoadedStore({ data, notifier });
  const chooseRhythm = (rhythmName) => store.getState().chooseRhythm({ rhythmName, customRhythm });
  return { getState: store.getState, chooseRhythm, notifier };
}

it.each([
  ['continuous', null],
  ['short', rhythm],
  ['long', { studyMinutes: 50, breakMinutes: 10 }],
  ['custom', customRhythm],
])('starts the next timer with the chosen rhythm %s', async (rhythmName, expectedRhythm) => {
  const { getState, chooseRhythm } = await loadStore();
  await chooseRhythm(rhythmName);

  getState().startTimer({ subjectId: 'maths' });

  expect(getState().timer.rhythm).toEqual(expectedRhythm);
});

it('keeps the counted time when the rhythm of a running timer changes', async () => {
  const { getState, chooseRhythm } = await loadStore({ timer: buildTimer() });
  jest.setSystemTime(addMinutes(NOW, 40));

  await chooseRhythm('short');
  jest.setSystemTime(addMinutes(NOW, 68));

  expect(getState().stopTimer().minutes).toBe(65);
});

it('does not restart a study phase on skipBreak', async () => {
  const timer = buildTimer({ rhythm });
  const { getState } = await loadStore({ timer });
  jest.setSystemTime(addMinutes(NOW, 31));

  getState().skipBreak();

  expect(getState().timer).toEqual(timer);
});

describe('notification permission', () => {
  it('is not requested for Continuous', async () => {
    const { chooseRhythm, notifier } = await loadStore();

    await chooseRhythm('continuous');

    expect(notifier.permissionRequestCount).toBe(0);
  });

  it('is requested only for the first rhythm', async () => {
    const { chooseRhythm, notifier } = await loadStore();

    for (const rhythmName of ['short', 'continuous', 'long']) await chooseRhythm(rhythmName);

    expect(notifier.permissionRequestCount).toBe(1);
  });
});

describe('alerts with reminders off', () => {
  it('are scheduled for the next four events', async () => {
    const { notifier } = await loadStore({ timer: buildTimer({ sessionId: session.id, rhythm }) });

    expect(notifier.pendingReminders.map(({ title }) => title)).toEqual([
      'Time for a break',
      'Back to Maths',
      'Time’s up for Maths',
      'Time for a break',
    ]);
  });

  async function passFirstEvent() {
    const { getState, notifier } = await loadStore({ timer: buildTimer({ rhythm }) });
    const initialIds = listPendingIds(notifier);
    jest.setSystemTime(addMinutes(NOW, 25));
    getState().reportTimerEvent(initialIds[0]);
    await flushPromises();
    return { initialIds, pendingIds: listPendingIds(notifier) };
  }

  it('are extended by one when an event passes', async () => {
    const { initialIds, pendingIds } = await passFirstEvent();

    expect(pendingIds.slice(-4)).toEqual([...initialIds.slice(1), expect.any(String)]);
  });

  it('stay pending while their delivery is late', async () => {
    const { initialIds, pendingIds } = await passFirstEvent();

    expect(pendingIds).toContain(initialIds[0]);
  });
});
