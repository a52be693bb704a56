import { useShallow } from 'zustand/react/shallow';

import { useAppStore } from '../../../hooks/useAppStore';
import { useNow } from '../../../hooks/useNow';
import { partitionSubjects } from '../../../services/subjects/partitionSubjects';
import { toWallClock } from '../../../utils/times';

// The array keeps its identity as the clock ticks, so a drag is not disturbed.
function useSubjectGroup(groupName) {
  const wallClock = toWallClock(useNow());
  return useAppStore(useShallow((state) => partitionSubjects(state, wallClock)[groupName]));
}

/** Returns the subjects of the reorderable list. */
export function useActiveSubjects() {
  return useSubjectGroup('activeSubjects');
}

/** Returns the subjects whose exams have all ended. */
export function useFinishedSubjects() {
  return useSubjectGroup('finishedSubjects');
}
