import { buildPlanInput, buildPlannableData } from '../../test/builders/planner';
import {
  NOW,
  TODAY,
  buildExam,
  buildOverride,
  buildSession,
  buildSubject,
} from '../../test/builders/records';
import { findBlockerCode, hasPlan } from './planStatus';

describe('findBlockerCode', () => {
  const pastOverride = buildOverride({ startDate: '2027-04-01', endDate: '2027-04-12' });

  it.each([
    [null, 'an exam and a slot', {}],
    [
      null,
      'slots only in an override',
      { availabilitySlots: [], availabilityOverrides: [buildOverride()] },
    ],
    ['noExamsOrAvailability', 'neither', { exams: [], availabilitySlots: [] }],
    ['noExams', 'no exam', { exams: [] }],
    [
      'allExamsPast',
      'an exam that ended this morning',
      { exams: [buildExam({ date: TODAY, startTime: '09:00' })] },
    ],
    ['noAvailability', 'no slot', { availabilitySlots: [] }],
    [
      'noAvailability',
      'slots only in a past override',
      { availabilitySlots: [], availabilityOverrides: [pastOverride] },
    ],
  ])('returns %s with %s', (expectedCode, _, overrides) => {
    expect(findBlockerCode(buildPlanInput(overrides))).toBe(expectedCode);
  });
});

describe('hasPlan', () => {
  const planSettings = { generatedAt: NOW.toISOString() };
  const newerSubject = buildSubject({ createdAt: '2027-09-01T09:00:00.000Z' });

  it.each([
    [false, 'before the first generation', {}],
    [true, 'with a session', { sessions: [buildSession()] }],
    [true, 'after every session is deleted', { planSettings }],
    [false, 'after every subject is deleted', { planSettings, subjects: [] }],
    [false, 'with only subjects added since', { planSettings, subjects: [newerSubject] }],
  ])('is %s %s', (expected, _, overrides) => {
    expect(hasPlan(buildPlannableData(overrides))).toBe(expected);
  });
});
