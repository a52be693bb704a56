import { useState } from 'react';

import { useToday } from '../../hooks/useNow';
import { findOpenQuestion, listTables } from '../../services/import/preview/questions';
import { ColumnsQuestion } from './columns/ColumnsQuestion';
import { ImportPreview } from './preview/ImportPreview';
import { DateOrderQuestion } from './steps/DateOrderQuestion';
import { ImportFailure } from './steps/ImportFailure';
import { ImportLoading } from './steps/ImportLoading';
import { PeriodQuestion } from './steps/PeriodQuestion';
import { useTimetable } from './useTimetable';

/** Reads the content of `file` and shows its preview, its error, or a question that it raises. */
export function TimetableImport({ file, onEdit, onEditText, onCancel, onOpenPendingFile }) {
  const today = useToday();
  const [answers, setAnswers] = useState({});
  const [reopenedQuestion, setReopenedQuestion] = useState(null);
  const { result, progress, isPending } = useTimetable(file.content, answers);
  if (isPending) return <ImportLoading progress={progress} onCancel={onCancel} />;

  const question = reopenedQuestion ?? findOpenQuestion(result, answers, today);
  const closeQuestion = () => setReopenedQuestion(null);
  const leaveQuestions = file.isPasted ? onEditText : null;
  const questionProps = {
    onBack: reopenedQuestion ? closeQuestion : leaveQuestions,
    onAnswer(answer) {
      setAnswers({ ...answers, [question]: answer });
      closeQuestion();
      onEdit();
    },
  };

  function reopenQuestion(name) {
    // The parser gives the example for this question only while it has no answer.
    if (name === 'dateOrder') setAnswers({ ...answers, dateOrder: undefined });
    else setReopenedQuestion(name);
  }

  if (question === 'dateOrder') {
    return <DateOrderQuestion example={result.error.details} {...questionProps} />;
  }
  if (question === 'periodStartTimes') {
    return <PeriodQuestion initialTimes={answers.periodStartTimes} {...questionProps} />;
  }
  const tables = listTables(result);
  if (question === 'columnRoles') {
    return (
      <ColumnsQuestion
        content={file.content}
        tables={tables}
        answers={answers}
        {...questionProps}
      />
    );
  }
  if (result.error) {
    return (
      <ImportFailure
        file={file}
        error={result.error}
        onEditText={onEditText}
        onCheckColumns={tables.length > 0 ? () => reopenQuestion('columnRoles') : null}
      />
    );
  }

  return (
    <ImportPreview
      file={file}
      timetable={result.timetable}
      answers={answers}
      onReopenQuestion={reopenQuestion}
      onEdit={onEdit}
      onEditText={onEditText}
      onOpenPendingFile={onOpenPendingFile}
    />
  );
}
