import { subDays } from 'date-fns/subDays';

import { createDefaultData } from '../../services/storage/defaultData';
import { createSubject } from '../../services/subjects/createSubject';
import { addStudyHistory } from './addStudyHistory';
import { listSampleExams } from './sampleExams';

const DAYS_SINCE_PLAN_START = 21;

const PRIORITY_BY_SUBJECT_NAME = {
  Maths: 'high',
  Biology: 'high',
  English: 'medium',
  Chemistry: 'medium',
  History: 'low',
  French: 'low',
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
  for (const [name, priority] of Object.entries(PRIORITY_BY_SUBJECT_NAME)) {
    subjects.push({ ...createSubject({ name, subjects, now }), id: name.toLowerCase(), priority });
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

/** Returns every collection of a learner who is halfway through an exam season at `now`. */
export function createDemoData(now) {
  const planStartedAt = subDays(now, DAYS_SINCE_PLAN_START);
  const defaultData = createDefaultData(planStartedAt);

  const data = {
    ...defaultData,
    subjects: createDemoSubjects(planStartedAt),
    exams: createDemoExams(now),
    availabilitySlots: SLOT_ROWS.map(([weekday, startTime, endTime]) => ({
      id: `slot-${weekday}`,
      weekday,
      startTime,
      endTime,
    })),
    appSettings: { ...defaultData.appSettings, onboardingCompleted: true },
  };
  return addStudyHistory(data, now);
}
