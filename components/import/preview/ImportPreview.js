import { useDeferredValue, useState } from 'react';

import { useSheet } from '../../../hooks/useSheet';
import { DiscardSheet } from '../../ui/form/DiscardSheet';
import { FileActions } from '../FileActions';
import { ImportFrame } from '../ImportFrame';
import { PendingFileNotice } from './PendingFileNotice';
import { PreviewFilter } from './PreviewFilter';
import { PreviewFooter } from './PreviewFooter';
import { PreviewList } from './PreviewList';
import { PreviewSummary } from './PreviewSummary';
import { SubjectSheet } from './SubjectSheet';
import { useFinishImport } from './useFinishImport';
import { usePreviewRows } from './usePreviewRows';

/**
 * `timetable` is the result of `parseExamFile`, plus `fileName` and the chosen `dateOrder`.
 * `onEdit` reports input that must not be lost. `onOpenPendingFile` is null unless a file waits.
 */
export function ImportPreview({ timetable, onResetDateOrder, onEdit, onOpenPendingFile }) {
  const { preview, rows, selection, hasChanges, setAction, setSubject } = usePreviewRows(
    timetable.exams,
    onEdit,
  );
  const { discardSheet, finishImport } = useFinishImport({ hasChanges, onOpenPendingFile });
  const subjectSheet = useSheet();
  const [filter, setFilter] = useState(null);
  // Searching thousands of rows must not delay typing.
  const deferredFilter = useDeferredValue(filter);

  function chooseSubject(row) {
    onEdit();
    subjectSheet.open(row);
  }

  function resetDateOrder() {
    if (hasChanges) discardSheet.open({ onDiscard: onResetDateOrder });
    else onResetDateOrder();
  }

  const selectionFooter = (
    <PreviewFooter
      selection={selection}
      rowCount={rows.length}
      onChooseSubject={chooseSubject}
      onImport={() => finishImport(selection.selectedRows)}
    />
  );

  return (
    <ImportFrame
      isScrollable={false}
      hasFooterBar
      footer={rows.length > 0 ? selectionFooter : <FileActions />}
    >
      {onOpenPendingFile && <PendingFileNotice onOpen={onOpenPendingFile} />}
      {preview.isBulkFile && rows.length > 0 && (
        <PreviewFilter rows={rows} filter={filter} onChange={setFilter} />
      )}
      <PreviewList
        preview={preview}
        rows={rows}
        subjects={selection.subjects}
        filter={deferredFilter}
        summary={
          <PreviewSummary
            timetable={timetable}
            preview={preview}
            newSubjectCount={selection.newSubjectCount}
            onResetDateOrder={resetDateOrder}
          />
        }
        onSetAction={setAction}
        onChooseSubject={chooseSubject}
      />
      <SubjectSheet
        sheet={subjectSheet}
        rows={rows}
        subjects={selection.subjects}
        onAssign={setSubject}
      />
      <DiscardSheet sheet={discardSheet} />
    </ImportFrame>
  );
}
