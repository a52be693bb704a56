import { NOW, TODAY, buildExam, buildSession } from '../../test/builders/records';
import { toWallClock } from '../../utils/times';
import { findNextSession, findTargetExam, getSessionPosition } from './sessionQueries';

describe('findNextSession', () => {
  it('returns a session that has started but not ended', () => {
    const startedSession = buildSession({ startTime: '11:30' });

    expect(findNextSession([buildSession(), startedSession], toWallClock(NOW))).toBe(
      startedSession,
    );
  });

  it('passes over missed, done and skipped sessions', () => {
    const sessions = [
      buildSession({ startTime: '09:00' }),
      buildSession({ status: 'done' }),
      buildSession({ status: 'skipped' }),
    ];

    expect(findNextSession(sessions, toWallClock(NOW))).toBeNull();
  });
});

describe('findTargetExam', () => {
  it('passes over an exam that ended earlier that day', () => {
    const laterExam = buildExam({ date: '2027-05-11' });
    const exams = [laterExam, buildExam({ date: TODAY, startTime: '09:00' })];

    expect(findTargetExam(buildSession({ startTime: '17:00' }), exams)).toBe(laterExam);
  });

  it('ignores the exams of other subjects', () => {
    expect(findTargetExam(buildSession(), [buildExam({ subjectId: 'art' })])).toBeNull();
  });
});

describe('getSessionPosition', () => {
  it('counts only the unskipped sessions of the same subject', () => {
    const session = buildSession();
    const sessions = [
      buildSession({ date: '2027-04-20' }),
      session,
      buildSession({ date: '2027-04-10', status: 'done' }),
      buildSession({ date: '2027-04-11', status: 'skipped' }),
      buildSession({ date: '2027-04-12', subjectId: 'art' }),
    ];

    expect(getSessionPosition(session, sessions)).toEqual({ position: 2, total: 3 });
  });
});
