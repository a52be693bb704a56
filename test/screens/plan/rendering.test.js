import * as describeSessionModule from '../../../services/sessions/describeSession';
import { listDates } from '../../../utils/dates';
import { MS_PER_SECOND } from '../../../utils/times';
import { TODAY, buildSession } from '../../builders/records';
import { advanceTime } from '../../renderApp';
import { pressControl } from '../../userActions';
import { renderPlan } from './renderPlan';

it('re-renders only the ticked row of a plan with 1,200 sessions', async () => {
  const sessions = listDates(TODAY, '2028-02-06').flatMap((date) =>
    ['15:00', '16:00', '17:00', '18:00'].map((startTime) => buildSession({ date, startTime })),
  );
  await renderPlan({ sessions });
  // FlashList mounts its off-screen rows after its first frames.
  await advanceTime(MS_PER_SECOND);
  // Every render of a session row describes its session.
  const describeSession = jest.spyOn(describeSessionModule, 'describeSession');

  await pressControl('checkbox', 'Done: Maths, Tue 13 Apr, 15:00');

  expect(sessions).toHaveLength(1200);
  expect(describeSession.mock.calls.map(([session]) => session.id)).toEqual([sessions[0].id]);
});
