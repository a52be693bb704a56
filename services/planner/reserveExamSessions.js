import { bookSession, createDaySchedule } from './daySchedule';
import { findLatestDays } from './reservationRequests';

/**
 * Reserves a session for each of `requests` on one of its final days, or as late as possible when
 * those are full. Returns `getReservedSubjects(dayIndex)`.
 */
export function reserveExamSessions(requests, days, breakMin) {
  const requestsByDayIndex = new Map();
  const getRequests = (dayIndex) => requestsByDayIndex.get(dayIndex) ?? [];

  function canHoldRequests(day, dayRequests) {
    const schedule = createDaySchedule(day, breakMin);
    return dayRequests.every(({ subject }) => bookSession(schedule, subject));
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
    const [freeDay] = findLatestDays(days, request, 1, (day) => canAddRequest(day, request));
    if (freeDay) addRequest(freeDay, request);
  }

  const unmetRequests = [];
  for (const request of requests) {
    if (!request.sharesFinalDays && !reserveFinalDay(request)) unmetRequests.push(request);
  }
  unmetRequests.forEach(reserveLatestFreeDay);
  // These come last because the session for the previous exam already lies in their final days.
  requests.filter((request) => request.sharesFinalDays).forEach(reserveLatestFreeDay);

  return (dayIndex) => getRequests(dayIndex).map(({ subject }) => subject);
}
