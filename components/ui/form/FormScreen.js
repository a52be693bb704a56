import { createContext, useContext } from 'react';

import { useScrollToOffset } from '../../../hooks/useScrollToOffset';
import { MIN_TOUCH_TARGET } from '../../../theme/tokens';
import { Screen } from '../Screen';

// Part of the preceding control stays visible, which shows that the form has scrolled.
const SCROLL_MARGIN = MIN_TOUCH_TARGET;

// The default serves a `FormField` in a sheet, which has no `FormScreen` to scroll.
const ScrollToViewContext = createContext(() => {});

/** Returns the function that scrolls the enclosing `FormScreen` to one of its views. */
export function useScrollToView() {
  return useContext(ScrollToViewContext);
}

/** The `Screen` of an editor, in which each `FormField` can scroll itself into view. */
export function FormScreen(screenProps) {
  const { scrollViewRef, scrollToOffset } = useScrollToOffset();

  function scrollToView(view) {
    view?.measureLayout(scrollViewRef.current.getInnerViewRef(), (_left, top) => {
      scrollToOffset(Math.max(0, top - SCROLL_MARGIN));
    });
  }

  return (
    <ScrollToViewContext value={scrollToView}>
      <Screen
        hasTextInputs
        hasFooterBar
        scrollViewProps={{ ref: scrollViewRef }}
        {...screenProps}
      />
    </ScrollToViewContext>
  );
}
