import { router, useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { useSheet } from './useSheet';

/**
 * Asks before a screen with `hasChanges` is left. Render `<DiscardSheet sheet={discardSheet} />`.
 * `commitAndLeave(commit, leave)` runs `commit` at most once, then leaves without asking.
 */
export function useDiscardGuard(hasChanges) {
  const navigation = useNavigation();
  const discardSheet = useSheet();
  const isCommittedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    // Without `source: undefined` this screen becomes the source, which a parent stack rejects.
    const leaveScreen = () => navigation.dispatch({ source: undefined, ...data.action });
    if (isCommittedRef.current) leaveScreen();
    else discardSheet.open({ onDiscard: leaveScreen });
  });

  function commitAndLeave(commit, leave = router.back) {
    if (isCommittedRef.current) return;
    isCommittedRef.current = true;
    commit();
    leave();
  }

  return { discardSheet, commitAndLeave };
}
