import { useLocalSearchParams } from 'expo-router';

import { NotFoundScreen } from '../../../components/recovery/NotFoundScreen';
import { ExamEditor } from '../../../components/subjects/exams/ExamEditor';
import { useEditedExam } from '../../../components/subjects/exams/useEditedExam';

export default function ExamScreen() {
  const { examId } = useLocalSearchParams();
  const { exam, startNextExam } = useEditedExam(examId);

  if (!exam) return <NotFoundScreen />;

  return <ExamEditor key={exam.id} exam={exam} isNew={!examId} onAddAnother={startNextExam} />;
}
