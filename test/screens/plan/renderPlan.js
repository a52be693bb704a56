import {
  NOW,
  buildExam,
  buildSession,
  buildSubject,
  buildWeekdaySlots,
} from '../../builders/records';
import { renderApp } from '../../renderApp';

/** Opens the Plan tab of a learner with Maths and Biology. `collections` replace the defaults. */
export function renderPlan(collections, options) {
  const data = {
    subjects: [buildSubject(), buildSubject({ name: 'Biology', sortIndex: 1 })],
    exams: [buildExam()],
    availabilitySlots: buildWeekdaySlots(),
    planSettings: { generatedAt: NOW.toISOString() },
    ...collections,
  };
  return renderApp({ data, ...options });
}

/** Like `renderPlan`, in the Week view and with one session today. */
export function renderWeek(collections, options) {
  const data = { sessions: [buildSession()], appSettings: { planView: 'week' }, ...collections };
  return renderPlan(data, options);
}
