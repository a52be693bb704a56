import { act, screen } from '@testing-library/react-native';

import { MS_PER_MINUTE } from '../../../utils/times';
import {
  TODAY,
  buildExam,
  buildException,
  buildSession,
  buildTimer,
  buildTopic,
} from '../../builders/records';
import { advanceTime } from '../../renderApp';
import { pressButton, pressControl } from '../../userActions';
import { renderPlan } from './renderPlan';

const queryHeading = (name) => screen.queryByRole('heading', { name });

describe('the days', () => {
  const sessions = [buildSession({ date: '2027-04-12', status: 'done' }), buildSession()];

  it('open at today', async () => {
    await renderPlan({ sessions });

    expect(queryHeading('Today')).toBeOnTheScreen();
    expect(queryHeading('Yesterday')).not.toBeOnTheScreen();
  });

  it('include earlier ones on request', async () => {
    await renderPlan({ sessions });

    await pressButton('Earlier days');

    expect(queryHeading('Yesterday')).toBeOnTheScreen();
  });

  it('show their progress', async () => {
    await renderPlan({
      sessions: [
        buildSession({ status: 'done' }),
        buildSession({ startTime: '18:00', minutes: 90 }),
      ],
    });

    expect(screen.getByText('1 of 2 · 1 h 30 min left')).toBeOnTheScreen();
  });

  it('show busy time', async () => {
    const busyTime = buildException(TODAY, { startTime: '09:00', endTime: '16:00' });

    await renderPlan({ sessions, availabilityExceptions: [busyTime] });

    expect(screen.getByText('09:00–16:00')).toBeOnTheScreen();
  });

  it('show a day off', async () => {
    await renderPlan({ sessions, availabilityExceptions: [buildException('2027-04-14')] });

    expect(screen.getByText('Day off')).toBeOnTheScreen();
  });

  it('show an exam with its time and location', async () => {
    await renderPlan({
      sessions,
      exams: [buildExam({ startTime: '09:00', durationMin: 105, location: 'Main hall' })],
    });

    expect(screen.getByText('09:00–10:45 · Main hall')).toBeOnTheScreen();
  });
});

describe('the row of a session', () => {
  it('has no badge while it is planned', async () => {
    await renderPlan({ sessions: [buildSession()] });

    expect(screen.queryByText('Planned')).not.toBeOnTheScreen();
  });

  it('shows its topic above its subject', async () => {
    await renderPlan({ sessions: [buildSession()], topics: [buildTopic()] });

    expect(screen.getByRole('button', { name: /^Maths, Tue 13 Apr.*Algebra$/ })).toHaveTextContent(
      /AlgebraMaths · 17:00 · 45 min/,
    );
  });
});

describe('the checkbox of a session', () => {
  it('marks it done', async () => {
    const session = buildSession();
    const { readCollection } = await renderPlan({ sessions: [session] });

    await pressControl('checkbox', 'Done: Maths, Tue 13 Apr, 17:00');

    expect(readCollection('sessions')).toMatchObject([{ id: session.id, status: 'done' }]);
  });

  it('returns a done session to planned', async () => {
    const { readCollection } = await renderPlan({ sessions: [buildSession({ status: 'done' })] });

    await pressControl('checkbox', /^Done: Maths/);

    expect(readCollection('sessions')[0].status).toBe('planned');
  });
});

describe('the clock', () => {
  it('turns a session missed as its end passes', async () => {
    await renderPlan({ sessions: [buildSession({ startTime: '11:16', minutes: 45 })] });
    expect(screen.getByRole('button', { name: /Planned$/ })).toBeOnTheScreen();

    await advanceTime(MS_PER_MINUTE);

    expect(screen.getByText('Missed')).toBeOnTheScreen();
  });

  it('does not turn the timed session missed', async () => {
    const session = buildSession({ startTime: '09:00' });

    await renderPlan({ sessions: [session], timer: buildTimer({ sessionId: session.id }) });

    expect(screen.getByRole('button', { name: /Planned$/ })).toBeOnTheScreen();
  });

  it('moves Today on return to the foreground', async () => {
    const { services } = await renderPlan({ sessions: [buildSession({ date: '2027-04-15' })] });

    jest.setSystemTime(new Date(2027, 3, 14, 8, 0));
    await act(async () => services.system.emitForeground());

    expect(queryHeading('Tomorrow')).toBeOnTheScreen();
  });
});

describe('a day without sessions', () => {
  const sessions = [buildSession({ date: '2027-04-01', status: 'done' })];

  it.each([
    ['Free day', '2027-04-27'],
    ['Exam day', TODAY],
    ['All exams are over', '2027-04-12'],
  ])('shows "%s" when the only exam is on %s', async (expectedText, date) => {
    await renderPlan({ sessions, exams: [buildExam({ date })] });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });
});
