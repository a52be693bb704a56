import fc from 'fast-check';

import { buildSlot } from '../../test/builders/records';
import { toMinuteOfDay } from '../../utils/times';
import { getWeeklyMinutes } from './getWeeklyMinutes';
import { CELL_MINUTES, GRID_RANGE, applyStroke } from './gridCells';
import { OVERRIDE_PRESETS, PRESETS, togglePreset } from './presets';
import { addSelection, addTimes, getDayRanges, setDayRanges, toSlots, toWeek } from './week';

const EMPTY_WEEK = toWeek([]);

// A row is `[weekday, startTime, endTime]`.
function buildWeek(...rows) {
  return toWeek(
    rows.map(([weekday, startTime, endTime]) => buildSlot({ weekday, startTime, endTime })),
  );
}

function listRows(week) {
  return toSlots(week).map((slot) => [slot.weekday, slot.startTime, slot.endTime]);
}

function buildCell(weekday, time) {
  return { weekday, startMinute: toMinuteOfDay(time) };
}

function tapCell(week, cell) {
  return applyStroke(week, { startCell: cell, endCell: cell });
}

describe('toWeek', () => {
  it('joins slots that touch or overlap', () => {
    const week = buildWeek([1, '18:00', '19:00'], [1, '17:00', '18:00'], [1, '17:30', '17:45']);

    expect(listRows(week)).toEqual([[1, '17:00', '19:00']]);
  });
});

describe('applyStroke', () => {
  it('joins a tapped cell to its neighbours', () => {
    const week = buildWeek([1, '17:00', '17:30'], [1, '18:00', '19:00']);

    expect(listRows(tapCell(week, buildCell(1, '17:30')))).toEqual([[1, '17:00', '19:00']]);
  });

  it('splits a range at a tapped cell', () => {
    const week = buildWeek([1, '17:00', '19:00']);

    expect(listRows(tapCell(week, buildCell(1, '17:30')))).toEqual([
      [1, '17:00', '17:30'],
      [1, '18:00', '19:00'],
    ]);
  });

  it('fills a cell that is partly available', () => {
    const week = buildWeek([1, '17:15', '19:00']);

    expect(listRows(tapCell(week, buildCell(1, '17:00')))).toEqual([[1, '17:00', '19:00']]);
  });

  it('paints a rectangle that is dragged up and to the left', () => {
    const stroke = { startCell: buildCell(7, '22:30'), endCell: buildCell(6, '21:00') };

    expect(listRows(applyStroke(EMPTY_WEEK, stroke))).toEqual([
      [6, '21:00', '23:00'],
      [7, '21:00', '23:00'],
    ]);
  });

  it('only erases when it starts on an available cell', () => {
    const week = buildWeek([1, '17:00', '19:00']);
    const stroke = { startCell: buildCell(1, '18:00'), endCell: buildCell(2, '20:00') };

    expect(listRows(applyStroke(week, stroke))).toEqual([[1, '17:00', '18:00']]);
  });

  it('leaves available exactly the cells tapped an odd number of times', () => {
    const cellArbitrary = fc.record({
      weekday: fc.integer({ min: 1, max: 2 }),
      startMinute: fc.nat(8).map((rowIndex) => GRID_RANGE.startMinute + rowIndex * CELL_MINUTES),
    });

    fc.assert(
      fc.property(fc.array(cellArbitrary, { size: 'medium' }), (cells) => {
        const expectedKeys = new Set();
        for (const key of cells.map((cell) => JSON.stringify(cell))) {
          if (!expectedKeys.delete(key)) expectedKeys.add(key);
        }

        const week = cells.reduce(tapCell, EMPTY_WEEK);

        expect(getWeeklyMinutes(toSlots(week))).toBe(expectedKeys.size * CELL_MINUTES);
      }),
      { seed: 1 },
    );
  });
});

describe('togglePreset', () => {
  const weekends = PRESETS.find(({ name }) => name === 'weekends');

  it('adds its hours to those already marked', () => {
    const week = buildWeek([6, '09:00', '13:00']);

    expect(listRows(togglePreset(week, weekends).week)).toEqual([
      [6, '09:00', '13:00'],
      [7, '10:00', '13:00'],
    ]);
  });

  it('removes only its own hours when all are marked', () => {
    const week = buildWeek([6, '09:00', '13:00'], [7, '10:00', '13:00']);

    expect(listRows(togglePreset(week, weekends).week)).toEqual([[6, '09:00', '10:00']]);
  });

  it('keeps the hours marked by hand when it is turned on and off', () => {
    const week = buildWeek([6, '09:00', '11:00'], [7, '12:00', '12:30']);
    const result = togglePreset(week, weekends);

    expect(togglePreset(result.week, weekends, result.addedWeek).week).toEqual(week);
  });

  it.each(OVERRIDE_PRESETS)('removes $name without affecting another preset', (preset) => {
    const otherPresets = OVERRIDE_PRESETS.filter((other) => other !== preset);

    const { week } = togglePreset(OVERRIDE_PRESETS.reduce(addSelection, EMPTY_WEEK), preset);

    expect(week).toEqual(otherPresets.reduce(addSelection, EMPTY_WEEK));
  });
});

describe('addTimes', () => {
  it('splits Sunday night between Sunday and Monday', () => {
    const week = addTimes(EMPTY_WEEK, 7, { startTime: '23:30', endTime: '01:00' });

    expect(listRows(week)).toEqual([
      [1, '00:00', '01:00'],
      [7, '23:30', '24:00'],
    ]);
  });
});

describe('setDayRanges', () => {
  it('replaces the ranges of the given days only', () => {
    const week = buildWeek([1, '17:00', '19:00'], [2, '08:00', '09:00'], [3, '10:00', '11:00']);

    expect(listRows(setDayRanges(week, [2], getDayRanges(week, 1)))).toEqual([
      [1, '17:00', '19:00'],
      [2, '17:00', '19:00'],
      [3, '10:00', '11:00'],
    ]);
  });
});
