import { bookSession, createDaySchedule, findFreeInterval } from './daySchedule';
import { canStudyOnDay } from './planSubjects';

const FINAL_DAY_COUNT = 2;

function isDayAvailable(day, subject) {
  return (
    canStudyOnDay(subject, day.dayIndex) && Boolean(findFreeInterval(day, subject.sessionMinutes))
  );
}

/** Returns up to `count` of the consecutive `days` before `dayIndex` that match, latest first. */
function findLatestDays(days, { dayIndex, count, isMatch }) {
  const matchingDays = [];
  const lastOffset = Math.min(dayIndex - days[0].dayIndex, days.length) - 1;
  for (let offset = lastOffset; offset >= 0 && matchingDays.length < count; offset -= 1) {
    if (isMatch(days[offset])) matchingDays.push(days[offset]);
  }
  return matchingDays;
}

/** Returns one request for each exam. Every subject's first exam precedes any second exam. */
function listRequests(subjects, days) {
  const requests = subjects.flatMap((subject) =>
    subject.examDayIndices.map((dayIndex, examIndex) => {
      const isMatch = (day) => isDayAvailable(day, subject);
      const finalDays = findLatestDays(days, { dayIndex, count: FINAL_DAY_COUNT, isMatch });
      const previousExamDayIndex = subject.examDayIndices[examIndex - 1] ?? -Infinity;
      const hasOwnFinalDay = finalDays.some((day) => day.dayIndex > previousExamDayIndex);
      return { subject, dayIndex, examIndex, finalDays, hasOwnFinalDay };
    }),
  );
  return requests.sort(
    (first, second) =>
      first.examIndex - second.examIndex || second.subject.weight - first.subject.weight,
  );
}

/**
 * Reserves a session for each exam in its subject's last two available days, or as late as
 * possible when those are full. Returns `getReservedSubjects(dayIndex)`.
 */
export function reserveExamSessions({ subjects, days, breakMin }) {
  const requestsByDayIndex = new Map();
  const getRequests = (dayIndex) => requestsByDayIndex.get(dayIndex) ?? [];

  function canHoldRequests(day, requests) {
    const schedule = createDaySchedule(day, breakMin);
    return requests.every(({ subject }) => bookSession(schedule, subject));
  }

  function canAddRequest(day, request) {
    return canHoldRequests(day, [...getRequests(day.dayIndex), request]);
  }

  function addRequest({ dayIndex }, request) {
    requestsByDayIndex.set(dayIndex, [...getRequests(dayIndex), request]);
  }

  /** Makes room on `day` by moving one reservation to its other final day: an augmenting path. */
  function displaceRequest(day, request, visitedDays) {
    if (visitedDays.has(day)) return false;
    visitedDays.add(day);

    const dayRequests = getRequests(day.dayIndex);
    for (const displaced of dayRequests) {
      const nextRequests = dayRequests.map((other) => (other === displaced ? request : other));
      if (canHoldRequests(day, nextRequests) && reserveFinalDay(displaced, visitedDays)) {
        requestsByDayIndex.set(day.dayIndex, nextRequests);
        return true;
      }
    }
    return false;
  }

  function reserveFinalDay(request, visitedDays = new Set()) {
    const finalDays = request.finalDays.filter((day) => !visitedDays.has(day));
    const freeDay = finalDays.find((day) => canAddRequest(day, request));
    if (!freeDay) return finalDays.some((day) => displaceRequest(day, request, visitedDays));
    addRequest(freeDay, request);
    return true;
  }

  function reserveLatestFreeDay(request) {
    const isMatch = (day) => isDayAvailable(day, request.subject) && canAddRequest(day, request);
    const [freeDay] = findLatestDays(days, { dayIndex: request.dayIndex, count: 1, isMatch });
    if (freeDay) addRequest(freeDay, request);
  }

  const requests = days.length > 0 ? listRequests(subjects, days) : [];
  const unmetRequests = [];
  for (const request of requests.filter(({ hasOwnFinalDay }) => hasOwnFinalDay)) {
    if (!reserveFinalDay(request)) unmetRequests.push(request);
  }
  unmetRequests.forEach(reserveLatestFreeDay);
  // These come last because the session for the previous exam already lies in their final days.
  requests.filter(({ hasOwnFinalDay }) => !hasOwnFinalDay).forEach(reserveLatestFreeDay);

  return (dayIndex) => getRequests(dayIndex).map(({ subject }) => subject);
}
