import { useTranslation } from 'react-i18next';

import { useFormatter } from '../../../hooks/useFormatter';
import { useSubject } from '../../../hooks/useSubject';
import { getLocalStart } from '../../../services/timer/logHistory';
import { CardSegment } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SubjectAvatar } from '../../ui/SubjectAvatar';

export function LogRow({ log, isFirst, isLast, onPress }) {
  const { t } = useTranslation();
  const { formatDuration, formatRelativeDate, formatTime } = useFormatter();
  const subject = useSubject(log.subjectId);

  if (!subject) return null;

  const { date, startTime } = getLocalStart(log.startedAt);
  const details = t('history.logDetails', {
    duration: formatDuration(log.minutes),
    time: formatTime(startTime),
  });

  return (
    <CardSegment isFirst={isFirst} isLast={isLast}>
      <ListRow
        title={subject.name}
        subtitle={details}
        label={[subject.name, formatRelativeDate(date), details].join(', ')}
        leading={<SubjectAvatar subject={subject} />}
        hasChevron
        onPress={() => onPress(log)}
      />
    </CardSegment>
  );
}
