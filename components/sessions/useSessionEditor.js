import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { useSheet } from '../../hooks/useSheet';
import { MAX_SESSION_COUNT } from '../../services/limits';

/** Returns the sheet of a `SessionSheet`, and `addSession(date)`, which opens it on a new session. */
export function useSessionEditor() {
  const { t } = useTranslation();
  const createSessionDraft = useAppStore((state) => state.createSessionDraft);
  const showErrorToast = useAppStore((state) => state.showErrorToast);
  const sessionSheet = useSheet();

  function addSession(date) {
    const session = createSessionDraft(date);
    if (session) sessionSheet.open({ session, isNew: true });
    else showErrorToast(t('plan.sessionLimit', { max: MAX_SESSION_COUNT }));
  }

  return { sessionSheet, addSession };
}
