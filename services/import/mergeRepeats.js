import { groupBy } from '../../utils/collections';

function getSittingKey({ code, subjectName, title, date, startTime, period, notice }) {
  return `${code}\n${subjectName}\n${title}\n${date}\n${startTime}\n${period}\n${notice}`.toLowerCase();
}

function mergeExams(exams) {
  if (exams.length === 1) return exams[0];
  const locations = new Set(exams.map((exam) => exam.location).filter(Boolean));
  return {
    ...exams[0],
    durationMin: exams.find((exam) => exam.durationMin)?.durationMin ?? null,
    location: [...locations].join(', ') || null,
  };
}

/** Returns one exam for each sitting that `exams` repeat or list once for every room. */
export function mergeRepeats(exams) {
  return [...groupBy(exams, getSittingKey).values()].map(mergeExams);
}
