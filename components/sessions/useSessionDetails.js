import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { useSessionTopics } from '../../hooks/useSessionTopics';
import { useSubject } from '../../hooks/useSubject';
import { useTranslation } from '../../hooks/useTranslation';
import { getSessionStatus } from '../../services/sessions/sessionStatus';
import { describeSession, getSessionTitleParts } from '../../services/sessions/sessionText';
import { toWallClock } from '../../utils/times';

/** Two topics can have 240 characters. The editor's picker and the timer show them in full. */
export const TITLE_LINE_LIMIT = 3;

/**
 * Returns what a row or a block shows of `session`, or null once its subject has been deleted.
 * `name` tells it apart from other sessions, and `label` is all of it for a screen reader.
 */
export function useSessionDetails(session) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const wallClock = toWallClock(useNow());
  const subject = useSubject(session.subjectId);
  const { topics } = useSessionTopics(session);
  const status = useAppStore((state) =>
    getSessionStatus(session, wallClock, state.timer?.sessionId),
  );
  if (!subject) return null;

  const name = describeSession(session, subject, formatter);
  const { heading, detail } = getSessionTitleParts(subject.name, topics, t);
  const { startTime, minutes } = session;
  const duration = formatter.formatDuration(minutes);
  const subtitleParts = detail
    ? [detail, formatter.formatTime(startTime), duration]
    : [formatter.formatTimeRange(startTime, minutes), duration];
  const labelParts = [
    name,
    duration,
    t(`plan.status.${status}`),
    session.locked && t('plan.locked'),
    topics.length > 0 && heading,
    session.note,
  ];

  return {
    subject,
    status,
    name,
    title: heading,
    subtitle: formatter.formatDetails(subtitleParts),
    label: labelParts.filter(Boolean).join(', '),
  };
}
