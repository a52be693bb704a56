import { SUBJECT_COLORS } from '../../theme/colors';
import { createId } from '../../utils/records';

const DEFAULT_SESSION_MINUTES = 45;

/** Returns the first palette colour that `subjects` use least. */
export function getNextSubjectColour(subjects) {
  const usageCounts = SUBJECT_COLORS.map(
    ({ light }) => subjects.filter((subject) => subject.colour === light).length,
  );
  return SUBJECT_COLORS[usageCounts.indexOf(Math.min(...usageCounts))].light;
}

/**
 * Returns an unsaved subject with the defaults for a learner who already has `subjects`.
 * `lastSessionMinutes` is the session length that they chose last, if any.
 */
export function createSubject({ name, subjects, lastSessionMinutes, now }) {
  return {
    id: createId(),
    name,
    colour: getNextSubjectColour(subjects),
    priority: 'medium',
    sortIndex: subjects.length,
    sessionMinutes: lastSessionMinutes ?? DEFAULT_SESSION_MINUTES,
    targetMinutes: null,
    windowStart: null,
    windowEnd: null,
    createdAt: now.toISOString(),
  };
}
