import { useAppStore } from '../../hooks/useAppStore';
import { useLimitReporter } from '../../hooks/useLimitReporter';
import { useSheet } from '../../hooks/useSheet';
import { useTranslation } from '../../hooks/useTranslation';
import { MAX_SESSION_COUNT } from '../../services/limits';

/**
 * Returns the sheet of a `SessionSheet`, and `addSession(date, range)`, which opens it on a new
 * session. `range` is optional.
 */
export function useSessionEditor() {
  const { t } = useTranslation();
  const draftSession = useAppStore((state) => state.draftSession);
  const reportLimit = useLimitReporter();
  const sessionSheet = useSheet();
  // Unlike `sessionSheet`, it keeps its identity, and so does `addSession`.
  const openSheet = sessionSheet.open;

  function addSession(date, range) {
    const session = draftSession({ date, range });
    if (session) openSheet({ session, isNew: true });
    else reportLimit(t('plan.sessionLimit', { max: MAX_SESSION_COUNT }));
  }

  return { sessionSheet, addSession };
}
