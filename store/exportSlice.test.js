import { buildSelection } from '../test/builders/export';
import { buildSession, buildSubject } from '../test/builders/records';
import { createLoadedStore, flushPromises } from '../test/createLoadedStore';
import { formatter } from '../test/textContext';

const DATA = { subjects: [buildSubject()], sessions: [buildSession()] };

function sendPlan(store) {
  const state = store.getState();
  return state.sendCalendarFile(buildSelection(state), formatter);
}

async function deleteSessionsAndSend({ store, services }) {
  store.getState().commitChanges({ sessions: [] });
  await sendPlan(store);
  return services.files.sharedFiles.at(-1).text;
}

it('cancels a session that was sent before a restart', async () => {
  const { store, services } = await createLoadedStore({ data: DATA });
  await sendPlan(store);
  await flushPromises();

  const restartedApp = await createLoadedStore({ storage: services.storage });

  expect(await deleteSessionsAndSend(restartedApp)).toContain('STATUS:CANCELLED');
});

it('keeps the sent events when the latest change is undone', async () => {
  const app = await createLoadedStore({ data: DATA });
  const { planSettings, commitChanges, undoLastChange } = app.store.getState();
  commitChanges({ planSettings: { ...planSettings, breakMin: 20 } });
  await sendPlan(app.store);

  undoLastChange();

  expect(await deleteSessionsAndSend(app)).toContain('STATUS:CANCELLED');
});
