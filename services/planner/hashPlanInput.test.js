import { buildPlannableData } from '../../test/builders/planner';
import {
  buildExam,
  buildException,
  buildOverride,
  buildSession,
  buildSubject,
  buildWeekdaySlots,
} from '../../test/builders/records';
import { hashPlanInput } from './hashPlanInput';

const getHash = (overrides) => hashPlanInput(buildPlannableData(overrides));

it.each([
  ['priority', { subjects: [buildSubject({ priority: 'high' })] }],
  ['drag order', { subjects: [buildSubject({ sortIndex: 1 })] }],
  ['session length', { subjects: [buildSubject({ sessionMinutes: 30 })] }],
  ['window start', { subjects: [buildSubject({ windowStart: '2027-04-20' })] }],
  ['window end', { subjects: [buildSubject({ windowEnd: '2027-04-20' })] }],
  ['exam date', { exams: [buildExam({ date: '2027-04-28' })] }],
  ['exam time', { exams: [buildExam({ startTime: '09:00' })] }],
  ['slots', { availabilitySlots: buildWeekdaySlots({ endTime: '19:30' }) }],
  ['exceptions', { availabilityExceptions: [buildException('2027-04-20')] }],
  ['overrides', { availabilityOverrides: [buildOverride()] }],
  ['plan start', { planSettings: { planStart: '2027-04-20' } }],
  ['daily maximum', { planSettings: { maxDailyMin: 60 } }],
  ['target', { subjects: [buildSubject({ targetMinutes: 600 })] }],
  ['season start', { planSettings: { seasonStart: '2027-04-01' } }],
  ['break', { planSettings: { breakMin: 0 } }],
])('changes with the %s', (_, overrides) => {
  expect(getHash(overrides)).not.toBe(getHash());
});

it.each([
  ['a subject name', { subjects: [buildSubject({ id: 'maths', name: 'Algebra' })] }],
  ['a colour', { subjects: [buildSubject({ colour: '#1B7F45' })] }],
  ['an exam title and location', { exams: [buildExam({ title: 'Final', location: 'Hall' })] }],
  ['the order of slots', { availabilitySlots: buildWeekdaySlots().reverse() }],
  ['sessions', { sessions: [buildSession()] }],
  ['the picked strategy', { planSettings: { strategy: 'balanced' } }],
])('ignores %s', (_, overrides) => {
  expect(getHash(overrides)).toBe(getHash());
});

it('changes with the times of an exception', () => {
  const getBusyHash = (startTime, endTime) =>
    getHash({ availabilityExceptions: [{ ...buildException('2027-04-20'), startTime, endTime }] });

  expect(getBusyHash('17:00', '18:00')).not.toBe(getBusyHash('17:00', '19:00'));
});

it('ignores the order of exams', () => {
  const exams = [buildExam(), buildExam({ date: '2027-05-04' })];

  expect(getHash({ exams: [...exams].reverse() })).toBe(getHash({ exams }));
});
