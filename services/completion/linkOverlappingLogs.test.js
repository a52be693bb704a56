import { TODAY, buildSession } from '../../test/builders/records';
import { buildFullHistory, buildLogAt } from '../../test/builders/timer';
import { sumMinutes } from '../../utils/records';
import { listStudyEntries } from '../progress/studiedMinutes';
import { applyStatus } from './completionRule';
import { linkOverlappingLogs } from './linkOverlappingLogs';

const SESSIONS = ['09:00', '09:55'].map((startTime) => buildSession({ startTime, minutes: 45 }));
const TICKED_SESSIONS = SESSIONS.map((session) => applyStatus(session, 'done'));
const LOG = buildLogAt(TODAY, '09:00', { minutes: 100 });

function linkLogs(sessions, logs) {
  return linkOverlappingLogs({ sessions, logs }, new Set([TODAY]));
}

it.each([
  ['the earlier', [TICKED_SESSIONS[0], SESSIONS[1]]],
  ['the later', [SESSIONS[0], TICKED_SESSIONS[1]]],
])('counts extra study through two sessions once when %s is ticked first', (_, sessions) => {
  const logs = linkLogs(TICKED_SESSIONS, linkLogs(sessions, [LOG]));

  expect(sumMinutes(listStudyEntries({ sessions: TICKED_SESSIONS, logs }))).toBe(100);
});

it('keeps a log whole while only one of its sessions is ticked', () => {
  const logs = linkLogs([SESSIONS[0], TICKED_SESSIONS[1]], [LOG]);

  expect(logs).toEqual([{ ...LOG, sessionId: SESSIONS[1].id }]);
});

it('adds no log to a full history', () => {
  const logs = [LOG, ...buildFullHistory().slice(1)];

  expect(linkLogs(TICKED_SESSIONS, logs)).toHaveLength(logs.length);
});
