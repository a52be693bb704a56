import { useNavigation } from 'expo-router';
import { useEffect, useState } from 'react';

import { useAppStore } from '../../../hooks/useAppStore';
import { createPreview } from '../../../services/import/preview/createPreview';
import {
  assignSubject,
  copyRowEdits,
  selectInitialRows,
  setRowActions,
  summarizeSelection,
} from '../../../services/import/preview/rowSelection';

/**
 * Holds the `preview` of `timetable` and its `rows` as edited, starting with the edits in
 * `previousRows`. `setAction` calls `onEdit`.
 */
export function usePreviewRows({ timetable, previousRows, onEdit }) {
  const navigation = useNavigation();
  const subjects = useAppStore((state) => state.subjects);
  const exams = useAppStore((state) => state.exams);
  // It is state, so that imported rows do not turn into duplicates while the screen closes.
  const [preview, setPreview] = useState(() =>
    createPreview({ timetable, subjects, exams, now: new Date() }),
  );
  const [rows, setRows] = useState(() => copyRowEdits(previousRows, selectInitialRows(preview)));
  const [hasChanges, setHasChanges] = useState(previousRows.length > 0);
  const selection = summarizeSelection(rows, preview);

  // A screen above this one may have deleted saved exams, to stay within the limit.
  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const nextPreview = createPreview({ timetable, subjects, exams, now: new Date() });
        setPreview(nextPreview);
        setRows((editedRows) => copyRowEdits(editedRows, selectInitialRows(nextPreview)));
      }),
    [navigation, timetable, subjects, exams],
  );

  function setAction(rowIds, action) {
    setRows((current) => setRowActions(current, rowIds, action));
    setHasChanges(true);
    onEdit();
  }

  function setSubject(rowIds, name) {
    setRows(assignSubject(rows, { rowIds, name, savedSubjects: preview.savedSubjects }));
    setHasChanges(true);
  }

  return { preview, rows, selection, hasChanges, setAction, setSubject };
}
