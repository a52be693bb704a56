import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getMinuteOffset } from '../../../components/availability/grid/gridGeometry';
import { GRID_RANGE, NIGHT_GRID_RANGE } from '../../../services/availability/gridCells';
import { WEEKDAYS } from '../../../utils/dates';
import { toMinuteOfDay } from '../../../utils/times';
import { buildSlot } from '../../builders/records';
import { flushUiUpdates, pressButton } from '../../userActions';
import { renderAvailability, saveAndReadCollection } from './availabilityActions';

const COLUMN_WIDTH = 40;

async function renderGrid(availabilitySlots = []) {
  const app = await renderAvailability({ availabilitySlots });
  fireEvent(screen.getByRole('img', { name: /^Week grid/ }), 'layout', {
    nativeEvent: { layout: { width: WEEKDAYS.length * COLUMN_WIDTH } },
  });
  await flushUiUpdates();
  return app;
}

function getCellPoint(weekday, time, gridRange = GRID_RANGE) {
  return { x: (weekday - 0.5) * COLUMN_WIDTH, y: getMinuteOffset(toMinuteOfDay(time), gridRange) };
}

async function fireGesture(testId, startPoint, endPoint = startPoint, finalState = State.END) {
  fireGestureHandler(getByGestureTestId(testId), [
    { state: State.BEGAN, ...startPoint },
    { state: State.ACTIVE, ...endPoint },
    { state: finalState, ...endPoint },
  ]);
  await flushUiUpdates();
}

it('stores a tapped cell as a 30-minute slot', async () => {
  const app = await renderGrid();

  await fireGesture('grid-tap', getCellPoint(4, '06:00'));

  expect(await saveAndReadCollection(app, 'availabilitySlots')).toMatchObject([
    { weekday: 4, startTime: '06:00', endTime: '06:30' },
  ]);
});

it('stores dragged cells as one slot a day', async () => {
  const app = await renderGrid();

  await fireGesture('grid-drag', getCellPoint(1, '17:00'), getCellPoint(2, '18:30'));

  expect(await saveAndReadCollection(app, 'availabilitySlots')).toMatchObject([
    { weekday: 1, startTime: '17:00', endTime: '19:00' },
    { weekday: 2, startTime: '17:00', endTime: '19:00' },
  ]);
});

it('paints nothing when the system cancels a drag', async () => {
  await renderGrid();

  await fireGesture(
    'grid-drag',
    getCellPoint(1, '17:00'),
    getCellPoint(2, '18:30'),
    State.CANCELLED,
  );

  expect(screen.getByText('No free time')).toBeOnTheScreen();
});

it('stores the last cell of the night hours up to 24:00', async () => {
  const app = await renderGrid();
  await pressButton('Show night hours');

  await fireGesture('grid-tap', getCellPoint(1, '23:30', NIGHT_GRID_RANGE));

  expect(await saveAndReadCollection(app, 'availabilitySlots')).toMatchObject([
    { weekday: 1, startTime: '23:30', endTime: '24:00' },
  ]);
});

it('opens with the night hours when some are saved', async () => {
  await renderGrid([buildSlot({ startTime: '05:00', endTime: '07:00' })]);

  expect(screen.getByText('05:00', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('marks a day whose times are scrolled out of view', async () => {
  await renderGrid([
    buildSlot({ weekday: 1, startTime: '22:00', endTime: '24:00' }),
    buildSlot({ weekday: 6, startTime: '06:00', endTime: '07:00' }),
  ]);

  expect(screen.getByRole('img', { name: 'Earlier times on Saturday' })).toBeOnTheScreen();
});
