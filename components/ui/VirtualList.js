import { FlashList } from '@shopify/flash-list';

import { SCREEN_CONTENT_PADDING } from './Screen';

// How far beyond the viewport rows are rendered, in points.
const DRAW_DISTANCE = 200;

// By default FlashList scrolls to follow a visible row, which hides what is inserted above it.
const NO_SCROLL_ANCHOR = { disabled: true };

const getItemKey = (item) => item.key;
const getItemType = (item) => item.type;

/** A FlashList that scrolls in place of its `Screen`. By default items have a `key` and a `type`. */
export function VirtualList(listProps) {
  return (
    <FlashList
      keyExtractor={getItemKey}
      getItemType={getItemType}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={SCREEN_CONTENT_PADDING}
      {...listProps}
    />
  );
}
