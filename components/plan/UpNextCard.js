import { router } from 'expo-router';

import { createStylesHook } from '../../hooks/createStylesHook';
import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { useSessionTopics } from '../../hooks/useSessionTopics';
import { useSubject } from '../../hooks/useSubject';
import { useTranslation } from '../../hooks/useTranslation';
import { isExamUpcoming } from '../../services/exams/examSchedule';
import { describeShortExamCountdown } from '../../services/exams/examText';
import { findTimedSession } from '../../services/progress/sessionCompletion';
import { findNextSession, findTargetExam } from '../../services/sessions/sessionQueries';
import { getSessionStart } from '../../services/sessions/sessionStatus';
import { getSessionTitleParts } from '../../services/sessions/sessionText';
import { describeTopicReason } from '../../services/topics/topicText';
import * as icons from '../../theme/icons';
import { SPACING } from '../../theme/tokens';
import { toWallClock } from '../../utils/times';
import { TITLE_LINE_LIMIT } from '../sessions/useSessionDetails';
import { LatestNote } from '../topics/LatestNote';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { playImpactHaptic } from '../ui/haptics';
import { SubjectDot } from '../ui/SubjectDot';
import { CardOverline } from './CardOverline';
import { useTodayExam } from './useTodayExam';

function isSessionAfterExam(session, exam) {
  return !isExamUpcoming(exam, getSessionStart(session));
}

function describeTarget(session, subject, { exams, today, t }) {
  const exam = findTargetExam(session, exams);
  if (!exam || exam.date < today) return t('plan.upNext.extraStudy');
  return describeShortExamCountdown(exam, today, t, subject);
}

/**
 * The planned session being timed, else the next one, with what to study and why. On an exam day a
 * session that follows the exam is not shown until the exam has ended.
 */
export function UpNextCard() {
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatDetails, formatDuration, formatRelativeDate, formatTime } = useFormatter();
  const wallClock = toWallClock(useNow());
  const sessions = useAppStore((state) => state.sessions);
  const exams = useAppStore((state) => state.exams);
  const timer = useAppStore((state) => state.timer);
  const startTimer = useAppStore((state) => state.startTimer);
  const todayExam = useTodayExam();
  const timedSession = findTimedSession(timer, sessions);
  const session = timedSession ?? findNextSession(sessions, wallClock);
  const subject = useSubject(session?.subjectId);
  const sessionTopics = useSessionTopics(session);
  if (!subject) return null;
  if (!timedSession && todayExam && isSessionAfterExam(session, todayExam)) return null;

  const today = wallClock.date;
  const { heading, detail } = getSessionTitleParts(subject.name, sessionTopics.topics, t);
  const overline = formatDetails([
    t(timedSession ? 'plan.upNext.inProgress' : 'plan.upNext.title'),
    detail,
    session.date !== today && formatRelativeDate(session.date),
    formatTime(session.startTime),
  ]);
  const reason = formatDetails([
    describeTopicReason(sessionTopics, { today, t }),
    describeTarget(session, subject, { exams, today, t }),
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
      <CardOverline
        leading={<SubjectDot colour={subject.colour} />}
        text={overline}
        detail={formatDuration(session.minutes)}
      />
      <AppText role="heading" variant="title" numberOfLines={TITLE_LINE_LIMIT} style={styles.title}>
        {heading}
      </AppText>
      <AppText variant="caption" color="textSecondary">
        {reason}
      </AppText>
      {session.note && <AppText style={styles.section}>{session.note}</AppText>}
      <LatestNote note={sessionTopics.latestNote} style={styles.section} />
      <Button
        icon={timer ? icons.timer : icons.play}
        label={t(timer ? 'plan.upNext.openTimer' : 'plan.upNext.start')}
        onPress={openTimer}
        style={styles.section}
      />
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { borderColor: colors.accent },
  title: { marginTop: SPACING.xs },
  section: { marginTop: SPACING.md },
}));
