import { useAppStore } from '../../hooks/useAppStore';
import { useTranslation } from '../../hooks/useTranslation';
import * as icons from '../../theme/icons';
import { Badge } from '../ui/Badge';
import { Checkbox } from '../ui/Checkbox';
import { playSuccessHaptic } from '../ui/haptics';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SubjectAvatar } from '../ui/SubjectAvatar';
import { TITLE_LINE_LIMIT, useSessionDetails } from './useSessionDetails';

// The unticked checkbox stands for 'planned'.
const BADGE_TONES = { done: 'success', skipped: 'warning', missed: 'danger' };

/** A session that opens its editor through `onEdit({ session })`, beside its done checkbox. */
export function SessionRow({ session, onEdit }) {
  const { t } = useTranslation();
  const details = useSessionDetails(session);
  const setSessionDone = useAppStore((state) => state.setSessionDone);
  if (!details) return null;

  const { subject, status, name, title, subtitle, label } = details;

  function setIsDone(isDone) {
    if (isDone) playSuccessHaptic();
    setSessionDone(session.id, isDone);
  }

  return (
    <ListRow
      title={title}
      titleLineLimit={TITLE_LINE_LIMIT}
      subtitle={session.note ? `${subtitle}\n${session.note}` : subtitle}
      label={label}
      leading={<SubjectAvatar subject={subject} />}
      status={
        status !== 'planned' && (
          <Badge label={t(`plan.status.${status}`)} tone={BADGE_TONES[status]} />
        )
      }
      trailing={
        status === 'planned' &&
        session.locked && <Icon icon={icons.lock} color="textSecondary" size={15} />
      }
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
