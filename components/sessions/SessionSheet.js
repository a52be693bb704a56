import { useState } from 'react';

import { useAppStore } from '../../hooks/useAppStore';
import { useFormatter } from '../../hooks/useFormatter';
import { usePlanInput } from '../../hooks/usePlanInput';
import { useTranslation } from '../../hooks/useTranslation';
import { describeSessionConflicts } from '../../services/sessions/describeSessionConflicts';
import { findSessionConflicts } from '../../services/sessions/findSessionConflicts';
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
import { FooterNotice } from './FooterNotice';
import { SessionFields } from './SessionFields';

function SessionSheetContent({ sheet }) {
  const { session, isNew } = sheet.payload;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const saveSession = useAppStore((state) => state.saveSession);
  const deleteSession = useAppStore((state) => state.deleteSession);
  const input = usePlanInput();
  const wallClock = toWallClock(input.now);
  const [edits, setEdits] = useState({});
  const draft = applySessionEdits(session, edits, wallClock);
  const hasChanges = !isJsonEqual(draft, session);
  const conflicts = findSessionConflicts(draft, input, wallClock);
  const conflictText = describeSessionConflicts(conflicts, {
    date: draft.date,
    subjects: input.subjects,
    t,
    formatter,
  }).join('\n');
  const isPastMidnight = doesSessionPassMidnight(draft);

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
      hasTrailingInput
      isFullHeight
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
        <>
          {isPastMidnight ? (
            <FooterNotice tone="danger" message={t('sessionEditor.pastMidnight')} />
          ) : (
            <FooterNotice tone="warning" message={conflictText} />
          )}
          <Button
            label={t(conflictText ? 'sessionEditor.saveAnyway' : 'sessionEditor.save')}
            disabled={isPastMidnight}
            onPress={() => sheet.close(commitDraft)}
          />
        </>
      }
    >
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
