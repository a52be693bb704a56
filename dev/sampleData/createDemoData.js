import { subDays } from 'date-fns/subDays';

import { createDefaultData } from '../../services/storage/defaultData';
import { createSubject } from '../../services/subjects/createSubject';
import { addDaysToDate, toDateString } from '../../utils/dates';
import { addStudyHistory } from './addStudyHistory';
import { listSampleExams } from './sampleExams';
import { listSampleTopics } from './sampleTopics';

const DAYS_SINCE_PLAN_START = 21;
const DAYS_UNTIL_BUSY_TIME = 2;

const FIELDS_BY_SUBJECT_NAME = {
  Maths: { priority: 'high', targetMinutes: 27 * 60 },
  Biology: { priority: 'high', targetMinutes: 24 * 60 },
  English: { priority: 'medium' },
  Chemistry: { priority: 'medium' },
  History: { priority: 'low' },
  French: { priority: 'low' },
};

// Weekday, start time, end time.
const SLOT_ROWS = [
  [1, '16:00', '19:00'],
  [2, '16:00', '19:00'],
  [3, '16:00', '19:00'],
  [4, '16:00', '19:00'],
  [5, '16:00', '18:00'],
  [6, '10:00', '13:00'],
  [7, '14:00', '16:00'],
];

function createDemoSubjects(now) {
  const subjects = [];
  for (const [name, fields] of Object.entries(FIELDS_BY_SUBJECT_NAME)) {
    subjects.push({ ...createSubject({ name, subjects, now }), id: name.toLowerCase(), ...fields });
  }
  return subjects;
}

function createDemoExams(now) {
  return listSampleExams(now).map(({ subjectName, ...exam }) => ({
    ...exam,
    id: exam.externalRef,
    subjectId: subjectName.toLowerCase(),
    source: 'imported',
    code: null,
    importKey: null,
  }));
}

function createDemoBusyTime(now) {
  const date = addDaysToDate(toDateString(now), DAYS_UNTIL_BUSY_TIME);
  return { id: 'busy-time', date, startTime: '16:00', endTime: '17:30' };
}

/** Returns every collection of a learner who is halfway through an exam season at `now`. */
export function createDemoData(now) {
  const planStartedAt = subDays(now, DAYS_SINCE_PLAN_START);
  const defaultData = createDefaultData(planStartedAt);

  const data = {
    ...defaultData,
    subjects: createDemoSubjects(planStartedAt),
    exams: createDemoExams(now),
    topics: listSampleTopics(),
    availabilitySlots: SLOT_ROWS.map(([weekday, startTime, endTime]) => ({
      id: `slot-${weekday}`,
      weekday,
      startTime,
      endTime,
    })),
    availabilityExceptions: [createDemoBusyTime(now)],
    appSettings: {
      ...defaultData.appSettings,
      onboardingCompleted: true,
      remindersOffered: true,
      rhythmName: 'short',
    },
  };
  return addStudyHistory(data, now);
}
