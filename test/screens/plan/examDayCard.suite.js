import { screen } from '@testing-library/react-native';

import { TODAY, buildExam, buildSession } from '../../builders/records';
import { renderPlan } from './renderPlan';

describe('on an exam day', () => {
  const exams = [buildExam({ date: TODAY, startTime: '13:30', durationMin: 60 }), buildExam()];
  const sessions = [buildSession({ subjectId: 'biology' })];
  const getTopHeading = () => screen.getAllByRole('heading')[1];

  it.each([
    ['Maths Paper 1', 29],
    ['Biology', 30],
  ])('the top card is %s at 14:%i', async (expectedTitle, minute) => {
    await renderPlan({ exams, sessions }, { now: new Date(2027, 3, 13, 14, minute) });

    expect(getTopHeading()).toHaveTextContent(expectedTitle);
  });

  it.each(['week', 'calendar'])('the exam is also the top card of the %s', async (planView) => {
    await renderPlan({ exams, sessions, appSettings: { planView } });

    expect(getTopHeading()).toHaveTextContent('Maths Paper 1');
  });

  it('a session before the exam can still be started', async () => {
    await renderPlan({ exams, sessions: [buildSession({ startTime: '12:15' })] });

    expect(screen.getByRole('button', { name: 'Start studying' })).toBeOnTheScreen();
  });
});
