import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../hooks/useFormatter';
import { useSubject } from '../../../hooks/useSubject';
import { getLocalStart } from '../../../services/progress/logTimes';
import { Badge } from '../../ui/Badge';
import { CardSegment } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SubjectAvatar } from '../../ui/SubjectAvatar';

/** A log or a ticked session. `entry` comes from `listStudyEntries`. */
export function HistoryRow({ entry, isFirst, isLast, onPress }) {
  const { t } = useTranslation();
  const { formatDuration, formatRelativeDate, formatTime } = useFormatter();
  const subject = useSubject(entry.subjectId);

  if (!subject) return null;

  const { date, minutes, log, session } = entry;
  const { startTime } = session ?? getLocalStart(log.startedAt);
  const details = t(log ? 'history.logDetails' : 'history.tickDetails', {
    duration: formatDuration(minutes),
    time: formatTime(startTime),
  });
  const tickLabel = session && t('history.ticked');

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={subject.name}
        subtitle={details}
        label={[subject.name, formatRelativeDate(date), details, tickLabel]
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
