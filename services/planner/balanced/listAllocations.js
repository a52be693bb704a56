import { groupBy } from '../../../utils/collections';

/** Orders `subjects` so that the sessions of each are spaced evenly among the others. */
function interleaveSubjects(subjects) {
  const entries = [];
  for (const [subject, repeats] of groupBy(subjects, (item) => item)) {
    repeats.forEach((_, index) =>
      entries.push({ subject, position: (index + 0.5) / repeats.length }),
    );
  }
  return entries
    .sort((first, second) => first.position - second.position)
    .map((entry) => entry.subject);
}

/** Keeps the order of the previous plan. New sessions take its vacated positions, then follow. */
function orderSubjects({ subjects, previousSubjects }) {
  const addedSubjects = [...subjects];
  const positions = previousSubjects.map((subject) => {
    const index = addedSubjects.indexOf(subject);
    return index === -1 ? null : addedSubjects.splice(index, 1)[0];
  });
  const queue = interleaveSubjects(addedSubjects);
  return positions
    .map((subject) => subject ?? queue.shift())
    .filter(Boolean)
    .concat(queue);
}

/** Moves a session of the first of `eveSubjects` that has one to the end of `subjects`. */
function endOnEveSubject(subjects, eveSubjects) {
  const eveSubject = eveSubjects.find((subject) => subjects.includes(subject));
  if (!eveSubject) return subjects;
  const movedIndex = subjects.lastIndexOf(eveSubject);
  return [...subjects.filter((_, index) => index !== movedIndex), eveSubject];
}

/**
 * Gives the sessions of `schedules` their start times, and returns the allocations in start order.
 */
export function listAllocations(schedules) {
  const allocations = [];
  for (const { date, bins, eveSubjects, breakMin } of schedules) {
    for (const bin of bins) {
      let { startMinute } = bin;
      for (const subject of endOnEveSubject(orderSubjects(bin), eveSubjects)) {
        allocations.push({ subject, date, startMinute });
        startMinute += subject.sessionMinutes + breakMin;
      }
    }
  }
  return allocations;
}
