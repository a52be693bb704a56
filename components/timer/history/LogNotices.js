import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useAnnouncement } from '../../../hooks/useScreenReader';
import { useTranslation } from '../../../hooks/useTranslation';
import { listOverlaps } from '../../../services/history/logConflicts';
import { getLocalStart } from '../../../services/progress/logTimes';
import { listLogSessions } from '../../../services/timer/sessionRun';
import { findById } from '../../../utils/records';
import { Notice } from '../../ui/Notice';

const MAX_NAMED_OVERLAP_COUNT = 3;

/** Names the sessions that the unsaved `log` counts toward, if any. */
export function LinkedSessionNotice({ log }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatter();
  const sessions = useAppStore((state) => state.sessions);
  const logs = useAppStore((state) => state.logs);
  const linkedSessions = listLogSessions(log, { sessions, logs });

  if (linkedSessions.length === 0) return null;
  const message = t('history.form.linkedSession', {
    count: linkedSessions.length,
    time: formatTime(linkedSessions[0].startTime),
  });
  return <Notice message={message} />;
}

/** Names the logs and ticked sessions that the unsaved `log` overlaps, if any. */
export function OverlapNotice({ log }) {
  const { t } = useTranslation();
  const { formatList, formatTimeRange } = useFormatter();
  const subjects = useAppStore((state) => state.subjects);
  const sessions = useAppStore((state) => state.sessions);
  const logs = useAppStore((state) => state.logs);

  const logTexts = listOverlaps(log, { sessions, logs })
    .slice(0, MAX_NAMED_OVERLAP_COUNT)
    .map(({ subjectId, startedAt, minutes }) =>
      t('history.form.overlappingLog', {
        name: findById(subjects, subjectId).name,
        times: formatTimeRange(getLocalStart(startedAt).startTime, minutes),
      }),
    );
  const message = logTexts.length > 0 && t('history.form.overlap', { logs: formatList(logTexts) });
  useAnnouncement(message);

  return message ? <Notice tone="warning" message={message} /> : null;
}
