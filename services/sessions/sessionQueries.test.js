import { NOW, TODAY, buildExam, buildSession } from '../../test/builders/records';
import { toWallClock } from '../../utils/times';
import { findNextSession, findTargetExam, listMissedSessions } from './sessionQueries';

describe('findNextSession', () => {
  it('returns a session that has started but not ended', () => {
    const startedSession = buildSession({ startTime: '11:30' });

    expect(findNextSession([buildSession(), startedSession], toWallClock(NOW))).toBe(
      startedSession,
    );
  });

  it('ignores missed, done and skipped sessions', () => {
    const sessions = [
      buildSession({ startTime: '09:00' }),
      buildSession({ status: 'done' }),
      buildSession({ status: 'skipped' }),
    ];

    expect(findNextSession(sessions, toWallClock(NOW))).toBeNull();
  });
});

describe('findTargetExam', () => {
  it('ignores an exam that ended earlier that day', () => {
    const laterExam = buildExam({ date: '2027-05-11' });
    const exams = [laterExam, buildExam({ date: TODAY, startTime: '09:00' })];

    expect(findTargetExam(buildSession({ startTime: '17:00' }), exams)).toBe(laterExam);
  });

  it('ignores the exams of other subjects', () => {
    expect(findTargetExam(buildSession(), [buildExam({ subjectId: 'art' })])).toBeNull();
  });
});

describe('listMissedSessions', () => {
  const sessions = [buildSession({ date: '2027-04-08' }), buildSession({ date: '2027-04-09' })];
  const listMissed = (overrides) =>
    listMissedSessions(
      { sessions, exams: [buildExam()], planSettings: {}, ...overrides },
      toWallClock(NOW),
    );

  it('counts from seasonStart', () => {
    expect(listMissed({ planSettings: { seasonStart: '2027-04-09' } })).toEqual([sessions[1]]);
  });

  it('omits the previous plan when an exam is added after its last one has passed', () => {
    const lastExam = buildExam({ date: '2027-04-10' });

    expect(listMissed({ exams: [lastExam, buildExam()], planSettings: { lastExam } })).toEqual([]);
  });

  it('omits a subject whose exams are over', () => {
    const exams = [buildExam({ date: TODAY, startTime: '09:00' }), buildExam({ subjectId: 'art' })];

    expect(listMissed({ exams })).toEqual([]);
  });

  it('includes a subject that has no exam', () => {
    expect(listMissed({ exams: [] })).toEqual(sessions);
  });
});
