import { getSubjectExams } from '../services/exams/examSchedule';
import { useAppStore } from './useAppStore';

/** Returns the exams of the subject `subjectId` in date order. */
export function useSubjectExams(subjectId) {
  const exams = useAppStore((state) => state.exams);
  return getSubjectExams(exams, subjectId);
}
