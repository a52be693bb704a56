// Random learner actions for property tests. An index selects a record modulo the record count.
import { addMinutes } from 'date-fns/addMinutes';
import fc from 'fast-check';

import { toDurationInput } from '../../services/history/durationInput';
import { toLog } from '../../services/history/logForm';
import { addDaysToDate } from '../../utils/dates';
import { sortByStart } from '../../utils/records';
import { formatter } from '../textContext';
import { TODAY } from './records';

// Few sessions, dates and times, so that actions often meet on one record.
const indexArbitrary = fc.nat({ max: 4 });
const fieldArbitraries = {
  subjectId: fc.constantFrom('maths', 'biology'),
  date: fc.constantFrom(TODAY, addDaysToDate(TODAY, 1)),
  startTime: fc.constantFrom('12:00', '12:30', '12:55', '13:50'),
  minutes: fc.constantFrom(15, 30, 36, 45, 101),
};
const statusArbitrary = fc.constantFrom('planned', 'done', 'skipped');
const ALL_OPTIONAL = { requiredKeys: [] };

function createActionArbitrary(type, fields) {
  return fc.record({ type: fc.constant(type), index: indexArbitrary, ...fields });
}

export const studyActionArbitrary = fc.oneof(
  createActionArbitrary('toggleTick'),
  createActionArbitrary('editSession', {
    changes: fc.record({ ...fieldArbitraries, status: statusArbitrary }, ALL_OPTIONAL),
  }),
  createActionArbitrary('deleteSession'),
  createActionArbitrary('addLog', { values: fc.record(fieldArbitraries) }),
  createActionArbitrary('editLog', { values: fc.record(fieldArbitraries) }),
  createActionArbitrary('deleteLog'),
  createActionArbitrary('runTimer', { minutes: fieldArbitraries.minutes, isExtra: fc.boolean() }),
  createActionArbitrary('regenerate'),
);

/** Returns the session that `action` applies to. */
export function getActionSession({ sessions }, { index }) {
  return sortByStart(sessions)[index % sessions.length];
}

/** Performs `action` through the actions of the store's `state`, as the screens do. */
export function performStudyAction(state, action) {
  const { sessions, logs } = state;
  const session = getActionSession(state, action);
  const log = logs[action.index % logs.length];

  function saveLogForm(editedLog) {
    const values = { ...action.values, duration: toDurationInput(action.values.minutes) };
    state.saveLog(toLog(values, { log: editedLog, sessions, logs, now: new Date() }));
  }

  const handlersByType = {
    toggleTick: () => state.setSessionDone(session.id, session.status !== 'done'),
    editSession: () => state.saveSession({ ...session, ...action.changes }, formatter),
    deleteSession: () => state.deleteSession(session.id),
    addLog: () => saveLogForm(null),
    editLog: () => log && saveLogForm(log),
    deleteLog: () => log && state.deleteLog(log),
    regenerate: () => state.replan({}),
    runTimer() {
      state.startTimer({
        subjectId: session.subjectId,
        sessionId: action.isExtra ? null : session.id,
      });
      jest.setSystemTime(addMinutes(new Date(), action.minutes));
      state.stopTimer({ confirmedMinutes: action.minutes });
    },
  };
  handlersByType[action.type]();
}
