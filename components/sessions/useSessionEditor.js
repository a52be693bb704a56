import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { useSheet } from '../../hooks/useSheet';
import { MAX_SESSION_COUNT } from '../../services/limits';

/** Returns the sheet of a `SessionSheet`, and `addSession(date)`, which opens it on a new session. */
export function useSessionEditor() {
  const { t } = useTranslation();
  const createSessionDraft = useAppStore((state) => state.createSessionDraft);
  const showToast = useAppStore((state) => state.showToast);
  const sessionSheet = useSheet();
  const openSheet = sessionSheet.open;

  const addSession = useCallback(
    (date) => {
      const session = createSessionDraft(date);
      if (session) openSheet({ session, isNew: true });
      else showToast(t('plan.sessionLimit', { max: MAX_SESSION_COUNT }));
    },
    [createSessionDraft, openSheet, showToast, t],
  );

  return { sessionSheet, addSession };
}
