import { useDeferredValue, useState } from 'react';

import { useSheet } from '../../hooks/useSheet';
import { DiscardSheet } from '../ui/DiscardSheet';
import { FileActions } from './FileActions';
import { ImportFrame } from './ImportFrame';
import { PreviewFooter } from './PreviewFooter';
import { PreviewList } from './PreviewList';
import { PreviewSummary } from './PreviewSummary';
import { PreviewToolbar } from './PreviewToolbar';
import { SubjectSheet } from './SubjectSheet';
import { useFinishImport } from './useFinishImport';
import { usePreviewRows } from './usePreviewRows';

/** `timetable` is the result of `parseExamFile`, plus `fileName` and the chosen `dateOrder`. */
export function ImportPreview({ timetable, onResetDateOrder, onEdit, onOpenPendingFile }) {
  const { preview, rows, selection, hasChanges, setAction, setSubject } = usePreviewRows(
    timetable.exams,
    onEdit,
  );
  const { discardSheet, finishImport } = useFinishImport({ hasChanges, onOpenPendingFile });
  const subjectSheet = useSheet();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query.trim());

  function resetDateOrder() {
    if (hasChanges) discardSheet.open({ onDiscard: onResetDateOrder });
    else onResetDateOrder();
  }

  const selectionFooter = (
    <PreviewFooter
      selection={selection}
      rowCount={rows.length}
      onChooseSubject={subjectSheet.open}
      onImport={() => finishImport(selection.selectedRows)}
    />
  );

  return (
    <ImportFrame
      isScrollable={false}
      hasFooterBar
      footer={rows.length > 0 ? selectionFooter : <FileActions />}
    >
      <PreviewToolbar
        hasSearch={preview.isBulkFile && rows.length > 0}
        query={query}
        onQueryChange={setQuery}
        onOpenPendingFile={onOpenPendingFile}
      />
      <PreviewList
        preview={preview}
        rows={rows}
        subjects={selection.subjects}
        query={deferredQuery}
        summary={
          <PreviewSummary
            timetable={timetable}
            preview={preview}
            newSubjectCount={selection.newSubjectCount}
            onResetDateOrder={resetDateOrder}
          />
        }
        onSetAction={setAction}
        onChooseSubject={subjectSheet.open}
      />
      {subjectSheet.isMounted && (
        <SubjectSheet
          sheet={subjectSheet}
          rows={rows}
          subjects={selection.subjects}
          onAssign={setSubject}
        />
      )}
      <DiscardSheet sheet={discardSheet} />
    </ImportFrame>
  );
}
