// A "rhythm" is `{ studyMinutes, breakMinutes }`, or null for continuous study. A "cycle" is one
// study phase and its break, and `cycleMs` is a time since the start of a cycle.
import { MS_PER_MINUTE } from '../../utils/times';

const PRESET_RHYTHMS = {
  continuous: null,
  short: { studyMinutes: 25, breakMinutes: 5 },
  long: { studyMinutes: 50, breakMinutes: 10 },
};

export const RHYTHM_NAMES = [...Object.keys(PRESET_RHYTHMS), 'custom'];

/** Returns the rhythm that the app settings select. */
export function getRhythm({ rhythmName, customRhythm }) {
  return rhythmName === 'custom' ? customRhythm : PRESET_RHYTHMS[rhythmName];
}

/** Returns "Continuous" or "25/5". */
export function getRhythmLabel(rhythm, t) {
  return rhythm ? t('timer.rhythm.lengths', rhythm) : t('timer.rhythm.continuous');
}

/** Returns "No breaks" or "25 min study, 5 min break". */
export function describeRhythm(rhythm, { t, formatter }) {
  if (!rhythm) return t('timer.rhythm.noBreaks');
  return t('timer.rhythm.description', {
    study: formatter.formatDuration(rhythm.studyMinutes),
    break: formatter.formatDuration(rhythm.breakMinutes),
  });
}

export function getRhythmLengths({ studyMinutes, breakMinutes }) {
  const studyMs = studyMinutes * MS_PER_MINUTE;
  const breakMs = breakMinutes * MS_PER_MINUTE;
  return { studyMs, breakMs, cycleLengthMs: studyMs + breakMs };
}

/** Returns `cycleMs` without its whole cycles. */
export function wrapCycleMs(rhythm, cycleMs) {
  return rhythm ? cycleMs % getRhythmLengths(rhythm).cycleLengthMs : 0;
}

/** Returns the study time within `cycleMs`. */
export function toStudiedMs(rhythm, cycleMs) {
  if (!rhythm) return cycleMs;
  const { studyMs, cycleLengthMs } = getRhythmLengths(rhythm);
  return Math.floor(cycleMs / cycleLengthMs) * studyMs + Math.min(cycleMs % cycleLengthMs, studyMs);
}

/** Returns the earliest `cycleMs` that holds the positive `studiedMs`. */
export function toCycleMs(rhythm, studiedMs) {
  if (!rhythm) return studiedMs;
  const { studyMs, breakMs } = getRhythmLengths(rhythm);
  return studiedMs + (Math.ceil(studiedMs / studyMs) - 1) * breakMs;
}

/** Returns the `{ isBreak, elapsedMs, remainingMs }` of the phase at `cycleMs`. */
export function getPhase(rhythm, cycleMs) {
  if (!rhythm) return { isBreak: false, elapsedMs: cycleMs, remainingMs: Infinity };
  const { studyMs, cycleLengthMs } = getRhythmLengths(rhythm);
  const offsetMs = cycleMs % cycleLengthMs;
  return offsetMs < studyMs
    ? { isBreak: false, elapsedMs: offsetMs, remainingMs: studyMs - offsetMs }
    : { isBreak: true, elapsedMs: offsetMs - studyMs, remainingMs: cycleLengthMs - offsetMs };
}
