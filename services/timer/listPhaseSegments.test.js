import { MS_PER_MINUTE } from '../../utils/times';
import { listPhaseSegments } from './listPhaseSegments';
import { getPhase } from './rhythms';

const rhythm = { studyMinutes: 25, breakMinutes: 5 };

/** Returns the `[minutes, fraction]` of each segment of a 45-minute session. */
function listSegments({ cycleMinutes, studiedMinutes }) {
  return listPhaseSegments({
    rhythm,
    phase: getPhase(rhythm, cycleMinutes * MS_PER_MINUTE),
    studiedMs: studiedMinutes * MS_PER_MINUTE,
    plannedMs: 45 * MS_PER_MINUTE,
  }).map(({ lengthMs, fraction }) => [lengthMs / MS_PER_MINUTE, fraction]);
}

it('fills the current break in part', () => {
  expect(listSegments({ cycleMinutes: 26, studiedMinutes: 25 })).toEqual([
    [25, 1],
    [5, 0.2],
    [20, 0],
  ]);
});

it('fills the phases before the current study phase', () => {
  expect(listSegments({ cycleMinutes: 40, studiedMinutes: 35 })).toEqual([
    [25, 1],
    [5, 1],
    [20, 0.5],
  ]);
});

it('starts the cycles after time that was logged earlier', () => {
  const segments = listSegments({ cycleMinutes: 0, studiedMinutes: 10 });

  expect(segments.map(([minutes]) => minutes)).toEqual([10, 5, 25, 5, 10]);
});
