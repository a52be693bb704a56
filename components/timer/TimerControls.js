import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useAppStore } from '../../hooks/useAppStore';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import * as icons from '../../theme/icons';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { playImpactHaptic } from '../ui/haptics';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const BUTTON_SIZE = 72;
const COMPACT_BUTTON_SIZE = 56;

const PRIMARY_CONTROLS = {
  pause: {
    icon: icons.pause,
    labelKey: 'timer.pause',
    announcementKey: 'timer.announcement.paused',
    selectAction: (state) => state.pauseTimer,
  },
  resume: {
    icon: icons.play,
    labelKey: 'timer.resume',
    announcementKey: 'timer.announcement.resumed',
    selectAction: (state) => state.resumeTimer,
  },
  skipBreak: {
    icon: icons.skipForward,
    labelKey: 'timer.skipBreak',
    announcementKey: 'timer.announcement.breakSkipped',
    selectAction: (state) => state.skipBreak,
  },
};

function RoundButton({ label, icon, isPrimary = false, onPress }) {
  const styles = useStyles();
  const size = useIsCompactLayout() ? COMPACT_BUTTON_SIZE : BUTTON_SIZE;

  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <View
        style={[styles.circle, isPrimary && styles.primaryCircle, { width: size, height: size }]}
      >
        <Icon icon={icon} color={isPrimary ? 'onAccent' : 'text'} size={28} />
      </View>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </Touchable>
  );
}

function getPrimaryControl({ isRunning, isBreak }) {
  if (!isRunning) return PRIMARY_CONTROLS.resume;
  return isBreak ? PRIMARY_CONTROLS.skipBreak : PRIMARY_CONTROLS.pause;
}

export function TimerControls({ isRunning, isBreak, onStop }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { screenReader } = useServices();
  const { icon, labelKey, announcementKey, selectAction } = getPrimaryControl({
    isRunning,
    isBreak,
  });
  const runAction = useAppStore(selectAction);

  function handlePrimaryPress() {
    runAction();
    playImpactHaptic();
    screenReader.announce(t(announcementKey));
  }

  return (
    <View style={styles.row}>
      <RoundButton isPrimary label={t(labelKey)} icon={icon} onPress={handlePrimaryPress} />
      <RoundButton label={t('timer.stop')} icon={icons.square} onPress={onStop} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.xxl },
  button: { alignItems: 'center', gap: 6 },
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  primaryCircle: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
