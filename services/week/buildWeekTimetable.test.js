import {
  TODAY,
  buildAppData,
  buildExam,
  buildException,
  buildSession,
  buildWeekdaySlots,
} from '../../test/builders/records';
import { toRange } from '../../utils/timeRanges';
import { buildWeekTimetable } from './buildWeekTimetable';

const WEEK_RANGE = { startDate: '2027-04-12', endDate: '2027-04-18' };

function buildTimetable(collections) {
  return buildWeekTimetable(WEEK_RANGE, buildAppData(collections));
}

function buildToday(collections) {
  return buildTimetable(collections).days.find((day) => day.date === TODAY);
}

describe('the hours', () => {
  it('hold the exams, sessions and free time of the week', () => {
    const timetable = buildTimetable({
      exams: [buildExam({ date: '2027-04-15', startTime: '09:30' })],
      sessions: [buildSession({ date: '2027-04-19', startTime: '05:00' })],
      availabilitySlots: buildWeekdaySlots({ endTime: '19:30' }),
    });

    expect(timetable).toMatchObject({ startHour: 9, endHour: 20 });
  });

  it.each([
    ['00:00', 0, 5],
    ['17:00', 15, 20],
    ['23:15', 19, 24],
  ])('around one session at %s run from %i to %i', (startTime, startHour, endHour) => {
    const sessions = [buildSession({ startTime })];

    expect(buildTimetable({ sessions })).toMatchObject({ startHour, endHour });
  });

  it('are the daytime in an empty week', () => {
    expect(buildTimetable({})).toMatchObject({ startHour: 9, endHour: 17 });
  });

  it('end at midnight when an exam passes it', () => {
    const exams = [buildExam({ date: TODAY, startTime: '12:00', durationMin: 1440 })];

    expect(buildTimetable({ exams }).endHour).toBe(24);
  });

  it('clip busy time', () => {
    const { blocks } = buildToday({
      availabilityExceptions: [buildException(TODAY, { startTime: '00:00', endTime: '10:00' })],
    });

    expect(blocks[0].range).toEqual(toRange({ startTime: '09:00', endTime: '10:00' }));
  });
});

it('puts overlapping sessions in separate lanes, and the others in one', () => {
  const sessions = ['16:00', '16:30', '16:45', '17:30'].map((startTime) =>
    buildSession({ startTime }),
  );

  const { blocks } = buildToday({ sessions });

  expect(blocks.map(({ laneIndex, laneCount }) => [laneIndex, laneCount])).toEqual([
    [0, 2],
    [1, 2],
    [0, 2],
    [0, 1],
  ]);
});

it('offers the free time that starts a break after a session', () => {
  const { blocks } = buildToday({
    sessions: [buildSession({ startTime: '17:00' })],
    availabilitySlots: buildWeekdaySlots(),
  });

  expect(blocks[1]).toMatchObject({
    type: 'open',
    range: toRange({ startTime: '17:55', endTime: '19:00' }),
  });
});

it('does not offer free time that is shorter than the shortest session', () => {
  const { blocks } = buildToday({
    sessions: [buildSession({ startTime: '17:00', minutes: 100 })],
    availabilitySlots: buildWeekdaySlots(),
  });

  expect(blocks.map((block) => block.type)).toEqual(['session']);
});

it('lists an exam without a start time apart from the blocks', () => {
  const exams = [buildExam({ date: TODAY })];

  expect(buildToday({ exams })).toMatchObject({ untimedExams: exams, blocks: [] });
});

it('totals the sessions that are not skipped', () => {
  const sessions = ['planned', 'done', 'skipped'].map((status) => buildSession({ status }));

  expect(buildTimetable({ sessions }).totalMinutes).toBe(90);
});
