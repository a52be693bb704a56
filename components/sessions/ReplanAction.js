import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { findById } from '../../utils/records';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

/** Skips `missedSessions`, regenerates with Balanced and returns to the plan, offering Undo. */
export function ReplanAction({ missedSessions }) {
  const { t } = useTranslation();
  const { formatList } = useFormatter();
  const subjects = useAppStore((state) => state.subjects);
  const skipAndReplan = useAppStore((state) => state.skipAndReplan);
  const showToast = useAppStore((state) => state.showToast);

  function replanAndLeave() {
    const { unplannedSubjects } = skipAndReplan(missedSessions.map(({ id }) => id));
    const unplannedNames = unplannedSubjects.map(
      ({ subjectId }) => findById(subjects, subjectId).name,
    );
    const messageKey =
      unplannedNames.length > 0 ? 'missed.replannedWithShortage' : 'missed.replanned';
    showToast(t(messageKey, { count: missedSessions.length, names: formatList(unplannedNames) }), {
      hasUndo: true,
    });
    router.back();
  }

  return (
    <>
      <AppText variant="caption" color="textSecondary" isCentered>
        {t('missed.replanHint')}
      </AppText>
      <Button icon={RefreshCw} label={t('missed.replan')} onPress={replanAndLeave} />
    </>
  );
}
