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
export function TimetableImport({ file, onEdit, onEditText, onCancel }) {
  const today = useToday();
  const [answers, setAnswers] = useState({});
  // The parser gives the `example` of a question only while it has no answer.
  const [answeredQuestions, setAnsweredQuestions] = useState({});
  const [reopenedQuestion, setReopenedQuestion] = useState(null);
  const [previousRows, setPreviousRows] = useState([]);
  const { result, progress, isPending } = useTimetable(file.content, answers);
  if (isPending) return <ImportLoading progress={progress} onCancel={onCancel} />;

  const question = reopenedQuestion ?? findOpenQuestion(result, answers, today);
  const closeQuestion = () => setReopenedQuestion(null);
  const questionProps = {
    onBack: reopenedQuestion ? closeQuestion : onCancel,
    onAnswer(answer) {
      setAnswers({ ...answers, [question.name]: answer });
      setAnsweredQuestions({ ...answeredQuestions, [question.name]: question });
      closeQuestion();
      onEdit();
    },
  };

  function reopenQuestion(nextQuestion) {
    setReopenedQuestion({ ...answeredQuestions[nextQuestion.name], ...nextQuestion });
  }

  if (question?.name === 'dateOrder') {
    return <DateOrderQuestion example={question.example} {...questionProps} />;
  }
  if (question?.name === 'periodStartTimes') {
    return (
      <PeriodQuestion
        rows={result.timetable.exams}
        previousAnswer={answers.periodStartTimes}
        {...questionProps}
      />
    );
  }
  const tables = listTables(result);
  if (question?.name === 'columnRoles') {
    return (
      <ColumnsQuestion
        content={file.content}
        tables={tables}
        initialTable={question.table}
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
        onCheckColumns={
          tables.length > 0 ? () => reopenQuestion({ name: 'columnRoles', table: tables[0] }) : null
        }
      />
    );
  }

  return (
    <ImportPreview
      file={file}
      timetable={result.timetable}
      answers={answers}
      previousRows={previousRows}
      onReopenQuestion={(nextQuestion, editedRows) => {
        setPreviousRows(editedRows);
        reopenQuestion(nextQuestion);
      }}
      onEdit={onEdit}
      onEditText={onEditText}
    />
  );
}
