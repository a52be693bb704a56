// The fakes must be in place before the adapters load their libraries.
import '../mockNotifee';
import './fakes/asyncStorage';
import './fakes/documentPicker';
import './fakes/lifecycle';
import './fakes/linking';
import './fakes/print';
import './fakes/timePicker';

import { act } from '@testing-library/react-native';

import { createDeviceServices } from '../../device/createDeviceServices';
import { MOTION_DURATION_MS } from '../../theme/tokens';
import { createStorageWith } from '../createTestServices';
import { advanceTime, renderApp } from '../renderApp';

// Enough for three stacked sheets to close in turn.
const TRANSITION_STEP_COUNT = 8;

/** Runs `emitEvent`, as the system does, and lets the transitions that it starts finish. */
export async function runSystemEvent(emitEvent) {
  await act(async () => emitEvent());
  await waitForTransitions();
}

export async function waitForTransitions() {
  for (let index = 0; index < TRANSITION_STEP_COUNT; index += 1) {
    await advanceTime(MOTION_DURATION_MS);
  }
}

/** Keeps the next error that the app logs from failing the test. */
export function allowLoggedError() {
  console.error.mockImplementationOnce(() => {});
}

/** Launches the app on the adapters in device/, with `data` in AsyncStorage. */
export async function launchApp({ data, path = null } = {}) {
  const services = createDeviceServices();
  await services.storage.multiSet([...createStorageWith(data).values]);
  const { getPathname, store } = await renderApp({ path, ...services });
  await waitForTransitions();
  return { getPathname, store };
}
