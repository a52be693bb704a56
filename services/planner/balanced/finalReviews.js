import { allocateLateSession, copySchedule, getMaxSessionMinutes } from './daySchedule';
import { findLatestDays, listReviewRequests } from './reviewRequests';

function canHoldRequests(schedule, requests) {
  const trialSchedule = copySchedule(schedule);
  for (const { subject } of requests) {
    if (getMaxSessionMinutes(trialSchedule) < subject.sessionMinutes) return false;
    allocateLateSession(trialSchedule, subject);
  }
  return true;
}

/**
 * Allocates a session for each exam of `subjects` on one of its final days, or as late as possible
 * when those are full.
 */
export function allocateFinalReviews(schedules, subjects) {
  const requestsByDay = new Map();
  const getRequests = (day) => requestsByDay.get(day) ?? [];
  const canAddRequest = (day, request) => canHoldRequests(day, [...getRequests(day), request]);
  const addRequest = (day, request) => requestsByDay.set(day, [...getRequests(day), request]);

  /** Adds `request` to `day` by moving another to its other final day: an augmenting path. */
  function displaceRequest(day, request, visitedDays) {
    if (visitedDays.has(day)) return false;
    visitedDays.add(day);

    const dayRequests = getRequests(day);
    for (const displaced of dayRequests) {
      const nextRequests = dayRequests.map((other) => (other === displaced ? request : other));
      if (canHoldRequests(day, nextRequests) && reserveFinalDay(displaced, visitedDays)) {
        requestsByDay.set(day, nextRequests);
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
    const [freeDay] = findLatestDays(schedules, request, 1, (day) => canAddRequest(day, request));
    if (freeDay) addRequest(freeDay, request);
  }

  const requests = listReviewRequests(schedules, subjects);
  const unmetRequests = [];
  for (const request of requests) {
    if (!request.sharesFinalDays && !reserveFinalDay(request)) unmetRequests.push(request);
  }
  unmetRequests.forEach(reserveLatestFreeDay);
  // These come last because the session for the previous exam already lies in their final days.
  requests.filter((request) => request.sharesFinalDays).forEach(reserveLatestFreeDay);

  for (const [day, dayRequests] of requestsByDay) {
    dayRequests.forEach(({ subject }) => allocateLateSession(day, subject));
    for (const bin of day.bins) bin.reviewCount = bin.subjects.length;
  }
}
