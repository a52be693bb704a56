import { SUBJECT_COLORS } from '../../theme/colors';
import { buildExam, buildSubject } from './records';

/** Builds subjects in the order given. Each entry is a name, or the overrides of `buildSubject`. */
export function buildOrderedSubjects(entries) {
  return entries.map((entry, sortIndex) =>
    buildSubject({
      sortIndex,
      colour: SUBJECT_COLORS[sortIndex % SUBJECT_COLORS.length].light,
      ...(typeof entry === 'string' ? { name: entry } : entry),
    }),
  );
}

/** Builds "Subject 1" to "Subject `count`". */
export function buildNumberedSubjects(count) {
  return buildOrderedSubjects(Array.from({ length: count }, (_, index) => `Subject ${index + 1}`));
}

export function buildExams(count, overrides) {
  return Array.from({ length: count }, () => buildExam(overrides));
}

export function listNames(subjects) {
  return subjects.map((subject) => subject.name);
}
