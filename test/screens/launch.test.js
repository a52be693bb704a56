import { screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';

import { createStorageWith } from '../createTestServices';
import { advanceTime, renderApp, renderScreen } from '../renderApp';
import { pressButton } from '../userActions';

jest.mock('expo-splash-screen', () => ({ hide: jest.fn() }));
jest.mock('@e965/xlsx', () => {
  throw new Error('The workbook library must not be evaluated at launch');
});
// The package exports this path to `import` only.
jest.mock(
  'unpdf/pdfjs',
  () => {
    throw new Error('The PDF library must not be evaluated at launch');
  },
  { virtual: true },
);

const READ_DELAY_MS = 100;

it('launches without evaluating the PDF or the workbook library', async () => {
  await renderApp();

  expect(screen.getByRole('heading', { name: 'Plan' })).toBeOnTheScreen();
});

it('keeps the splash screen until the data has loaded', async () => {
  const storage = createStorageWith();
  const getItem = (key) =>
    new Promise((resolve) => setTimeout(() => resolve(storage.getItem(key)), READ_DELAY_MS));

  await renderApp({ storage: { ...storage, getItem } });
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  await advanceTime(10 * READ_DELAY_MS);
  expect(SplashScreen.hide).toHaveBeenCalled();
});

it('shows the error screen when a screen throws', async () => {
  // React logs the error that the boundary catches.
  console.error.mockImplementation(() => {});
  function ThrowingScreen() {
    throw new Error('Simulated render failure');
  }

  await renderScreen(ThrowingScreen);

  expect(screen.getByRole('heading', { name: 'Something went wrong' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

it('leads from an unknown link to the plan', async () => {
  const { getPathname } = await renderApp({ path: '/unknown' });

  await pressButton('Go to my plan');

  expect(getPathname()).toBe('/');
});
