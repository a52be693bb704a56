import { addStudyHistory } from '../../dev/sampleData/addStudyHistory';
import { toCalendarText } from '../../dev/sampleData/createSampleTimetable';
import { PRIORITIES } from '../../services/subjects/subjectOrder';
import { buildAppData, buildExam, buildSlot, buildSubject } from '../../test/builders/records';
import { SUBJECT_COLORS } from '../../theme/colors';
import { WEEKDAYS, addDaysToDate, toDateString } from '../../utils/dates';

// The large season has ten times the exams, sessions and logs, and the most subjects allowed.
export const SEASON_SIZES = {
  usual: {
    subjectCount: 10,
    examCount: 22,
    pastDayCount: 28,
    futureDayCount: 56,
    freeFrom: '17:00',
  },
  large: {
    subjectCount: 50,
    examCount: 220,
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

/** Returns a season's data before and after a plan was generated, and its timetable file. */
export function buildSeason(
  { subjectCount, examCount, pastDayCount, futureDayCount, freeFrom },
  now,
) {
  const today = toDateString(now);
  const subjects = buildSubjects(subjectCount);
  const exams = Array.from({ length: examCount }, (_, index) => {
    const subject = subjects[index % subjectCount];
    return buildExam({
      subjectId: subject.id,
      title: `${subject.name} Paper ${Math.floor(index / subjectCount) + 1}`,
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
  const unplannedData = buildAppData({
    subjects,
    exams,
    availabilitySlots: WEEKDAYS.map((weekday) =>
      buildSlot({ weekday, startTime: freeFrom, endTime: '20:00' }),
    ),
    planSettings: { planStart: addDaysToDate(today, -pastDayCount), maxDailyMin: 600 },
  });

  return {
    unplannedData,
    plannedData: addStudyHistory(unplannedData, now),
    timetableText: toCalendarText(exams),
  };
}
