import { selectPlanRange } from '../../services/export/planSelection';
import { MAX_TOPIC_TITLE_LENGTH } from '../../services/limits';
import { createTopicLookup } from '../../services/topics/topicLookup';
import { SUBJECT_COLORS } from '../../theme/colors';
import { listDates } from '../../utils/dates';
import { padTwoDigits } from '../../utils/text';
import { addMinutesToTime } from '../../utils/times';
import { TODAY, buildAppData, buildExam, buildSession, buildSubject, buildTopic } from './records';

export const THIS_WEEK = { startDate: '2027-04-12', endDate: '2027-04-18' };
export const THIS_MONTH = { startDate: '2027-04-01', endDate: '2027-04-30' };
/** Takes six rows whether weeks start on Monday or on Sunday. */
export const SIX_WEEK_MONTH = { startDate: '2027-05-01', endDate: '2027-05-31' };

/** Holds characters that are special in HTML and in iCalendar. */
export const MARKUP_NAME = '<b>R&D</b>, "A;B"';

export function buildSelection({ range = THIS_WEEK, ...collections } = {}) {
  const plan = buildAppData({ subjects: [buildSubject()], ...collections });
  return selectPlanRange(plan, range, createTopicLookup(plan, TODAY));
}

/**
 * Returns `{ subjects, exams, sessions }` with records on every day of `range`. The subjects' names
 * have 60 characters and differ only in the last two.
 */
export function buildDensePlan({ range, sessionsPerDay, examsPerDay = 0, subjectCount = 6 }) {
  const subjects = Array.from({ length: subjectCount }, (_, sortIndex) =>
    buildSubject({
      name: `Advanced Mathematics with Mechanics and Numerical Methods ${padTwoDigits(sortIndex)}`,
      colour: SUBJECT_COLORS[sortIndex % SUBJECT_COLORS.length].light,
      sortIndex,
    }),
  );
  const listRecordFields = (recordsPerDay) =>
    listDates(range.startDate, range.endDate).flatMap((date, dayIndex) =>
      Array.from({ length: recordsPerDay }, (_, index) => ({
        subjectId: subjects[(dayIndex + index) % subjectCount].id,
        date,
        startTime: addMinutesToTime('08:00', index * 20),
      })),
    );

  return {
    subjects,
    exams: listRecordFields(examsPerDay).map(buildExam),
    sessions: listRecordFields(sessionsPerDay).map((fields) =>
      buildSession({ ...fields, minutes: 15 }),
    ),
  };
}

/** Selects a `buildDensePlan` whose topics have titles of the maximum length. */
export function buildDenseSelection({ range = SIX_WEEK_MONTH, topicsPerSubject = 0, ...options }) {
  const plan = buildDensePlan({ range, ...options });
  const topics = plan.subjects.flatMap(({ id }) =>
    Array.from({ length: topicsPerSubject }, (_, sortIndex) => {
      const title = `${sortIndex}`.padEnd(MAX_TOPIC_TITLE_LENGTH, ' Momentum and WORK').trim();
      return buildTopic({ subjectId: id, title, sortIndex });
    }),
  );
  return buildSelection({ range, topics, ...plan });
}
