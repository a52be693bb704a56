import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useAppStore } from '../../hooks/useAppStore';
import { useSubject } from '../../hooks/useSubject';
import { useTheme } from '../../hooks/useTheme';
import { formatElapsedTime } from '../../services/timer/timerDisplay';
import { isTimerRunning } from '../../services/timer/timerRecord';
import { MAX_CONTENT_WIDTH, MIN_TOUCH_TARGET, SPACING } from '../../theme/tokens';
import { MS_PER_MINUTE } from '../../utils/times';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { useElapsedMs } from './useElapsedMs';
import { useTimedSession } from './useTimedSession';

function BarClock({ timer }) {
  const styles = useStyles();
  const { earlierMinutes } = useTimedSession(timer);
  const studiedMs = earlierMinutes * MS_PER_MINUTE + useElapsedMs(timer);

  return (
    <AppText aria-hidden variant="bodyStrong" style={styles.clock}>
      {formatElapsedTime(studiedMs)}
    </AppText>
  );
}

/** Shows the running or paused timer on the other tabs. Renders nothing when there is none. */
export function TimerBar({ onPress }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { getSubjectColor, getSubjectTint } = useTheme();
  const timer = useAppStore((state) => state.timer);
  const subject = useSubject(timer?.subjectId);

  if (!timer || !subject) return null;
  const isRunning = isTimerRunning(timer);

  return (
    <View style={[styles.bar, { backgroundColor: getSubjectTint(subject.colour) }]}>
      <Touchable
        label={t(isRunning ? 'timer.bar.running' : 'timer.bar.paused', { name: subject.name })}
        accessibilityHint={t('timer.bar.hint')}
        onPress={onPress}
        style={styles.control}
      >
        <Icon icon={isRunning ? Timer : Pause} color={getSubjectColor(subject.colour)} size={18} />
        <AppText variant="noteStrong" numberOfLines={1} style={styles.name}>
          {subject.name}
        </AppText>
        {!isRunning && <AppText variant="caption">{t('timer.paused')}</AppText>}
        <BarClock timer={timer} />
        <Icon icon={ChevronRight} color="textSecondary" size={18} />
      </Touchable>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  bar: { width: '100%', alignItems: 'center', borderBottomWidth: 1, borderColor: colors.border },
  control: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.gutter,
  },
  name: { flex: 1 },
  clock: { fontVariant: ['tabular-nums'] },
}));
