import { useState } from 'react';

import { useAppStore } from '../../../hooks/useAppStore';
import { createPreview } from '../../../services/import/preview/createPreview';
import {
  assignSubject,
  selectInitialRows,
  setRowActions,
  summarizeSelection,
} from '../../../services/import/preview/rowSelection';

/** Holds the `preview` of `timetable` and its `rows` as edited. `setAction` calls `onEdit`. */
export function usePreviewRows(timetable, onEdit) {
  const subjects = useAppStore((state) => state.subjects);
  const exams = useAppStore((state) => state.exams);
  // Computed once, so that imported rows do not turn into duplicates while the screen closes.
  const [preview] = useState(() => createPreview({ timetable, subjects, exams, now: new Date() }));
  const [initialRows] = useState(() => selectInitialRows(preview));
  const [rows, setRows] = useState(initialRows);
  const selection = summarizeSelection(rows, preview);

  function setAction(rowIds, action) {
    setRows((current) => setRowActions(current, rowIds, action));
    onEdit();
  }

  function setSubject(rowIds, name) {
    setRows(assignSubject(rows, { rowIds, name, savedSubjects: preview.savedSubjects }));
  }

  return { preview, rows, selection, hasChanges: rows !== initialRows, setAction, setSubject };
}
