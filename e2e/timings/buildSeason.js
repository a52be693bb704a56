import { addStudyHistory } from '../../dev/sampleData/addStudyHistory';
import { toCalendarText } from '../../dev/sampleData/createSampleTimetable';
import { addExceptions } from '../../services/availability/exceptions';
import { PRIORITIES } from '../../services/subjects/subjectOrder';
import { buildNumberedExams } from '../../test/builders/import';
import { buildAppData, buildExam, buildSlot, buildSubject } from '../../test/builders/records';
import { buildNumberedTopics } from '../../test/builders/topics';
import { SUBJECT_COLORS } from '../../theme/colors';
import { WEEKDAYS, addDaysToDate, listDates, toDateString } from '../../utils/dates';

// The large season has ten times the records of the usual one, and the most subjects allowed.
export const SEASON_SIZES = {
  usual: {
    subjectCount: 10,
    topicsPerSubject: 12,
    examCount: 22,
    shiftCount: 30,
    timetableRowCount: 50,
    pastDayCount: 28,
    futureDayCount: 56,
    freeFrom: '17:00',
  },
  large: {
    subjectCount: 50,
    topicsPerSubject: 24,
    examCount: 220,
    shiftCount: 300,
    timetableRowCount: 500,
    pastDayCount: 105,
    futureDayCount: 210,
    freeFrom: '12:30',
  },
};

const NAME_PREFIXES = ['Applied', 'Modern', 'Classical', 'Comparative', 'Experimental'];
const FIELD_NAMES = 'Physics Chemistry Biology History Music Drama Law Economics Art Geology'.split(
  ' ',
);

function buildSubjects(subjectCount) {
  return Array.from({ length: subjectCount }, (_, sortIndex) =>
    buildSubject({
      name: `${NAME_PREFIXES[sortIndex % NAME_PREFIXES.length]} ${FIELD_NAMES[Math.floor(sortIndex / NAME_PREFIXES.length)]}`,
      sortIndex,
      colour: SUBJECT_COLORS[sortIndex % SUBJECT_COLORS.length].light,
      priority: PRIORITIES[Math.floor((sortIndex * PRIORITIES.length) / subjectCount)],
    }),
  );
}

function buildExams(subjects, { examCount, futureDayCount }, today) {
  return Array.from({ length: examCount }, (_, index) => {
    const subject = subjects[index % subjects.length];
    return buildExam({
      subjectId: subject.id,
      title: `${subject.name} Paper ${Math.floor(index / subjects.length) + 1}`,
      date: addDaysToDate(
        today,
        Math.round((futureDayCount * (examCount + index)) / (2 * examCount)),
      ),
      startTime: '09:00',
      durationMin: 90,
      location: 'Main hall',
      externalRef: `exam-${index}`,
    });
  });
}

function buildNightShifts(shiftCount, today) {
  const dates = listDates(today, addDaysToDate(today, shiftCount - 1));
  return addExceptions([], { dates, times: { startTime: '22:00', endTime: '06:00' } });
}

function buildCsvText({ timetableRowCount, futureDayCount }, today) {
  const lines = buildNumberedExams(timetableRowCount, (number) => {
    const date = addDaysToDate(today, number % futureDayCount);
    return `MOD${1000 + number},Research Methods ${number},${date},09:30,Hall`;
  });
  return ['Code,Title,Date,Time,Room', ...lines].join('\n');
}

/** Returns the data and the timetable files of a season. `size` is one of SEASON_SIZES. */
export function buildSeason(size, now) {
  const today = toDateString(now);
  const subjects = buildSubjects(size.subjectCount);
  const exams = buildExams(subjects, size, today);
  const unplannedData = buildAppData({
    subjects,
    exams,
    availabilitySlots: WEEKDAYS.map((weekday) =>
      buildSlot({ weekday, startTime: size.freeFrom, endTime: '20:00' }),
    ),
    planSettings: { planStart: addDaysToDate(today, -size.pastDayCount), maxDailyMin: 600 },
  });

  return {
    unplannedData,
    plannedData: addStudyHistory(unplannedData, now),
    topics: subjects.flatMap(({ id }) =>
      buildNumberedTopics(size.topicsPerSubject, { subjectId: id }),
    ),
    nightShifts: buildNightShifts(size.shiftCount, today),
    calendarText: toCalendarText(exams),
    csvText: buildCsvText(size, today),
  };
}
