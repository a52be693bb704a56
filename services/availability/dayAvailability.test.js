import { buildPlannableData } from '../../test/builders/planner';
import {
  buildException,
  buildOverride,
  buildSlot,
  buildWeekdaySlots,
} from '../../test/builders/records';
import { toRange } from '../../utils/timeRanges';
import { getDayAvailability } from './dayAvailability';

const MONDAY = '2027-04-19';

const getMonday = (overrides) => getDayAvailability(buildPlannableData(overrides), MONDAY);
const buildRange = (startTime, endTime) => toRange({ startTime, endTime });
const buildBusyTime = (startTime, endTime) => ({ ...buildException(MONDAY), startTime, endTime });

it('uses the weekly slots and daily maximum by default', () => {
  expect(getMonday()).toEqual({
    freeRanges: [buildRange('17:00', '19:00')],
    busyRanges: [],
    isDayOff: false,
    maxDailyMin: 180,
    override: null,
  });
});

it('uses the slots and daily maximum of an override on its dates', () => {
  const override = buildOverride();

  expect(getMonday({ availabilityOverrides: [override] })).toMatchObject({
    freeRanges: [buildRange('10:00', '13:00')],
    maxDailyMin: 240,
    override,
  });
});

it('selects the shorter of two nested overrides, in either order', () => {
  const outer = buildOverride({ startDate: '2027-04-01', endDate: '2027-05-31' });
  const inner = buildOverride({ slots: buildWeekdaySlots() });

  expect(getMonday({ availabilityOverrides: [outer, inner] }).override).toBe(inner);
  expect(getMonday({ availabilityOverrides: [inner, outer] }).override).toBe(inner);
});

it('blocks the whole day for an exception without times', () => {
  expect(getMonday({ availabilityExceptions: [buildException(MONDAY)] })).toMatchObject({
    freeRanges: [],
    isDayOff: true,
  });
});

it('blocks only the ranges of exceptions that have times', () => {
  const availabilityExceptions = [buildBusyTime('18:30', '24:00'), buildBusyTime('17:30', '18:00')];

  expect(getMonday({ availabilityExceptions })).toMatchObject({
    freeRanges: [buildRange('17:00', '17:30'), buildRange('18:00', '18:30')],
    busyRanges: [buildRange('17:30', '18:00'), buildRange('18:30', '24:00')],
    isDayOff: false,
  });
});

it('accepts a slot that ends at 24:00', () => {
  const availabilitySlots = [buildSlot({ startTime: '23:00', endTime: '24:00' })];

  expect(getMonday({ availabilitySlots }).freeRanges).toEqual([
    { startMinute: 1380, endMinute: 1440 },
  ]);
});
