import { router } from 'expo-router';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

/** Skips `missedSessions`, regenerates with Balanced and returns to the plan, offering Undo. */
export function ReplanAction({ missedSessions }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const skipAndReplan = useAppStore((state) => state.skipAndReplan);

  function replanAndLeave() {
    const sessionIds = missedSessions.map(({ id }) => id);
    skipAndReplan(sessionIds, formatter);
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
