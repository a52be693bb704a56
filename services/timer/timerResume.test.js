import { NOW, buildAppData, buildSession, buildSubject } from '../../test/builders/records';
import { buildPausedTimer } from '../../test/builders/timer';
import { toInstant } from '../../utils/times';
import { resolveTimerResume } from './timerResume';

const YESTERDAY = '2027-04-12';
const YESTERDAY_START = toInstant(YESTERDAY, '17:00').toISOString();

function resumeTimer(minutes, { sessions = [], ...overrides } = {}) {
  const timer = buildPausedTimer(minutes, { startedAt: YESTERDAY_START, ...overrides });
  return resolveTimerResume(buildAppData({ subjects: [buildSubject()], sessions, timer }), NOW);
}

it('saves nothing on the date of the start', () => {
  expect(resumeTimer(20, { startedAt: NOW.toISOString() })).not.toHaveProperty('logs');
});

describe('on a later date', () => {
  it('saves the counted minutes on the date of the start', () => {
    expect(resumeTimer(20).logs).toMatchObject([{ startedAt: YESTERDAY_START, minutes: 20 }]);
  });

  it.each([0.5, 20.5])('counts on from now, with the seconds left of %d minutes', (minutes) => {
    expect(resumeTimer(minutes).timer).toMatchObject({
      startedAt: NOW.toISOString(),
      resumedAt: NOW.toISOString(),
      accumulatedMs: 30_000,
    });
  });

  it('continues the session that the counted minutes reached', () => {
    const sessions = ['17:00', '17:55'].map((startTime) =>
      buildSession({ date: YESTERDAY, startTime }),
    );

    const { timer } = resumeTimer(65, { sessions, sessionId: sessions[0].id });

    expect(timer.sessionId).toBe(sessions[1].id);
  });

  it('leaves an overrun for Stop to question', () => {
    expect(resumeTimer(600)).not.toHaveProperty('logs');
  });
});
