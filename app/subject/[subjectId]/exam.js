import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { NotFoundScreen } from '../../../components/recovery/NotFoundScreen';
import { ExamEditor } from '../../../components/subjects/exams/ExamEditor';
import { SubjectRoute } from '../../../components/subjects/SubjectRoute';
import { useAppStore } from '../../../hooks/useAppStore';
import { useSubjectExams } from '../../../hooks/useSubjectExams';
import { useTranslation } from '../../../hooks/useTranslation';
import { createExamDraft, createNextExamDraft } from '../../../services/exams/examForm';
import { findById } from '../../../utils/records';

function SubjectExam({ subject }) {
  const { t } = useTranslation();
  const { examId } = useLocalSearchParams();
  const subjectExams = useSubjectExams(subject.id);
  // Read once, so the editor stays on screen while it closes after a deletion.
  const [exam, setExam] = useState(() =>
    examId ? findById(subjectExams, examId) : createExamDraft(subject, t),
  );

  if (!exam) return <NotFoundScreen />;

  return (
    <ExamEditor
      key={exam.id}
      exam={exam}
      subject={subject}
      isNew={!examId}
      onAddAnother={(savedExam) => setExam(createNextExamDraft(subject, savedExam, t))}
    />
  );
}

export default function ExamScreen() {
  const unsavedSubject = useAppStore((state) => state.unsavedSubject);

  return <SubjectRoute component={SubjectExam} unsavedSubject={unsavedSubject} />;
}
