import { useShallow } from 'zustand/react/shallow';

import { useAppStore } from '../../../hooks/useAppStore';
import { useFormatter } from '../../../hooks/useFormatter';
import { useSubject } from '../../../hooks/useSubject';
import { useTranslation } from '../../../hooks/useTranslation';
import { getLocalStart } from '../../../services/progress/logTimes';
import { findLinkedSession } from '../../../services/progress/sessionCompletion';
import { getSessionTitleParts } from '../../../services/sessions/sessionText';
import { findById } from '../../../utils/records';
import { TITLE_LINE_LIMIT } from '../../sessions/useSessionDetails';
import { Badge } from '../../ui/Badge';
import { CardSegment } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SubjectAvatar } from '../../ui/SubjectAvatar';

// `useSessionTopics` covers only the current season.
function listStoredTopics({ session, log }, { sessions, topics }) {
  const topicIds = (session ?? findLinkedSession(log, sessions))?.topicIds ?? [];
  return topicIds.flatMap((id) => findById(topics, id) ?? []);
}

/** A log or a ticked session. `entry` comes from `listStudyEntries`. */
export function HistoryRow({ entry, isFirst, isLast, onPress }) {
  const { t } = useTranslation();
  const { formatDetails, formatDuration, formatRelativeDate, formatTime } = useFormatter();
  const subject = useSubject(entry.subjectId);
  const topics = useAppStore(useShallow((state) => listStoredTopics(entry, state)));

  if (!subject) return null;

  const { date, minutes, log, session } = entry;
  const { startTime } = session ?? getLocalStart(log.startedAt);
  const details = t(log ? 'history.logDetails' : 'history.tickDetails', {
    duration: formatDuration(minutes),
    time: formatTime(startTime),
  });
  const tickLabel = session && t('history.ticked');
  const { heading, detail } = getSessionTitleParts(subject.name, topics, t);

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={heading}
        titleLineLimit={TITLE_LINE_LIMIT}
        subtitle={formatDetails([detail, details])}
        label={[detail, heading, formatRelativeDate(date), details, tickLabel]
          .filter(Boolean)
          .join(', ')}
        leading={<SubjectAvatar subject={subject} />}
        status={tickLabel && <Badge label={tickLabel} />}
        hasChevron
        onPress={() => onPress(entry)}
      />
    </CardSegment>
  );
}
