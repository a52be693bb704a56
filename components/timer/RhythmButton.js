import { createStylesHook } from '../../hooks/createStylesHook';
import { useAppStore } from '../../hooks/useAppStore';
import { useSheet } from '../../hooks/useSheet';
import { useTranslation } from '../../hooks/useTranslation';
import { getRhythm, getRhythmLabel } from '../../services/timer/rhythms';
import * as icons from '../../theme/icons';
import { RADIUS, SPACING, getHitSlop } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { RhythmSheet } from './RhythmSheet';

const MIN_HEIGHT = 40;

// The button shares a row with the tab's title.
const MAX_FONT_SCALE = 1.4;

/** Shows the chosen rhythm and opens the choice. */
export function RhythmButton({ style }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const rhythm = useAppStore((state) => getRhythm(state.appSettings));
  const sheet = useSheet();
  const rhythmLabel = getRhythmLabel(rhythm, t);

  return (
    <>
      <Touchable
        label={t('timer.rhythm.button', { rhythm: rhythmLabel })}
        hitSlop={getHitSlop(MIN_HEIGHT)}
        onPress={sheet.open}
        style={[styles.button, style]}
      >
        <Icon icon={icons.coffee} color="accent" size={18} />
        <AppText variant="captionStrong" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {rhythmLabel}
        </AppText>
      </Touchable>
      <RhythmSheet sheet={sheet} />
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  button: {
    minHeight: MIN_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.card,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
