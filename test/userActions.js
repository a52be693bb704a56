import { fireEvent, screen, within } from '@testing-library/react-native';

import { MOTION_DURATION_MS } from '../theme/tokens';
import { advanceTime } from './renderApp';
import { getModalCount } from './setup/MockModal';

function getTopModal() {
  return screen.getAllByTestId('modal').at(-1);
}

/** Returns the queries for what a finger can reach: the top sheet if one is open, else the screen. */
export function getTopLayer() {
  return getModalCount() > 0 ? within(getTopModal()) : screen;
}

/** Lets writes finish and sheets close, including one that closes after the sheet above it. */
export async function flushUiUpdates() {
  await advanceTime(0);
  const openSheetCount = getModalCount();
  for (let index = 0; index < openSheetCount; index += 1) await advanceTime(MOTION_DURATION_MS);
}

// Every control has a label. `getByRole` would also search each one's text, which is slow.
function getControl(role, name) {
  const controls = getTopLayer()
    .getAllByLabelText(name)
    .filter(({ props }) => (role instanceof RegExp ? role.test(props.role) : role === props.role));
  if (controls.length !== 1) {
    throw new Error(
      `Expected one control with role ${role} and name ${name}, found ${controls.length}`,
    );
  }
  return controls[0];
}

/** Presses the reachable control with `role` and the accessible `name`, a string or a RegExp. */
export async function pressControl(role, name) {
  fireEvent.press(getControl(role, name));
  await flushUiUpdates();
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function pressButtonTwice(name) {
  const button = getTopLayer().getByRole('button', { name });
  fireEvent.press(button);
  fireEvent.press(button);
  await flushUiUpdates();
}

export function getTab(name) {
  return within(getTopLayer().getByTestId('tab-bar')).getByLabelText(name);
}

export async function openTab(name) {
  fireEvent.press(getTab(name));
  await flushUiUpdates();
}

export async function enterText(label, text) {
  fireEvent.changeText(getTopLayer().getByLabelText(label), text);
  await flushUiUpdates();
}

/** Opens the time field named `label` and picks `time`, whose minutes are a multiple of 5. */
export async function pickTime(label, time) {
  const [hour, minute] = time.split(':');
  await pressButton(new RegExp(`^${label}, `));
  await pressControl('radio', `Hour ${hour}`);
  await pressControl('radio', `Minute ${minute}`);
  await pressButton('Done');
}

/** Opens the date field named `label`, pages on `monthCount` months and presses `dayName`. */
export async function pickDate(label, dayName, { monthCount = 0 } = {}) {
  await pressButton(new RegExp(`^${label}, `));
  for (let index = 0; index < monthCount; index += 1) await pressButton('Next month');
  await pressButton(dayName);
}

/** Sends Android Back to the top sheet, as the system does while a modal is open. */
export async function requestSheetClose() {
  fireEvent(getTopModal(), 'requestClose');
  await flushUiUpdates();
}
