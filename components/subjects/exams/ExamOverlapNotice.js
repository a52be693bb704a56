import { useWatch } from 'react-hook-form';

import { useAppStore } from '../../../hooks/useAppStore';
import { useAnnouncement } from '../../../hooks/useScreenReader';
import { useTranslation } from '../../../hooks/useTranslation';
import { parseExamFormValues } from '../../../services/exams/examForm';
import { describeExamOverlap, findExamOverlaps } from '../../../services/exams/examOverlaps';
import { upsertRecord } from '../../../utils/records';
import { Notice } from '../../ui/Notice';

/** Warns when the exam in the form overlaps another. Such an exam can still be saved. */
export function ExamOverlapNotice() {
  const { t } = useTranslation();
  const exams = useAppStore((state) => state.exams);
  const subjects = useAppStore((state) => state.subjects);
  const exam = parseExamFormValues(useWatch());
  const overlappingExams = exam.date
    ? findExamOverlaps(upsertRecord(exams, exam)).get(exam.id)
    : [];
  const message = describeExamOverlap(overlappingExams, subjects, t);
  useAnnouncement(message);

  return message && <Notice tone="warning" message={message} />;
}
