import { FlashList } from '@shopify/flash-list';
import { createContext, useContext, useRef } from 'react';
import { View } from 'react-native';

import { SCREEN_CONTENT_PADDING } from '../../theme/tokens';

// How far beyond the viewport rows are rendered, in points.
const DRAW_DISTANCE = 200;

// By default FlashList scrolls to follow a visible row, which hides what is inserted above it.
const NO_SCROLL_ANCHOR = { disabled: true };

// By default FlashList mounts its first rows two at a time, with a layout pass after each pair.
const SINGLE_INITIAL_BATCH = { initialDrawBatchSize: 20 };

const getItemKey = (item) => item.key;
const getItemType = (item) => item.type;

const ListRefContext = createContext(null);

// A layout event can arrive after the data has shrunk, and FlashList throws on its stale `index`:
// https://github.com/Shopify/flash-list/issues/2291
function ListCell({ index, onLayout, ...viewProps }) {
  const listRef = useContext(ListRefContext);

  function handleLayout(event) {
    if (listRef.current?.getLayout(index)) onLayout(event);
  }

  return <View onLayout={handleLayout} {...viewProps} />;
}

/** A FlashList that scrolls in place of its `Screen`. By default items have a `key` and a `type`. */
export function VirtualList({ ref, ...listProps }) {
  const ownRef = useRef(null);
  const listRef = ref ?? ownRef;

  return (
    <ListRefContext value={listRef}>
      <FlashList
        ref={listRef}
        CellRendererComponent={ListCell}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        drawDistance={DRAW_DISTANCE}
        overrideProps={SINGLE_INITIAL_BATCH}
        maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={SCREEN_CONTENT_PADDING}
        {...listProps}
      />
    </ListRefContext>
  );
}
