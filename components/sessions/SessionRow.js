import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { Badge } from '../ui/Badge';
import { Checkbox } from '../ui/Checkbox';
import { playSuccessHaptic } from '../ui/haptics';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SubjectAvatar } from '../ui/SubjectAvatar';
import { useSessionDetails } from './useSessionDetails';

// The unticked checkbox stands for 'planned'.
const BADGE_TONES = { done: 'success', skipped: 'warning', missed: 'danger' };

/** A session that opens its editor through `onEdit({ session })`, beside its done checkbox. */
export function SessionRow({ session, onEdit }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const details = useSessionDetails(session);
  const setSessionStatus = useAppStore((state) => state.setSessionStatus);
  if (!details) return null;

  const { subject, status, topicText, name, label } = details;
  const { startTime, minutes, locked, note } = session;
  const hasBadge = status in BADGE_TONES;
  const schedule = formatter.formatDetails([
    topicText && subject.name,
    topicText ? formatter.formatTime(startTime) : formatter.formatTimeRange(startTime, minutes),
    formatter.formatDuration(minutes),
  ]);

  function setIsDone(isDone) {
    if (isDone) playSuccessHaptic();
    setSessionStatus(session.id, isDone ? 'done' : 'planned');
  }

  return (
    <ListRow
      title={topicText ?? subject.name}
      subtitle={note ? `${schedule}\n${note}` : schedule}
      label={label}
      leading={<SubjectAvatar subject={subject} />}
      status={hasBadge && <Badge label={t(`plan.status.${status}`)} tone={BADGE_TONES[status]} />}
      trailing={locked && !hasBadge && <Icon icon={Lock} color="textSecondary" size={15} />}
      controls={
        <Checkbox
          label={t('plan.doneCheckbox', { session: name })}
          isChecked={status === 'done'}
          onChange={setIsDone}
        />
      }
      onPress={() => onEdit({ session })}
    />
  );
}
