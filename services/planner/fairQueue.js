import { groupBy } from '../../utils/collections';
import { sumMinutes } from '../../utils/records';
import { countDaysToNextExam } from './planSubjects';

// A subject's share rises evenly towards double over this many days before each exam.
const RAMP_DAYS = 14;
// Credited time is charged over this many study days, so that a subject that fell behind
// catches up without taking every session.
const CATCH_UP_DAYS = 10;
// Keeps costs precise as integers.
const COST_SCALE = 10_000;

function getCost(minutes, weight, daysToExam = RAMP_DAYS) {
  const share = weight * (RAMP_DAYS + Math.max(0, RAMP_DAYS - daysToExam));
  return Math.round((minutes * COST_SCALE) / share);
}

/**
 * Shares minutes in proportion to weight, by weighted fair queuing. Each session adds its minutes,
 * divided by its subject's share, to that subject's virtual time. The next session goes to the
 * subject whose virtual time would then be lowest.
 */
export function createFairQueue(subjects, countedSessions) {
  const sessionsBySubject = groupBy(countedSessions, (session) => session.subject);
  // These three are indexed by `subject.index`.
  const catchUpCosts = subjects.map((subject) =>
    getCost(sumMinutes(sessionsBySubject.get(subject) ?? []) / CATCH_UP_DAYS, subject.weight),
  );
  const sessionCosts = subjects.map(() => 0);
  const virtualTimes = subjects.map(() => 0);
  const scheduledSubjects = new Set();
  let previousDayIndex = Infinity;
  let studyDayCount = 0;

  function addCatchUpCosts() {
    catchUpCosts.forEach((cost, index) => {
      virtualTimes[index] += cost;
    });
  }

  /** A subject whose window opens during the plan starts level with the others, not behind. */
  function joinQueue({ index }, daySubjects) {
    const otherTimes = daySubjects
      .filter((subject) => scheduledSubjects.has(subject))
      .map((subject) => virtualTimes[subject.index]);
    if (otherTimes.length > 0) virtualTimes[index] += Math.min(...otherTimes);
  }

  function selectEarlierFinish(best, subject) {
    const finishTime = virtualTimes[subject.index] + sessionCosts[subject.index];
    return finishTime < virtualTimes[best.index] + sessionCosts[best.index] ? subject : best;
  }

  return {
    startDay(dayIndex, daySubjects) {
      if (studyDayCount < CATCH_UP_DAYS) addCatchUpCosts();
      daySubjects.forEach((subject) => {
        if (subject.firstDayIndex > previousDayIndex) joinQueue(subject, daySubjects);
        const daysToExam = countDaysToNextExam(subject, dayIndex);
        sessionCosts[subject.index] = getCost(subject.sessionMinutes, subject.weight, daysToExam);
      });
      previousDayIndex = dayIndex;
      studyDayCount += 1;
    },

    selectSubject: (candidates) => candidates.reduce(selectEarlierFinish),

    recordSession(subject) {
      scheduledSubjects.add(subject);
      virtualTimes[subject.index] += sessionCosts[subject.index];
    },
  };
}
