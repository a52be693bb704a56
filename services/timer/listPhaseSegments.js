import { getRhythmLengths } from './rhythms';

/**
 * Returns the study phases and breaks that make up `plannedMs`, as `{ lengthMs, fraction }`,
 * where `fraction` has passed. `phase` comes from `getPhase`, and `studiedMs` includes earlier logs.
 */
export function listPhaseSegments({ rhythm, phase, studiedMs, plannedMs }) {
  const { studyMs, breakMs } = getRhythmLengths(rhythm);
  // The studied time at which the current or next break starts.
  const breakStartMs = phase.isBreak ? studiedMs : studiedMs + phase.remainingMs;

  function getBreakFraction(startMs) {
    if (startMs < breakStartMs) return 1;
    return startMs === breakStartMs && phase.isBreak ? phase.elapsedMs / breakMs : 0;
  }

  const segments = [];
  let startMs = 0;
  let endMs = breakStartMs % studyMs || studyMs;
  while (startMs < plannedMs) {
    const lengthMs = Math.min(endMs, plannedMs) - startMs;
    const fraction = Math.min(1, Math.max(0, (studiedMs - startMs) / lengthMs));
    segments.push({ lengthMs, fraction });
    if (endMs < plannedMs) {
      segments.push({ lengthMs: breakMs, fraction: getBreakFraction(endMs) });
    }
    startMs = endMs;
    endMs += studyMs;
  }
  return segments;
}
