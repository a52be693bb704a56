import { THIS_MONTH, THIS_WEEK, buildSelection } from '../../../test/builders/export';
import {
  buildAppData,
  buildExam,
  buildSession,
  buildSubject,
} from '../../../test/builders/records';
import { MAX_SENT_EVENT_COUNT } from '../../limits';
import { addSentEvents, listEvents } from './planEvents';

const NEXT_WEEK_DATE = '2027-04-21';

/** Sends each of `plans` in turn, for its `range`, and returns the events of the last file. */
function sendPlans(...plans) {
  let sentEvents = [];
  let events;
  for (const { range = THIS_MONTH, ...collections } of plans) {
    const plan = buildAppData({ subjects: [buildSubject()], sentEvents, ...collections });
    events = listEvents(buildSelection({ range, ...plan }), plan);
    sentEvents = addSentEvents(sentEvents, events);
  }
  return events;
}

function listCancellations(...plans) {
  return sendPlans(...plans).filter(({ exam, session }) => !exam && !session);
}

it('cancels nothing of an unchanged plan', () => {
  const plan = { exams: [buildExam()], sessions: [buildSession()] };

  expect(listCancellations(plan, plan)).toEqual([]);
});

it('cancels the old time of a moved session', () => {
  const session = buildSession({ startTime: '17:55' });
  const movedPlan = { sessions: [{ ...session, startTime: '18:00' }] };

  expect(listCancellations({ sessions: [session] }, movedPlan)).toMatchObject([
    { startTime: '17:55' },
  ]);
});

it.each([
  ['session', { sessions: [buildSession({ date: NEXT_WEEK_DATE })] }],
  ['exam', { exams: [buildExam({ date: NEXT_WEEK_DATE })] }],
])('cancels a deleted %s beyond the dates of the file', (_description, plan) => {
  expect(listCancellations(plan, { range: THIS_WEEK })).toMatchObject([{ date: NEXT_WEEK_DATE }]);
});

it('cancels nothing on a day whose sessions the file does not hold', () => {
  const session = buildSession({ date: NEXT_WEEK_DATE });
  const movedPlan = { range: THIS_WEEK, sessions: [{ ...session, startTime: '18:00' }] };

  expect(sendPlans({ sessions: [session] }, movedPlan)).toEqual([]);
});

it('updates an exam that has moved beyond the dates of the file', () => {
  const exam = buildExam();
  const movedPlan = { exams: [{ ...exam, date: '2027-05-10' }] };

  expect(sendPlans({ exams: [exam] }, movedPlan)).toMatchObject([
    { date: '2027-05-10', exam: { id: exam.id } },
  ]);
});

it('corrects the start time of an exam beyond the dates of the file', () => {
  const exam = buildExam({ date: NEXT_WEEK_DATE, startTime: '13:30' });
  const movedPlan = { range: THIS_WEEK, exams: [{ ...exam, startTime: '09:00' }] };

  expect(sendPlans({ exams: [exam] }, movedPlan)).toMatchObject([{ startTime: '09:00' }]);
});

it('repeats a cancellation, as its first file may not have been opened', () => {
  expect(listCancellations({ sessions: [buildSession()] }, {}, {})).toHaveLength(1);
});

it('sends a cancelled session again when it is back in the plan', () => {
  const plan = { sessions: [buildSession()] };

  expect(sendPlans(plan, {}, plan)).toMatchObject([{ session: { id: plan.sessions[0].id } }]);
});

it('cancels nothing of a deleted earlier season', () => {
  const earlierPlan = { sessions: [buildSession({ date: '2027-04-02' })] };
  const laterPlan = { range: THIS_WEEK, planSettings: { seasonStart: '2027-04-10' } };

  expect(sendPlans(earlierPlan, laterPlan)).toEqual([]);
});

it('evicts the least recently sent event at MAX_SENT_EVENT_COUNT', () => {
  const sentEvents = Array.from({ length: MAX_SENT_EVENT_COUNT }, (_, index) => ({
    id: `${index}`,
  }));

  const nextEvents = addSentEvents(sentEvents, sendPlans({ sessions: [buildSession()] }));

  expect([nextEvents.length, nextEvents[0].id]).toEqual([MAX_SENT_EVENT_COUNT, '1']);
});
