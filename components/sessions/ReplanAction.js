import { useAppStore } from '../../hooks/useAppStore';
import { useTranslation } from '../../hooks/useTranslation';
import * as icons from '../../theme/icons';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';

// The hint is in a fixed footer, where larger text would leave the list little height.
const MAX_HINT_FONT_SCALE = 1.3;

/** Skips any `missedSessions` and regenerates. `onReplan` receives the summary sheet's report. */
export function ReplanAction({ missedSessions, onReplan }) {
  const { t } = useTranslation();
  const skipAndReplan = useAppStore((state) => state.skipAndReplan);

  function replanAndReport() {
    const report = skipAndReplan(missedSessions.map(({ id }) => id));
    if (report) onReplan(report);
  }

  return (
    <>
      <AppText
        variant="caption"
        color="textSecondary"
        isCentered
        maxFontSizeMultiplier={MAX_HINT_FONT_SCALE}
      >
        {t('missed.replanHint')}
      </AppText>
      <Button
        icon={icons.refreshCw}
        label={t(missedSessions.length > 0 ? 'missed.replan' : 'missed.replanOnly')}
        onPress={replanAndReport}
      />
    </>
  );
}
