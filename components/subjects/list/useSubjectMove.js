import { useAppStore } from '../../../hooks/useAppStore';
import { useServices } from '../../../hooks/useServices';
import { useTranslation } from '../../../hooks/useTranslation';
import { playSelectionHaptic } from '../../ui/haptics';
import { useActiveSubjects } from './useSubjectGroup';

/** Returns `moveSubject(subject, toIndex)`, for an index among the active subjects. */
export function useSubjectMove() {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const subjects = useActiveSubjects();
  const moveSubject = useAppStore((state) => state.moveSubject);

  return ({ id, name }, toIndex) => {
    moveSubject(id, subjects[toIndex].sortIndex);
    playSelectionHaptic();
    screenReader.announce(
      t('subjects.order.moved', { name, position: toIndex + 1, total: subjects.length }),
    );
  };
}
