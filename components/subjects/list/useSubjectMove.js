import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../../hooks/useAppStore';
import { useServices } from '../../../hooks/useServices';
import { playSelectionHaptic } from '../../ui/haptics';

/** Returns `moveSubject(subject, toIndex)`, which also announces the new position. */
export function useSubjectMove() {
  const { t } = useTranslation();
  const { screenReader } = useServices();
  const subjectCount = useAppStore((state) => state.subjects.length);
  const moveSubject = useAppStore((state) => state.moveSubject);

  return ({ id, name }, toIndex) => {
    moveSubject(id, toIndex);
    playSelectionHaptic();
    screenReader.announce(
      t('subjects.order.moved', { name, position: toIndex + 1, total: subjectCount }),
    );
  };
}
