import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { useNow } from '../../hooks/useNow';
import { useAnnouncement } from '../../hooks/useScreenReader';
import {
  applySessionEdits,
  doesSessionPassMidnight,
  mergeSessionEdits,
} from '../../services/sessions/sessionEditing';
import { isJsonEqual } from '../../utils/isJsonEqual';
import { toWallClock } from '../../utils/times';
import { Button } from '../ui/Button';
import { createSheetComponent } from '../ui/createSheetComponent';
import { DeleteButton } from '../ui/DeleteButton';
import { FormSheet } from '../ui/form/FormSheet';
import { Notice } from '../ui/Notice';
import { SessionFields } from './SessionFields';
import { useConflictMessages } from './useConflictMessages';

function SessionSheetContent({ sheet }) {
  const { session, isNew } = sheet.payload;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const saveSession = useAppStore((state) => state.saveSession);
  const deleteSession = useAppStore((state) => state.deleteSession);
  const wallClock = toWallClock(useNow());
  const [edits, setEdits] = useState({});
  const draft = applySessionEdits(session, edits, wallClock);
  const hasChanges = !isJsonEqual(draft, session);
  const conflictText = useConflictMessages(draft).join('\n');
  useAnnouncement(conflictText);

  // Both run once the sheet has closed, so that the focus returns before the list recycles the row.
  function commitDraft() {
    if (isNew || hasChanges) saveSession(draft, formatter);
  }

  function commitDeletion() {
    deleteSession(session.id);
  }

  return (
    <FormSheet
      sheet={sheet}
      hasChanges={hasChanges}
      title={t(isNew ? 'sessionEditor.addTitle' : 'sessionEditor.editTitle')}
      headerAction={
        !isNew && (
          <DeleteButton
            label={t('sessionEditor.delete')}
            onPress={() => sheet.close(commitDeletion)}
          />
        )
      }
      footer={
        <Button
          label={t(conflictText ? 'sessionEditor.saveAnyway' : 'sessionEditor.save')}
          disabled={doesSessionPassMidnight(draft)}
          onPress={() => sheet.close(commitDraft)}
        />
      }
    >
      {/* The sheet grows upward, so a notice here leaves the controls under the finger. */}
      {conflictText !== '' && <Notice tone="warning" message={conflictText} />}
      <SessionFields
        session={draft}
        noteText={edits.note ?? session.note ?? ''}

        onChange={(changes) => setEdits(mergeSessionEdits(edits, changes))}
      />
    </FormSheet>
  );
}

/** The session editor. Open `sheet` with `{ session, isNew }`. */
export const SessionSheet = createSheetComponent(SessionSheetContent);
