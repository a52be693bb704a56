import fc from 'fast-check';

import { listHistoryRows } from '../services/history/listHistoryRows';
import { listSeasonWeeks } from '../services/history/listSeasonWeeks';
import { listPlanSubjects } from '../services/planner/planSubjects';
import { createTimeline } from '../services/planner/timeline';
import { sumProgress, sumProgressBySubject } from '../services/progress/subjectProgress';
import { getSubjectTotals } from '../services/progress/examProgress';
import {
  NOW,
  buildAppData,
  buildExam,
  buildSubject,
  buildWeekdaySlots,
} from '../test/builders/records';
import {
  getActionSession,
  performStudyAction,
  studyActionArbitrary,
} from '../test/builders/studyActions';
import { createTestServices } from '../test/createTestServices';
import { sumBy } from '../utils/collections';
import { sumMinutes } from '../utils/records';
import { createAppStore } from './createAppStore';
import { selectPlanInput } from './selectPlanInput';
import { selectSeasonRecords, selectStudyEntries } from './selectSeasonRecords';

const RUN_OPTIONS = { seed: 20270413, numRuns: 40 };

const DATA = buildAppData({
  subjects: [
    buildSubject({ priority: 'high' }),
    buildSubject({ name: 'Biology', priority: 'low', sortIndex: 1 }),
  ],
  exams: [buildExam(), buildExam({ subjectId: 'biology' })],
  availabilitySlots: buildWeekdaySlots({ startTime: '12:00', endTime: '15:00' }),
  planSettings: { strategy: 'balanced' },
});

/** Records in `tickedIds`, independently of the store, the tick that `action` sets or clears. */
function trackTick(tickedIds, session, { type, changes }) {
  const isDone = session.status === 'done';
  const isToggled =
    type === 'toggleTick' || (changes?.status && (changes.status === 'done') !== isDone);
  if (isToggled && !isDone) tickedIds.add(session.id);
  else if (isToggled || type === 'deleteSession') tickedIds.delete(session.id);
}

/** Calls `assertStep` after each action of many random sequences. */
function assertEveryStep(assertStep) {
  const property = fc.property(fc.array(studyActionArbitrary, { minLength: 20 }), (actions) => {
    jest.useFakeTimers({ now: NOW });
    const store = createAppStore(createTestServices());
    store.setState(DATA);
    store.getState().replan({});
    const tickedIds = new Set();

    for (const action of actions) {
      const previousState = store.getState();
      trackTick(tickedIds, getActionSession(previousState, action), action);
      performStudyAction(previousState, action);
      assertStep({ action, previousState, state: store.getState(), tickedIds });
    }
  });
  fc.assert(property, RUN_OPTIONS);
}

function listTimerTabRows(state) {
  return sumProgressBySubject(selectSeasonRecords(state));
}

function sumSessionLogs(session, logs) {
  return sumMinutes(logs.filter((log) => log.sessionId === session.id));
}

it('counts each log once, and of a ticked session only what its logs leave', () => {
  assertEveryStep(({ state, tickedIds }) => {
    const unloggedMinutes = sumBy(
      state.sessions.filter(({ id }) => tickedIds.has(id)),
      (session) => Math.max(0, session.minutes - sumSessionLogs(session, state.logs)),
    );

    expect(sumProgress(listTimerTabRows(state)).studiedMinutes).toBe(
      sumMinutes(state.logs) + unloggedMinutes,
    );
  });
});

it('keeps a session with under 80% logged done exactly while it is ticked', () => {
  assertEveryStep(({ state: { sessions, logs }, tickedIds }) => {
    const mismatchedSessions = sessions
      .filter((session) => sumSessionLogs(session, logs) < session.minutes * 0.8)
      .filter(({ id, status }) => (status === 'done') !== tickedIds.has(id));

    expect(mismatchedSessions).toEqual([]);
  });
});

it('never lowers a subject’s total when a log is added', () => {
  assertEveryStep(({ action, previousState, state }) => {
    if (!['addLog', 'runTimer'].includes(action.type)) return;
    const previousRows = listTimerTabRows(previousState);

    listTimerTabRows(state).forEach(({ studiedMinutes }, index) => {
      expect(studiedMinutes).toBeGreaterThanOrEqual(previousRows[index].studiedMinutes);
    });
  });
});

it('gives the Timer tab, the subject page and the planner the same minutes', () => {
  assertEveryStep(({ state }) => {
    const now = new Date();
    const listMinutes = (rows) => rows.map((row) => row.studiedMinutes);
    const pageRows = state.subjects.map(({ id }) => getSubjectTotals(state, id));
    const plannerRows = listPlanSubjects(
      selectPlanInput(state, now),
      state.sessions,
      createTimeline(now),
    );

    expect(listMinutes(pageRows)).toEqual(listMinutes(listTimerTabRows(state)));
    expect(listMinutes(plannerRows)).toEqual(listMinutes(listTimerTabRows(state)));
  });
});

it('gives the Timer tab and the subject page the same planned minutes', () => {
  assertEveryStep(({ state }) => {
    for (const { subject, plannedMinutes } of listTimerTabRows(state)) {
      expect(getSubjectTotals(state, subject.id).plannedMinutes).toBe(plannedMinutes);
    }
  });
});

it('gives History and the season chart the total of the Timer tab', () => {
  assertEveryStep(({ state }) => {
    const { studiedMinutes } = sumProgress(listTimerTabRows(state));
    const dayRows = listHistoryRows(selectStudyEntries(state)).filter(
      ({ type }) => type === 'heading',
    );
    const weeks = listSeasonWeeks(selectSeasonRecords(state), 1);

    expect(sumMinutes(dayRows)).toBe(studiedMinutes);
    expect(sumProgress(weeks).studiedMinutes).toBe(studiedMinutes);
  });
});
