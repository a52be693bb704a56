import { usePlanInput } from '../../hooks/usePlanInput';
import { useTranslation } from '../../hooks/useTranslation';
import { partitionSessions } from '../../services/planner/retainedSessions';
import * as icons from '../../theme/icons';
import { Notice } from '../ui/Notice';

/** Shows and toggles the lock of `session`. It is absent when regeneration retains it either way. */
export function LockNotice({ session, onChange }) {
  const { t } = useTranslation();
  const input = usePlanInput();
  const { replacedSessions } = partitionSessions({
    ...input,
    sessions: [{ ...session, locked: false }],
  });
  if (replacedSessions.length === 0) return null;

  return (
    <Notice
      tone={session.locked ? 'accent' : 'neutral'}
      icon={session.locked ? icons.lock : icons.lockOpen}
      message={t(session.locked ? 'sessionEditor.lockedMessage' : 'sessionEditor.unlockedMessage')}
      actionLabel={t(session.locked ? 'sessionEditor.unlock' : 'sessionEditor.lock')}
      onPress={() => onChange(!session.locked)}
    />
  );
}
