import { screen } from '@testing-library/react-native';

import { buildSession } from '../../builders/records';
import { pressButton } from '../../userActions';
import { renderPlan } from './renderPlan';

describe('the offer of reminders', () => {
  const queryOffer = () => screen.queryByText('Would reminders help?');
  const renderOffer = (planView = 'list') =>
    renderPlan({ sessions: [buildSession()], appSettings: { remindersOffered: false, planView } });

  it.each(['week', 'calendar'])('is also in the %s', async (planView) => {
    await renderOffer(planView);

    expect(queryOffer()).toBeOnTheScreen();
  });

  it('switches them on', async () => {
    const { readCollection } = await renderOffer();

    await pressButton('Remind me');

    expect(readCollection('appSettings').remindersOn).toBe(true);
    expect(queryOffer()).not.toBeOnTheScreen();
  });

  it('gives guidance when permission is denied', async () => {
    const { services } = await renderOffer();
    jest.spyOn(services.notifier, 'requestPermission').mockResolvedValue(false);

    await pressButton('Remind me');

    expect(screen.getByText('Allow notifications in system settings')).toBeOnTheScreen();
  });

  it('does not return after it is declined and the app restarts', async () => {
    const { restart } = await renderOffer();
    await pressButton('No thanks');

    await restart();

    expect(queryOffer()).not.toBeOnTheScreen();
  });
});
