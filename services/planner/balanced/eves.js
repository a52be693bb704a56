import { sortByStart } from '../../../utils/records';
import { canStudyOnDay } from '../planSubjects';

/** Adds each of `subjects` to the `eveSubjects` of the last schedule before each of its exams. */
export function markEves(schedules, subjects) {
  const exams = subjects.flatMap((subject) =>
    subject.exams.map(({ date, startTime }) => ({ date, startTime, subject })),
  );

  for (const { date, subject } of sortByStart(exams)) {
    const eve = schedules.findLast((schedule) => schedule.date < date);
    if (eve && canStudyOnDay(subject, eve.dayIndex) && !eve.eveSubjects.includes(subject)) {
      eve.eveSubjects.push(subject);
    }
  }
}

/**
 * Leaves the last ranges before an exam day free when they are too short for its subjects, so that
 * no other subject comes between the final review and the exam.
 */
export function blockShortEveRanges(schedules) {
  for (const { dayIndex, bins, eveSubjects } of schedules) {
    const subjects = eveSubjects.filter((subject) => subject.examDayIndices.includes(dayIndex + 1));
    if (subjects.length === 0) continue;

    const minMinutes = Math.min(...subjects.map((subject) => subject.sessionMinutes));
    let trailingMinutes = 0;
    for (const bin of [...bins].reverse()) {
      trailingMinutes += bin.freeMinutes;
      if (bin.subjects.length > 0 || trailingMinutes >= minMinutes) break;
      bin.freeMinutes = 0;
    }
  }
}
