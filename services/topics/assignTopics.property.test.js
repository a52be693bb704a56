import fc from 'fast-check';

import { NOW, TODAY, buildSession, buildTopic } from '../../test/builders/records';
import { buildDailySessions, buildExamIn } from '../../test/builders/topics';
import { groupBy } from '../../utils/collections';
import { addDaysToDate } from '../../utils/dates';
import { findById, sortByStart } from '../../utils/records';
import { addTopicSnapshots } from '../sessions/addTopicSnapshots';
import { assignTopics } from './assignTopics';
import { storeSessionTopics } from './storeSessionTopics';

const OPTIONS = { seed: 20270413, numRuns: 150 };
const WEAKEST_FIRST = ['low', null, 'medium', 'high'];

const confidenceArbitrary = fc.constantFrom(...WEAKEST_FIRST);
const rareFlagArbitrary = fc.nat(7).map((value) => value === 0);

/** Exams fall on odd days and sessions on even days, so comparing dates orders them. */
function buildPlan({ examDays, topicSeeds, sessionSeeds }) {
  const exams = sortByStart(examDays.map((day) => buildExamIn(2 * day + 1)));
  const topics = topicSeeds.map(({ examIndex, ...fields }, sortIndex) =>
    buildTopic({ ...fields, sortIndex, examId: exams[examIndex]?.id ?? null }),
  );
  const sessions = sessionSeeds.map(({ slot, status, isPicked, topicIndex }) =>
    buildSession({
      date: addDaysToDate(TODAY, 2 * Math.floor(slot / 2)),
      startTime: slot % 2 === 0 ? '09:00' : '17:00',
      status: slot < 0 ? status : 'planned',
      topicIds: isPicked || slot < 0 ? [topics[topicIndex % topics.length].id] : null,
    }),
  );
  return { exams, topics, sessions: sortByStart(sessions), now: NOW };
}

const planArbitrary = fc
  .record({
    examDays: fc.uniqueArray(fc.nat(20), { minLength: 1, maxLength: 3 }),
    topicSeeds: fc.array(
      fc.record({
        examIndex: fc.nat(3),
        confidence: confidenceArbitrary,
        isInProgress: rareFlagArbitrary,
      }),
      { minLength: 1, maxLength: 25, size: 'max' },
    ),
    sessionSeeds: fc.uniqueArray(
      fc.record({
        slot: fc.integer({ min: -8, max: 44 }),
        status: fc.constantFrom('planned', 'done', 'skipped'),
        isPicked: rareFlagArbitrary,
        topicIndex: fc.nat(),
      }),
      { selector: (seed) => seed.slot, maxLength: 35, size: 'max' },
    ),
  })
  .map(buildPlan);

/** A plan with no history, picked topic or topic in progress. */
const freshPlanArbitrary = planArbitrary.map((plan) => ({
  ...plan,
  topics: plan.topics.map((topic) => ({ ...topic, isInProgress: false })),
  sessions: plan.sessions.map((session) => ({ ...session, status: 'planned', topicIds: null })),
}));

/** One exam, and at least four sessions for each topic. */
const longPlanArbitrary = fc
  .tuple(fc.array(confidenceArbitrary, { minLength: 2, maxLength: 12 }), fc.nat(40))
  .map(([confidences, extraCount]) => ({
    topics: confidences.map((confidence, sortIndex) => buildTopic({ confidence, sortIndex })),
    sessions: buildDailySessions(4 * confidences.length + extraCount),
    exams: [buildExamIn(100)],
    now: NOW,
  }));

function assertProperty(arbitrary, check) {
  fc.assert(fc.property(arbitrary, check), OPTIONS);
}

/** Returns the done and upcoming sessions, each with the `shownIds` of its topics. */
function listShownSessions(plan) {
  const assignment = assignTopics(plan);
  return plan.sessions
    .filter((session) => session.status === 'done' || assignment.has(session.id))
    .map((session) => ({ ...session, shownIds: assignment.get(session.id) ?? session.topicIds }));
}

const listShownIds = (plan) => listShownSessions(plan).flatMap((session) => session.shownIds);

