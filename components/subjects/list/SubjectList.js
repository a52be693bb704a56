import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList from 'react-native-reorderable-list';
import { scheduleOnRN } from 'react-native-worklets';

import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useNow } from '../../../hooks/useNow';
import { useSheet } from '../../../hooks/useSheet';
import { describeSubjectExams } from '../../../services/subjects/describeSubjectExams';
import { MOTION_DURATION_MS } from '../../../theme/tokens';
import { groupBy } from '../../../utils/collections';
import { toWallClock } from '../../../utils/times';
import { playSelectionHaptic } from '../../ui/haptics';
import { SCREEN_CONTENT_PADDING } from '../../ui/Screen';
import { MoveSubjectSheet } from './MoveSubjectSheet';
import { PrioritySheet } from './PrioritySheet';
import { SubjectListHeader } from './SubjectListHeader';
import { SubjectRow } from './SubjectRow';
import { useDropHandlers } from './useDropHandlers';
import { useSubjectMove } from './useSubjectMove';

// The library's default is translucent, which mixes the dragged row's text with the row beneath.
const DRAGGED_CELL_STYLE = { opacity: 1 };

function handleIndexChange() {
  'worklet';
  scheduleOnRN(playSelectionHaptic);
}

export function SubjectList() {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const wallClock = toWallClock(useNow());
  const subjects = useAppStore((state) => state.subjects);
  const exams = useAppStore((state) => state.exams);
  const examsBySubjectId = useMemo(() => groupBy(exams, (exam) => exam.subjectId), [exams]);
  const listPanGesture = useMemo(() => Gesture.Pan(), []);
  const moveSubject = useSubjectMove();
  const dropHandlers = useDropHandlers(subjects, moveSubject);
  const prioritySheet = useSheet();
  const moveSheet = useSheet();

  function renderSubject({ item: subject }) {
    const subjectExams = examsBySubjectId.get(subject.id) ?? [];
    return (
      <SubjectRow
        subject={subject}
        subjectCount={subjects.length}
        examSummary={describeSubjectExams(subjectExams, { wallClock, t, formatter })}
        listPanGesture={listPanGesture}
        onMove={moveSubject}
        onHandlePress={moveSheet.open}
        onPriorityPress={prioritySheet.open}
      />
    );
  }

  return (
    <>
      <ReorderableList
        data={subjects}
        renderItem={renderSubject}
        ListHeaderComponent={<SubjectListHeader canReorder={subjects.length > 1} />}
        contentContainerStyle={SCREEN_CONTENT_PADDING}
        panGesture={listPanGesture}
        animationDuration={MOTION_DURATION_MS}
        cellAnimations={DRAGGED_CELL_STYLE}
        onIndexChange={handleIndexChange}
        {...dropHandlers}
      />
      {prioritySheet.isMounted && <PrioritySheet sheet={prioritySheet} />}
      {moveSheet.isMounted && <MoveSubjectSheet sheet={moveSheet} />}
    </>
  );
}
