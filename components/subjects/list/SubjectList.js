import { useSheet } from '../../../hooks/useSheet';
import { MoveSubjectSheet } from './MoveSubjectSheet';
import { PrioritySheet } from './PrioritySheet';
import { ReorderableSubjectList } from './ReorderableSubjectList';

/** The subjects and their sheets. The sheets live here because a reorder remounts rows. */
export function SubjectList() {
  const prioritySheet = useSheet();
  const moveSheet = useSheet();

  return (
    <>
      <ReorderableSubjectList onHandlePress={moveSheet.open} onPriorityPress={prioritySheet.open} />
      <PrioritySheet sheet={prioritySheet} />
      <MoveSubjectSheet sheet={moveSheet} />
    </>
  );
}
