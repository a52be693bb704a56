import { useAppStore } from '../../hooks/useAppStore';
import { useNow } from '../../hooks/useNow';
import { findNextExam } from '../../services/exams/examSchedule';
import { toWallClock } from '../../utils/times';

/** Returns the next of today's exams that has not ended, or null. */
export function useTodayExam() {
  const wallClock = toWallClock(useNow());
  const exams = useAppStore((state) => state.exams);
  const todayExams = exams.filter((exam) => exam.date === wallClock.date);

  return findNextExam(todayExams, wallClock);
}
