import { fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getMinuteOffset } from '../../../components/availability/grid/gridGeometry';
import { WEEKDAYS } from '../../../utils/dates';
import { toMinuteOfDay } from '../../../utils/times';
import { flushUiUpdates } from '../../userActions';
import { renderAvailability, saveAndReadCollection } from './availabilityActions';

const COLUMN_WIDTH = 40;

async function renderGrid() {
  const app = await renderAvailability({ availabilitySlots: [] });
  fireEvent(screen.getByRole('img', { name: /^Week grid/ }), 'layout', {
    nativeEvent: { layout: { width: WEEKDAYS.length * COLUMN_WIDTH } },
  });
  await flushUiUpdates();
  return app;
}

function getCellPoint(weekday, time) {
  return { x: (weekday - 0.5) * COLUMN_WIDTH, y: getMinuteOffset(toMinuteOfDay(time)) };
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

  expect(screen.getByText('No study times')).toBeOnTheScreen();
});
