import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useAppStore } from '../../hooks/useAppStore';
import { useSubject } from '../../hooks/useSubject';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { formatCountdown, formatElapsedTime } from '../../services/timer/timerDisplay';
import { isTimerRunning } from '../../services/timer/timerRecord';
import * as icons from '../../theme/icons';
import { CONTENT_COLUMN, MIN_TOUCH_TARGET, SPACING } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { useTimerReading } from './useTimerReading';

const ICONS_BY_STATE = { running: icons.timer, onBreak: icons.coffee, paused: icons.pause };
const CAPTION_KEYS_BY_STATE = { onBreak: 'timer.break.label', paused: 'timer.paused' };

function getTimerState(timer, phase) {
  if (!isTimerRunning(timer)) return 'paused';
  return phase.isBreak ? 'onBreak' : 'running';
}

function TimerBarContent({ timer, subject, onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { getSubjectColor, getSubjectTint } = useTheme();
  const { phase, studiedMs } = useTimerReading(timer);
  const timerState = getTimerState(timer, phase);
  const captionKey = CAPTION_KEYS_BY_STATE[timerState];

  return (
    <View style={[styles.bar, { backgroundColor: getSubjectTint(subject.colour) }]}>
      <Touchable
        label={t(`timer.bar.${timerState}`, { name: subject.name })}
        accessibilityHint={t('timer.bar.hint')}
        onPress={onPress}
        style={styles.control}
      >
        <Icon icon={ICONS_BY_STATE[timerState]} color={getSubjectColor(subject.colour)} size={18} />
        <AppText variant="noteStrong" numberOfLines={1} style={styles.name}>
          {subject.name}
        </AppText>
        {captionKey && <AppText variant="caption">{t(captionKey)}</AppText>}
        <AppText aria-hidden variant="bodyStrong" style={styles.clock}>
          {phase.isBreak ? formatCountdown(phase.remainingMs) : formatElapsedTime(studiedMs)}
        </AppText>
        <Icon icon={icons.chevronRight} color="textSecondary" size={18} />
      </Touchable>
    </View>
  );
}

/** Shows the running or paused timer on the other tabs. Renders nothing when there is none. */
export function TimerBar({ onPress }) {
  const timer = useAppStore((state) => state.timer);
  const subject = useSubject(timer?.subjectId);

  return subject ? <TimerBarContent timer={timer} subject={subject} onPress={onPress} /> : null;
}

const useStyles = createStylesHook((colors) => ({
  bar: { width: '100%', alignItems: 'center', borderBottomWidth: 1, borderColor: colors.border },
  control: {
    ...CONTENT_COLUMN,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
  },
  name: { flex: 1 },
  clock: { fontVariant: ['tabular-nums'] },
}));
