import { useDeferredValue, useState } from 'react';

import { useSheet } from '../../../hooks/useSheet';
import { ImportError } from '../../../services/import/ImportError';
import { DiscardSheet } from '../../ui/form/DiscardSheet';
import { FileActions } from '../FileActions';
import { ImportFrame } from '../ImportFrame';
import { ImportFailure } from '../steps/ImportFailure';
import { PreviewFilter } from './PreviewFilter';
import { PreviewFooter } from './PreviewFooter';
import { PreviewList } from './PreviewList';
import { PreviewSummary } from './PreviewSummary';
import { SourceSheet } from './SourceSheet';
import { SubjectSheet } from './SubjectSheet';
import { useFinishImport } from './useFinishImport';
import { usePreviewRows } from './usePreviewRows';

/**
 * `timetable` is the result of reading `file` with `answers`. `onEdit` reports input that must not
 * be lost. The rows given to `onReopenQuestion(question, editedRows)` return as `previousRows`.
 */
export function ImportPreview({
  file,
  timetable,
  answers,
  previousRows,
  onReopenQuestion,
  onEdit,
  onEditText,
}) {
  const { preview, rows, selection, hasChanges, setAction, setSubject } = usePreviewRows({
    timetable,
    previousRows,
    onEdit,
  });
  const { discardSheet, finishImport } = useFinishImport(hasChanges || file.isPasted);
  const subjectSheet = useSheet();
  const sourceSheet = useSheet();
  const [filter, setFilter] = useState(null);
  // Searching thousands of rows must not delay typing.
  const deferredFilter = useDeferredValue(filter);

  function chooseSubject(row) {
    onEdit();
    subjectSheet.open(row);
  }

  function editText() {
    if (hasChanges) discardSheet.open({ onDiscard: onEditText });
    else onEditText();
  }

  // The file only cancels exams, and none of them is saved.
  if (timetable.exams.length === 0 && rows.length === 0) {
    const error = new ImportError('empty', 'allRowsIgnored', timetable);
    return <ImportFailure file={file} error={error} onEditText={onEditText} />;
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
      hasTextInputs={preview.isBulkFile}
      hasFooterBar
      footer={
        rows.length > 0 ? selectionFooter : <FileActions file={file} onEditText={onEditText} />
      }
    >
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
            file={file}
            timetable={timetable}
            answers={answers}
            preview={preview}
            newSubjectCount={selection.newSubjectCount}
            onReopenQuestion={(question) => onReopenQuestion(question, hasChanges ? rows : [])}
            onEditText={editText}
          />
        }
        onSetAction={setAction}
        onChooseSubject={chooseSubject}
        onShowSource={sourceSheet.open}
      />
      <SourceSheet sheet={sourceSheet} file={file} />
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
