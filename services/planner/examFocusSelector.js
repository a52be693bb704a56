import { groupBy } from '../../utils/collections';
import { sumMinutes } from '../../utils/records';
import { countDaysToNextExam } from './planSubjects';

/**
 * Selects the highest weight × urgency, where urgency is 1 / (days to the next exam + 1). A tie
 * goes to fewer planned minutes, then to the lower `sortIndex`.
 */
export function createExamFocusSelector({ subjects, creditedSessions }) {
  const sessionsBySubjectId = groupBy(creditedSessions, (session) => session.subjectId);
  // Both are indexed by `subject.index`.
  const plannedMinutes = subjects.map(({ id }) => sumMinutes(sessionsBySubjectId.get(id) ?? []));
  const urgencyDivisors = subjects.map(() => 1);

  function selectHigherScore(best, subject) {
    // Cross-multiplied, so that equal scores are equal integers.
    const scoreDifference =
      subject.weight * urgencyDivisors[best.index] - best.weight * urgencyDivisors[subject.index];
    if (scoreDifference !== 0) return scoreDifference > 0 ? subject : best;
    return plannedMinutes[subject.index] < plannedMinutes[best.index] ? subject : best;
  }

  return {
    startDay(dayIndex, daySubjects) {
      daySubjects.forEach((subject) => {
        urgencyDivisors[subject.index] = countDaysToNextExam(subject, dayIndex) + 1;
      });
      return [];
    },

    selectSubject: (candidates) => candidates.reduce(selectHigherScore),

    recordSession(subject) {
      plannedMinutes[subject.index] += subject.sessionMinutes;
    },
  };
}
