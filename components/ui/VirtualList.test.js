import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';

import { renderScreen } from '../../test/renderApp';
import { pressButton } from '../../test/userActions';
import { Button } from './Button';
import { VirtualList } from './VirtualList';

function ShrinkingList() {
  const [items, setItems] = useState([{ key: 'First' }, { key: 'Last' }]);

  return (
    <VirtualList
      data={items}
      renderItem={({ item }) => <Button label={item.key} onPress={() => setItems([items[0]])} />}
    />
  );
}

function findLayoutHandler(element) {
  return element.props.onLayout ?? findLayoutHandler(element.parent);
}

it('ignores a layout event that arrives after its row has been removed', async () => {
  await renderScreen(ShrinkingList);
  const handleLayout = findLayoutHandler(screen.getByText('Last'));
  await pressButton('Last');

  const emitLayout = () =>
    act(() => handleLayout({ nativeEvent: { layout: { width: 390, height: 64 } } }));

  expect(emitLayout).not.toThrow();
});
