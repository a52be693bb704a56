import { useState } from 'react';

import { tryParseExamFile } from '../../services/import/preview/importFile';
import { ImportPreview } from './preview/ImportPreview';
import { DateOrderQuestion } from './steps/DateOrderQuestion';
import { ImportFailure } from './steps/ImportFailure';

/** Parses `file` and shows its preview, its error, or the question that parsing it raises. */
export function TimetableImport({ file, onEdit, onOpenPendingFile }) {
  const { fileName, text } = file;
  const [dateOrder, setDateOrder] = useState(undefined);
  const { timetable, error } = tryParseExamFile(text, { now: new Date(), dateOrder });

  if (error?.code === 'ambiguousDateOrder') {
    return <DateOrderQuestion example={error.details} onAnswer={setDateOrder} />;
  }
  if (error) return <ImportFailure fileName={fileName} error={error} />;

  return (
    <ImportPreview
      timetable={{ ...timetable, fileName, dateOrder }}
      onResetDateOrder={() => setDateOrder(undefined)}
      onEdit={onEdit}
      onOpenPendingFile={onOpenPendingFile}
    />
  );
}
