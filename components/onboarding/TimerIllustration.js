import { StyleSheet } from 'react-native';

import { useFormatter } from '../../hooks/useFormatter';
import { useTheme } from '../../hooks/useTheme';
import { useTranslation } from '../../hooks/useTranslation';
import { SUBJECT_COLORS } from '../../theme/colors';
import * as icons from '../../theme/icons';
import { RADIUS, SPACING } from '../../theme/tokens';
import { SubjectProgressRow } from '../progress/SubjectProgressRow';
import { TimerRing } from '../timer/TimerRing';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { IllustrationRow } from './IllustrationRow';

const [, GREEN] = SUBJECT_COLORS.map(({ light }) => light);

const RING_SIZE = 176;
const SESSION = { startTime: '17:00', minutes: 45, elapsedText: '22:00', elapsedFraction: 0.49 };
const MINUTES_UNTIL_BREAK = 3;
const PROGRESS = { plannedMinutes: 840, studiedMinutes: 540, loggedMinutes: 540 };

export function TimerIllustration() {
  const { t } = useTranslation();
  const { formatDetails, formatDuration, formatTime } = useFormatter();
  const { getSubjectColor } = useTheme();
  const name = t('onboarding.illustrations.biology');

  return (
    <>
      <IllustrationRow
        leading={<IconTile icon={icons.bell} size={40} />}
        title={t('reminders.sessionTitle', { subject: name, time: formatTime(SESSION.startTime) })}
        subtitle={formatDetails([
          formatDuration(SESSION.minutes),
          t('common.examCountdown', { title: t('onboarding.illustrations.examTitle'), count: 1 }),
        ])}
      />
      <Card style={styles.dial}>
        <TimerRing
          size={RING_SIZE}
          fraction={SESSION.elapsedFraction}
          markFraction={null}
          color={getSubjectColor(GREEN)}
        >
          <AppText variant="clock" style={styles.clock}>
            {SESSION.elapsedText}
          </AppText>
          <AppText variant="caption" color="textSecondary" isCentered style={styles.caption}>
            {t('timer.break.startsIn', { duration: formatDuration(MINUTES_UNTIL_BREAK) })}
          </AppText>
        </TimerRing>
      </Card>
      <SubjectProgressRow
        progress={{ ...PROGRESS, subject: { name, colour: GREEN } }}
        isFirst
        isLast
      />
    </>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', marginVertical: SPACING.sm, padding: 10, borderRadius: RADIUS.pill },
  clock: { fontSize: 56, lineHeight: 58 },
  caption: { maxWidth: 100 },
});
