import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { MOTION_DURATION_MS, SCREEN_CONTENT_PADDING } from '../../../theme/tokens';
import { playSelectionHaptic } from '../../ui/haptics';
import { FinishedSubjects } from './FinishedSubjects';
import { SubjectListHeader } from './SubjectListHeader';
import { SubjectRow } from './SubjectRow';
import { useDropHandlers } from './useDropHandlers';
import { useActiveSubjects } from './useSubjectGroup';
import { useSubjectMove } from './useSubjectMove';

// The library's default is translucent, which mixes the dragged row's text with the row beneath.
const DRAGGED_CELL_STYLE = { opacity: 1 };

function handleIndexChange() {
  'worklet';
  scheduleOnRN(playSelectionHaptic);
}

export function ReorderableSubjectList({ onHandlePress, onPriorityPress }) {
  const subjects = useActiveSubjects();
  const listPanGesture = Gesture.Pan();
  const moveSubject = useSubjectMove();
  const dropHandlers = useDropHandlers(subjects, moveSubject);

  function renderSubject({ item: subject, index }) {
    return (
      <SubjectRow
        subject={subject}
        index={index}
        subjectCount={subjects.length}
        listPanGesture={listPanGesture}
        onMove={moveSubject}
        onHandlePress={onHandlePress}
        onPriorityPress={onPriorityPress}
      />
    );
  }

  return (
    <ReorderableList
      data={subjects}
      renderItem={renderSubject}
      ListHeaderComponent={<SubjectListHeader subjectCount={subjects.length} />}
      ListFooterComponent={<FinishedSubjects hasActiveSubjects={subjects.length > 0} />}
      contentContainerStyle={SCREEN_CONTENT_PADDING}
      panGesture={listPanGesture}
      animationDuration={MOTION_DURATION_MS}
      cellAnimations={DRAGGED_CELL_STYLE}
      onIndexChange={handleIndexChange}
      {...dropHandlers}
    />
  );
}
