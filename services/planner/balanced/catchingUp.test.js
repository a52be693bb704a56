import { createSeasons } from '../../../scripts/benchmarks/plannerSeasons';
import { followPlan } from '../../../test/planQueries';
import { addDaysToDate } from '../../../utils/dates';
import { sortByStart } from '../../../utils/records';
import { generatePlan } from '../generatePlan';

const SEED = 77;
const SEASON_COUNT = 12;

/** Returns plan inputs three days before the first exam: as followed, and with its subject skipped. */
function buildScenario(season) {
  const input = { ...season, strategy: 'balanced' };
  const [firstExam] = sortByStart(season.exams);
  const followedInput = {
    ...input,
    ...followPlan(generatePlan(input), addDaysToDate(firstExam.date, -3)),
  };
  const sessions = followedInput.sessions.map((session) =>
    session.subjectId === firstExam.subjectId && session.status === 'done'
      ? { ...session, status: 'skipped' }
      : session,
  );
  return { firstExam, followedInput, skippedInput: { ...followedInput, sessions } };
}

function countSessionsBefore(sessions, exam) {
  return sessions.filter(
    ({ subjectId, date, status }) =>
      status === 'planned' && subjectId === exam.subjectId && date < exam.date,
  ).length;
}

describe.each(createSeasons(SEED, SEASON_COUNT))('catching up in season %#', (season) => {
  const { firstExam, followedInput, skippedInput } = buildScenario(season);
  const { retainedSessions, newSessions } = generatePlan(skippedInput);

  it('takes no session from the skipped subject before its exam', () => {
    expect(countSessionsBefore(newSessions, firstExam)).toBeGreaterThanOrEqual(
      countSessionsBefore(followedInput.sessions, firstExam),
    );
  });

  it('leaves every exam at least half of the sessions that it would have had', () => {
    const baselineSessions = generatePlan(followedInput).newSessions;

    const halvedExams = season.exams.filter(
      (exam) =>
        2 * countSessionsBefore(newSessions, exam) < countSessionsBefore(baselineSessions, exam),
    );

    expect(halvedExams).toEqual([]);
  });

  it('is unchanged by regenerating at once', () => {
    const sessions = [...retainedSessions, ...newSessions];

    expect(generatePlan({ ...skippedInput, sessions }).newSessions).toEqual(newSessions);
  });
});
