import { MS_PER_MINUTE } from '../../utils/times';
import { findTimedSession, getRemainingMinutes } from '../progress/sessionCompletion';
import { toCycleMs, toStudiedMs } from './rhythms';
import { findSessionAfterBreak } from './sessionBreak';
import { getTimerPhase, isTimerRunning } from './timerRecord';

const MAX_UPCOMING_EVENT_COUNT = 4;

/** Lists the event, possibly past, at which the timer and earlier logs reach the planned length. */
function listPlannedEnds({ timer, sessions, logs }) {
  const session = findTimedSession(timer, sessions);
  if (!session) return [];
  const remainingMs = getRemainingMinutes(session, logs) * MS_PER_MINUTE - timer.accumulatedMs;
  if (remainingMs <= 0) return [];

  const { subjectId, rhythm, cycleOffsetMs, resumedAt } = timer;
  const endCycleMs = toCycleMs(rhythm, toStudiedMs(rhythm, cycleOffsetMs) + remainingMs);
  const fireAt = new Date(Date.parse(resumedAt) + endCycleMs - cycleOffsetMs);
  return [{ id: 'timer', type: 'plannedEnd', fireAt, subjectId, minutes: session.minutes }];
}

function getNextPhaseChange(timer, instant) {
  const { isBreak, remainingMs } = getTimerPhase(timer, instant);
  const fireAt = new Date(instant.getTime() + remainingMs);
  return {
    id: `timer-${fireAt.getTime()}`,
    type: isBreak ? 'breakEnd' : 'breakStart',
    fireAt,
    subjectId: timer.subjectId,
    minutes: timer.rhythm.breakMinutes,
  };
}

function listPhaseChanges(timer, { since, now }) {
  if (!timer.rhythm) return [];
  const changes = [];
  let instant = new Date(Math.max(since, Date.parse(timer.resumedAt)));
  let upcomingCount = 0;
  while (upcomingCount < MAX_UPCOMING_EVENT_COUNT) {
    const change = getNextPhaseChange(timer, instant);
    changes.push(change);
    instant = change.fireAt;
    if (instant > now) upcomingCount += 1;
  }
  return changes;
}

function listRunningTimerEvents(data, options) {
  const plannedEnds = listPlannedEnds(data);
  const isAtPlannedEnd = ({ fireAt }) => fireAt.getTime() === plannedEnds[0]?.fireAt.getTime();
  const phaseChanges = listPhaseChanges(data.timer, options);
  return [...plannedEnds, ...phaseChanges.filter((change) => !isAtPlannedEnd(change))].sort(
    (first, second) => first.fireAt - second.fireAt,
  );
}

function listSessionBreakEnds(data, { now }) {
  const session = findSessionAfterBreak(data, now);
  if (!session) return [];
  const { subjectId, minutes } = session;
  const fireAt = new Date(data.sessionBreak.endsAt);
  return [{ id: 'timer-next-session', type: 'nextSession', fireAt, subjectId, minutes }];
}

/**
 * Lists what the timer alerts of, soonest first: the events after `since` until `now`, and the next
 * MAX_UPCOMING_EVENT_COUNT. Each is `{ id, type, fireAt, subjectId, minutes }`, with a stable `id`.
 */
export function listTimerEvents(data, { since, now }) {
  const listEvents = isTimerRunning(data.timer) ? listRunningTimerEvents : listSessionBreakEnds;
  const events = listEvents(data, { since, now }).filter(({ fireAt }) => fireAt > since);
  const pastCount = events.filter(({ fireAt }) => fireAt <= now).length;
  return events.slice(0, pastCount + MAX_UPCOMING_EVENT_COUNT);
}

/** Returns the `{ title, body }` of an event of `listTimerEvents`. */
export function describeTimerEvent({ type, minutes }, { subject, t, formatter }) {
  const values = { subject: subject.name, duration: formatter.formatDuration(minutes) };
  return {
    title: t(`timer.events.${type}.title`, values),
    body: t(`timer.events.${type}.body`, values),
  };
}
