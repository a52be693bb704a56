import { act, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { useSheet } from '../../hooks/useSheet';
import { renderScreen } from '../../test/renderApp';
import { flushUiUpdates, pressButton } from '../../test/userActions';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';

function SheetScreen() {
  const sheet = useSheet();

  return (
    <>
      <Button label="Open" onPress={sheet.open} />
      <BottomSheet sheet={sheet} title="Details" />
    </>
  );
}

async function dragSheet(release) {
  await renderScreen(SheetScreen);
  await pressButton('Open');
  act(() =>
    fireGestureHandler(getByGestureTestId('sheet-drag'), [
      { state: State.ACTIVE },
      { state: State.END, ...release },
    ]),
  );
  await flushUiUpdates();
}

it.each([
  ['a long drag', { translationY: 120, velocityY: 0 }],
  ['a short flick', { translationY: 20, velocityY: 900 }],
])('closes after %s', async (_description, release) => {
  await dragSheet(release);

  expect(screen.queryByText('Details')).not.toBeOnTheScreen();
});

it.each([
  ['a short drag', { translationY: 40, velocityY: 0 }],
  ['a long drag that is flicked back', { translationY: 120, velocityY: -900 }],
])('stays open after %s', async (_description, release) => {
  await dragSheet(release);

  expect(screen.getByText('Details')).toBeOnTheScreen();
});
