import {
  NOW,
  buildAppData,
  buildExam,
  buildSession,
  buildSubject,
  buildWeekdaySlots,
} from './records';

/** Maths with an exam in 14 days, and 17:00–19:00 free from Monday to Friday. */
export function buildPlannableData(overrides) {
  return buildAppData({
    subjects: [buildSubject()],
    exams: [buildExam()],
    availabilitySlots: buildWeekdaySlots(),
    ...overrides,
  });
}

export function buildPlanInput(overrides) {
  return buildPlannableData({ strategy: 'examFocus', now: NOW, ...overrides });
}

/** Returns `{ subjects, exams }` for subjects in drag order, each with its own `examDates`. */
export function buildSubjectsWithExams(...definitions) {
  const subjects = [];
  const exams = [];
  for (const { examDates = ['2027-04-27'], ...fields } of definitions) {
    const subject = buildSubject({ sortIndex: subjects.length, ...fields });
    subjects.push(subject);
    examDates.forEach((date, index) => {
      const title = `${subject.name} Paper ${index + 1}`;
      exams.push(buildExam({ subjectId: subject.id, title, date }));
    });
  }
  return { subjects, exams };
}

/** One session at 17:00 on each of `dates`. */
export function buildSessionsOn(dates, overrides) {
  return dates.map((date) => buildSession({ date, ...overrides }));
}
