import { screen } from '@testing-library/react-native';

import { buildSession, buildSubject } from '../builders/records';
import { nativeState } from '../mockNotifee';
import { emitForeground, lifecycleState } from './fakes/lifecycle';
import { launchApp, runSystemEvent } from './launchApp';

const SPANISH = { languageTag: 'es-ES', languageCode: 'es', regionCode: 'ES' };
const PLAN_DATA = {
  subjects: [buildSubject({ name: 'Maths' })],
  sessions: [buildSession({ date: '2027-04-15', startTime: '17:00' })],
  appSettings: { remindersOn: true },
};

it('launches in Spanish on a Spanish phone', async () => {
  lifecycleState.locales = [SPANISH];

  await launchApp({ data: PLAN_DATA });

  expect(screen.getByText('Materias')).toBeOnTheScreen();
});

describe('after the language changes while the app is alive', () => {
  beforeEach(async () => {
    await launchApp({ data: PLAN_DATA });
    lifecycleState.locales = [SPANISH];
    await runSystemEvent(emitForeground);
  });

  it('shows the open screen in Spanish', () => {
    expect(screen.getByRole('button', { name: 'Cambiar el jue 15 abr' })).toBeOnTheScreen();
  });

  it('rewrites a pending notification, but not the subject name in it', () => {
    const bodies = [...nativeState.triggers.values()].map(({ notification }) => notification.body);

    expect(bodies).toEqual(['Hoy: Maths 17:00']);
  });
});
