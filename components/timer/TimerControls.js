import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import Square from 'lucide-react-native/icons/square';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useAppStore } from '../../hooks/useAppStore';
import { useServices } from '../../hooks/useServices';
import { RADIUS, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { playImpactHaptic } from '../ui/haptics';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const BUTTON_SIZE = 72;

function RoundButton({ label, icon, isPrimary = false, onPress }) {
  const styles = useStyles();

  return (
    <Touchable label={label} onPress={onPress} style={styles.button}>
      <View style={[styles.circle, isPrimary && styles.primaryCircle]}>
        <Icon icon={icon} color={isPrimary ? 'onAccent' : 'text'} size={28} />
      </View>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
    </Touchable>
  );
}

export function TimerControls({ isRunning, onStop }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { screenReader } = useServices();
  const pauseTimer = useAppStore((state) => state.pauseTimer);
  const resumeTimer = useAppStore((state) => state.resumeTimer);

  function togglePause() {
    if (isRunning) pauseTimer();
    else resumeTimer();
    playImpactHaptic();
    screenReader.announce(
      t(isRunning ? 'timer.announcement.paused' : 'timer.announcement.resumed'),
    );
  }

  return (
    <View style={styles.row}>
      <RoundButton
        isPrimary
        label={t(isRunning ? 'timer.pause' : 'timer.resume')}
        icon={isRunning ? Pause : Play}
        onPress={togglePause}
      />
      <RoundButton label={t('timer.stop')} icon={Square} onPress={onStop} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { flexDirection: 'row', gap: SPACING.xxl },
  button: { alignItems: 'center', gap: 6 },
  circle: {
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  primaryCircle: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
