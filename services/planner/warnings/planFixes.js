// A "fix" is a change of settings, with the `strategy` to regenerate with. Its `code` is one of:
//
// - 'regenerate': nothing else changes.
// - 'strategy': `strategy` is the other one, and becomes the learner's pick.
// - 'dailyMaximum': `maxDailyMin` applies to `override`, or to the plan settings when that is null.
// - 'sessionLength': `sessionMinutes` caps the subject `subjectId`, or every subject when null.
import { throwIfAborted, yieldToEventLoop } from '../../../utils/asyncTasks';
import { memoize } from '../../../utils/memoize';
import { upsertRecord } from '../../../utils/records';
import { previewPlan } from './planWarnings';

/** Longest first, so that the smallest change is tried first. */
export const SESSION_LENGTHS = [120, 90, 60, 45, 30, 20, 15];

/** Returns the collections of `data` that `fix` changes. */
export function getFixChanges(data, fix) {
  const { planSettings, availabilityOverrides, subjects } = data;
  const { code, strategy, override, maxDailyMin, subjectId, sessionMinutes } = fix;

  if (code === 'strategy') return { planSettings: { ...planSettings, strategy } };
  if (code === 'dailyMaximum') {
    return override
      ? { availabilityOverrides: upsertRecord(availabilityOverrides, { ...override, maxDailyMin }) }
      : { planSettings: { ...planSettings, maxDailyMin } };
  }
  if (code === 'sessionLength') {
    const isShortened = (subject) =>
      (subjectId === null || subject.id === subjectId) && subject.sessionMinutes > sessionMinutes;
    return {
      subjects: subjects.map((subject) =>
        isShortened(subject) ? { ...subject, sessionMinutes } : subject,
      ),
    };
  }
  return {};
}

/**
 * Returns `previewFix(fix)`, which resolves to the result of `previewPlan` for `input` with `fix`.
 * Each run of the planner is a task of its own, and none starts once `signal` is aborted.
 */
export function createFixPreviewer(input, signal) {
  // Several warnings try the same fixes.
  const previewJsonFix = memoize(async (json) => {
    await yieldToEventLoop();
    throwIfAborted(signal);
    const fix = JSON.parse(json);
    return previewPlan({ ...input, ...getFixChanges(input, fix), strategy: fix.strategy });
  });
  return (fix) => previewJsonFix(JSON.stringify(fix));
}