it('brings every topic up before its exam, given a free session', () => {
  assertProperty(planArbitrary, (plan) => {
    const sessions = listShownSessions(plan);
    for (const topic of plan.topics) {
      const exam = findById(plan.exams, topic.examId) ?? plan.exams[0];
      const earlierSessions = sessions.filter((session) => session.date < exam.date);
      if (earlierSessions.every((session) => session.topicIds)) continue;
      expect(earlierSessions.flatMap((session) => session.shownIds)).toContain(topic.id);
    }
  });
});

it('assigns no topic after its exam', () => {
  assertProperty(planArbitrary, (plan) => {
    for (const session of listShownSessions(plan).filter(({ topicIds }) => !topicIds)) {
      for (const id of session.shownIds) {
        const exam = findById(plan.exams, findById(plan.topics, id).examId) ?? plan.exams.at(-1);
        expect(session.date < exam.date).toBe(true);
      }
    }
  });
});

it('keeps picked topics', () => {
  assertProperty(planArbitrary, (plan) => {
    for (const session of listShownSessions(plan).filter(({ topicIds }) => topicIds)) {
      expect(session.shownIds).toEqual(session.topicIds);
    }
  });
});

it('first brings up the topics of one exam in list order', () => {
  assertProperty(freshPlanArbitrary, (plan) => {
    const shownTopics = [...new Set(listShownIds(plan))].map((id) => findById(plan.topics, id));
    for (const topics of groupBy(shownTopics, (topic) => topic.examId).values()) {
      const indexes = topics.map((topic) => topic.sortIndex);
      expect(indexes).toEqual([...indexes].sort((first, second) => first - second));
    }
  });
});

it('gives the same result all day', () => {
  assertProperty(planArbitrary, (plan) => {
    const lateAssignment = assignTopics({ ...plan, now: new Date(2027, 3, 13, 23, 59) });

    expect(lateAssignment).toEqual(assignTopics({ ...plan, now: new Date(2027, 3, 13, 0, 0) }));
  });
});

it('changes no session when snapshots are added', () => {
  assertProperty(planArbitrary, (plan) => {
    const changes = addTopicSnapshots(plan, { topics: plan.topics }, NOW);

    expect(assignTopics({ ...plan, ...changes })).toEqual(assignTopics(plan));
  });
});

it('changes no other session when sessions are ticked in order', () => {
  assertProperty(planArbitrary, (initialPlan) => {
    const expected = assignTopics(initialPlan);
    let plan = initialPlan;
    for (const sessionId of [...expected.keys()]) {
      const { sessions, topics } = storeSessionTopics(plan, [sessionId], NOW);
      const markDone = (session) =>
        session.id === sessionId ? { ...session, status: 'done' } : session;
      plan = { ...plan, topics, sessions: sessions.map(markDone) };
      expected.delete(sessionId);

      expect([...assignTopics(plan)]).toEqual([...expected]);
    }
  });
});

it('brings each Shaky topic up at least twice as often as each Confident one', () => {
  assertProperty(longPlanArbitrary, (plan) => {
    const occurrencesById = groupBy(listShownIds(plan), (id) => id);
    const listCounts = (confidence) =>
      plan.topics
        .filter((topic) => topic.confidence === confidence)
        .map(({ id }) => occurrencesById.get(id).length);

    expect(Math.min(...listCounts('low'))).toBeGreaterThanOrEqual(
      2 * Math.max(...listCounts('high')),
    );
  });
});

it('repeats none of five or more topics in consecutive sessions, before the last review', () => {
  assertProperty(longPlanArbitrary, (plan) => {
    fc.pre(plan.topics.length >= 5);
    const ids = listShownIds(plan).slice(0, -1);

    expect(ids.filter((id, index) => id === ids[index - 1])).toEqual([]);
  });
});

it('gives the last session before the exam a weakest topic', () => {
  assertProperty(longPlanArbitrary, (plan) => {
    const confidences = plan.topics.map((topic) => topic.confidence);
    const lastTopic = findById(plan.topics, listShownIds(plan).at(-1));

    expect(lastTopic.confidence).toBe(WEAKEST_FIRST.find((level) => confidences.includes(level)));
  });
});
