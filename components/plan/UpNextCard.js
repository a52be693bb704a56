import { router } from 'expo-router';
import Play from 'lucide-react-native/icons/play';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { useSubject } from '../../hooks/useSubject';
import { describeExamCountdown } from '../../services/exams/examText';
import {
  findNextSession,
  findTargetExam,
  getSessionPosition,
} from '../../services/sessions/sessionQueries';
import { getSessionTitle } from '../../services/sessions/sessionText';
import { findLinkedSession } from '../../services/timer/sessionCompletion';
import { SPACING } from '../../theme/tokens';
import { toWallClock } from '../../utils/times';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { playImpactHaptic } from '../ui/haptics';
import { SubjectDot } from '../ui/SubjectDot';

/** The session being timed, else the next one, with the exam that it prepares for. */
export function UpNextCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDetails, formatDuration, formatRelativeDate, formatTime } = useFormatter();
  const wallClock = toWallClock(useNow());
  const sessions = useAppStore((state) => state.sessions);
  const exams = useAppStore((state) => state.exams);
  const timer = useAppStore((state) => state.timer);
  const startTimer = useAppStore((state) => state.startTimer);
  const timedSession = timer && findLinkedSession(timer, sessions);
  const session = timedSession ?? findNextSession(sessions, wallClock);
  const subject = useSubject(session?.subjectId);
  if (!subject) return null;

  const targetExam = findTargetExam(session, exams);
  const overline = formatDetails([
    t(timedSession ? 'plan.upNext.inProgress' : 'plan.upNext.title'),
    session.date !== wallClock.date && formatRelativeDate(session.date),
    formatTime(session.startTime),
  ]);
  const reason = formatDetails([
    targetExam?.date >= wallClock.date
      ? describeExamCountdown(targetExam, wallClock.date, t)
      : t('plan.upNext.extraStudy'),
    t('plan.upNext.position', getSessionPosition(session, sessions)),
  ]);

  function openTimer() {
    if (!timer) {
      playImpactHaptic();
      startTimer({ subjectId: subject.id, sessionId: session.id });
    }
    router.navigate('/timer');
  }

  return (
    <Card style={styles.card}>
      <View style={styles.overlineRow}>
        <SubjectDot colour={subject.colour} />
        <AppText variant="overline" color="textSecondary" style={styles.overline}>
          {overline}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatDuration(session.minutes)}
        </AppText>
      </View>
      <AppText role="heading" variant="title">
        {getSessionTitle({ ...session, subject })}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {reason}
      </AppText>
      <Button
        icon={timer ? Timer : Play}
        label={t(timer ? 'plan.upNext.openTimer' : 'plan.upNext.start')}
        onPress={openTimer}
        style={styles.button}
      />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { borderColor: colors.accent },
  overlineRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    marginBottom: SPACING.xs,
  },
  overline: { flex: 1 },
  button: { marginTop: SPACING.md },
}));
