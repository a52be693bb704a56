import { useRef, useState } from 'react';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS } from '../../../theme/tokens';

const REORDER_TIMEOUT_MS = 2 * MOTION_DURATION_MS;

/**
 * Returns the ReorderableList props that report every drop to `onMove(record, toIndex)`.
 *
 * The library calls `onReorder` when its drop animation ends. A row released exactly on its new
 * position has no animation, so the rows stay translated and nothing is reported. After a timeout
 * this reports that drop itself, and changes the keys to remount the translated rows.
 */
export function useDropHandlers(records, onMove) {
  const [keyVersion, setKeyVersion] = useState(0);
  const timeoutIdRef = useRef(null);

  function handleReorder({ from, to }) {
    clearTimeout(timeoutIdRef.current);
    onMove(records[from], to);
  }

  function startReorderTimeout(dropEvent) {
    timeoutIdRef.current = setTimeout(() => {
      handleReorder(dropEvent);
      setKeyVersion((version) => version + 1);
    }, REORDER_TIMEOUT_MS);
  }

  function handleDragEnd(dropEvent) {
    'worklet';
    if (dropEvent.from !== dropEvent.to) scheduleOnRN(startReorderTimeout, dropEvent);
  }

  return {
    keyExtractor: (record) => `${record.id}:${keyVersion}`,
    onDragEnd: handleDragEnd,
    onReorder: handleReorder,
  };
}
