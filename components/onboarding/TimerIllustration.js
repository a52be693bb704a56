import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';

import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { SUBJECT_COLORS } from '../../theme/colors';
import { SPACING } from '../../theme/tokens';
import { SubjectDot } from '../subjects/SubjectDot';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { ProgressBar } from '../ui/ProgressBar';
import { IllustrationRow } from './IllustrationRow';

const [, GREEN] = SUBJECT_COLORS.map(({ light }) => light);

const SESSION = { startTime: '17:00', minutes: 45, elapsedText: '27:00', elapsedFraction: 0.6 };
const PROGRESS = { loggedMinutes: 540, plannedMinutes: 840 };

const RING_SIZE = 196;
const RING_WIDTH = 10;
const RING_CENTER = RING_SIZE / 2;
const RING_RADIUS = RING_CENTER - SPACING.lg;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const RING_PROPS = { cx: RING_CENTER, cy: RING_CENTER, r: RING_RADIUS, strokeWidth: RING_WIDTH };

function Ring() {
  const { colors, getSubjectColor } = useTheme();

  return (
    <View style={styles.ring}>
      <Svg width={RING_SIZE} height={RING_SIZE}>
        <Circle cx={RING_CENTER} cy={RING_CENTER} r={RING_CENTER} fill={colors.surface} />
        <Circle {...RING_PROPS} fill="none" stroke={colors.border} />
        <Circle
          {...RING_PROPS}
          fill="none"
          stroke={getSubjectColor(GREEN)}
          strokeLinecap="round"
          strokeDasharray={[RING_LENGTH * SESSION.elapsedFraction, RING_LENGTH]}
          transform={`rotate(-90 ${RING_CENTER} ${RING_CENTER})`}
        />
      </Svg>
      <AppText variant="clock" style={styles.clock}>
        {SESSION.elapsedText}
      </AppText>
    </View>
  );
}

export function TimerIllustration() {
  const { t } = useTranslation();
  const { formatDetails, formatDuration, formatTime } = useFormatter();
  const { getSubjectColor } = useTheme();
  const subject = t('onboarding.illustrations.biology');
  const examTitle = t('onboarding.illustrations.examTitle');

  return (
    <>
      <IllustrationRow
        leading={<IconTile icon={Bell} size={40} />}
        title={t('reminders.sessionTitle', { subject, time: formatTime(SESSION.startTime) })}
        subtitle={formatDetails([
          formatDuration(SESSION.minutes),
          t('common.examCountdown', { title: examTitle, count: 1 }),
        ])}
      />
      <Ring />
      <Card style={styles.progress}>
        <View style={styles.progressHeader}>
          <SubjectDot colour={GREEN} />
          <AppText variant="bodyStrong" style={styles.subject}>
            {subject}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {t('onboarding.illustrations.progress', {
              logged: formatDuration(PROGRESS.loggedMinutes),
              planned: formatDuration(PROGRESS.plannedMinutes),
            })}
          </AppText>
        </View>
        <ProgressBar
          fraction={PROGRESS.loggedMinutes / PROGRESS.plannedMinutes}
          color={getSubjectColor(GREEN)}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', marginVertical: SPACING.sm },
  clock: { position: 'absolute', fontSize: 56 },
  progress: { gap: 10 },
  progressHeader: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  subject: { flex: 1 },
});
