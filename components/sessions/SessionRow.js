import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { useSubject } from '../../hooks/useSubject';
import { getSessionStatus } from '../../services/sessions/sessionStatus';
import { describeSession, getSessionTitle } from '../../services/sessions/sessionText';
import { SPACING } from '../../theme/tokens';
import { toWallClock } from '../../utils/times';
import { Badge } from '../ui/Badge';
import { Checkbox } from '../ui/Checkbox';
import { playSuccessHaptic } from '../ui/haptics';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';
import { SubjectAvatar } from '../ui/SubjectAvatar';

const STATUS_TONES = { planned: 'neutral', done: 'success', skipped: 'warning', missed: 'danger' };

/** A session that opens its editor through `onEdit({ session })`, beside its done checkbox. */
export function SessionRow({ session, onEdit }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const wallClock = toWallClock(useNow());
  const subject = useSubject(session.subjectId);
  const status = useAppStore((state) =>
    getSessionStatus(session, wallClock, state.timer?.sessionId),
  );
  const setSessionStatus = useAppStore((state) => state.setSessionStatus);
  if (!subject) return null;

  const name = describeSession(session, subject, formatter);
  const timeRange = formatter.formatTimeRange(session.startTime, session.minutes);
  const duration = formatter.formatDuration(session.minutes);
  const statusLabel = t(`plan.status.${status}`);
  const labelParts = [name, duration, statusLabel];
  if (session.locked) labelParts.push(t('plan.locked'));

  function setIsDone(isDone) {
    if (isDone) playSuccessHaptic();
    setSessionStatus(session.id, isDone ? 'done' : 'planned');
  }

  return (
    <ListRow
      title={getSessionTitle({ ...session, subject })}
      subtitle={formatter.formatDetails([timeRange, duration])}
      label={labelParts.join(', ')}
      leading={<SubjectAvatar subject={subject} />}
      status={
        <View style={styles.status}>
          {session.locked && <Icon icon={Lock} color="textSecondary" size={15} />}
          <Badge label={statusLabel} tone={STATUS_TONES[status]} />
        </View>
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

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
});
