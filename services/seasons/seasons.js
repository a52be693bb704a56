import { addDaysToDate } from '../../utils/dates';
import { findById, sortByStart } from '../../utils/records';

/** Returns true when `date` is on or after `seasonStart`, or when no season has been started. */
export function isInSeason(date, seasonStart) {
  return !seasonStart || date >= seasonStart;
}

/** Returns the `planSettings.lastExam` of a plan that is generated for `exams`. */
export function getLastExamReference(exams) {
  const lastExam = sortByStart(exams).at(-1);
  return lastExam ? { id: lastExam.id, date: lastExam.date } : null;
}

/**
 * Returns the `seasonStart` to offer when generating on `today`: the day after the previous plan's
 * last exam, once that exam has passed. Otherwise returns null.
 */
export function findNewSeasonStart({ exams, planSettings }, today) {
  const { lastExam, seasonStart } = planSettings;
  if (!lastExam) return null;
  // The exam may have been moved or deleted since.
  const { date } = findById(exams, lastExam.id) ?? lastExam;
  return date < today && isInSeason(date, seasonStart) ? addDaysToDate(date, 1) : null;
}

/** Returns the first date after the earlier seasons, or null while the first is still running. */
export function findCurrentSeasonStart(data, today) {
  return findNewSeasonStart(data, today) ?? data.planSettings.seasonStart;
}
