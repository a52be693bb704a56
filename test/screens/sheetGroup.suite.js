import { fireEvent, screen } from '@testing-library/react-native';

import { BottomSheet } from '../../components/ui/BottomSheet';
import { Button } from '../../components/ui/Button';
import { SheetGroup } from '../../components/ui/SheetGroup';
import { useSheet } from '../../hooks/useSheet';
import { renderScreen } from '../renderApp';
import { getTopLayer, pressButton, requestSheetClose } from '../userActions';

function GroupScreen() {
  const firstSheet = useSheet();
  const secondSheet = useSheet();
  const nestedSheet = useSheet();

  return (
    <>
      <Button label="Open first" onPress={firstSheet.open} />
      <Button label="Open second" onPress={secondSheet.open} />
      <SheetGroup sheets={[firstSheet, secondSheet]}>
        <BottomSheet sheet={firstSheet} title="First">
          <Button label="Replace" onPress={() => firstSheet.replace(secondSheet.open)} />
        </BottomSheet>
        <BottomSheet sheet={secondSheet} title="Second">
          <Button label="Open nested" onPress={nestedSheet.open} />
          <BottomSheet sheet={nestedSheet} title="Nested" />
        </BottomSheet>
      </SheetGroup>
    </>
  );
}

function listSheetTitles() {
  return screen.queryAllByRole('heading').map((heading) => heading.props.children);
}

/** Replaces the first sheet without advancing the clock. */
async function replaceFirstSheet() {
  const { services } = await renderScreen(GroupScreen);
  await pressButton('Open first');
  const firstModal = screen.getByTestId('modal');
  const focusSpy = jest.spyOn(services.screenReader, 'focus');
  fireEvent.press(screen.getByRole('button', { name: 'Replace' }));
  return { firstModal, listFocusedProps: () => focusSpy.mock.calls.map(([view]) => view.props) };
}

it('shows the next sheet at once', async () => {
  await replaceFirstSheet();

  expect(listSheetTitles()).toEqual(['Second']);
});

it('keeps the modal presented', async () => {
  const { firstModal } = await replaceFirstSheet();

  expect(screen.getByTestId('modal') === firstModal).toBe(true);
});

it('focuses only the title of the next sheet', async () => {
  const { listFocusedProps } = await replaceFirstSheet();

  expect(listFocusedProps().map((props) => props.children)).toEqual(['Second']);
});

it('returns the focus to the control that opened the first sheet', async () => {
  const { listFocusedProps } = await replaceFirstSheet();

  await requestSheetClose();

  expect(listFocusedProps().at(-1).accessibilityLabel).toBe('Open first');
});

it('presents a nested sheet in a modal of its own', async () => {
  await replaceFirstSheet();

  await pressButton('Open nested');

  expect(getTopLayer().getByRole('heading')).toHaveTextContent('Nested');
});

it('closes only the nested sheet on Android Back', async () => {
  await replaceFirstSheet();
  await pressButton('Open nested');

  await requestSheetClose();

  expect(listSheetTitles()).toEqual(['Second']);
});

it('shows one sheet when two are opened', async () => {
  await renderScreen(GroupScreen);

  fireEvent.press(screen.getByRole('button', { name: 'Open first' }));
  fireEvent.press(screen.getByRole('button', { name: 'Open second' }));

  expect(listSheetTitles()).toEqual(['First']);
});
