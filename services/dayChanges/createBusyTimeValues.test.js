import { TODAY, buildAppData, buildWeekdaySlots } from '../../test/builders/records';
import { toMinuteOfDay } from '../../utils/times';
import { createBusyTimeValues } from './createBusyTimeValues';

it.each([
  ['12:00', '17:00', '18:00'],
  ['18:20', '18:00', '19:00'],
  ['23:50', '23:00', '24:00'],
])('at %s suggests %s to %s on a day that is free from 17:00', (time, startTime, endTime) => {
  const data = buildAppData({ availabilitySlots: buildWeekdaySlots() });
  const wallClock = { date: TODAY, minuteOfDay: toMinuteOfDay(time) };

  expect(createBusyTimeValues(TODAY, data, wallClock)).toEqual({
    dates: [TODAY],
    startTime,
    endTime,
  });
});
