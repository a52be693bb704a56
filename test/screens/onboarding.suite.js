import { fireEvent, screen } from '@testing-library/react-native';

import { createMemoryStorage } from '../../dev/standIns/createMemoryStorage';
import { MAX_CONTENT_WIDTH } from '../../theme/tokens';
import { renderApp } from '../renderApp';
import { getTab, pressButton } from '../userActions';

function renderFreshInstall() {
  return renderApp({ storage: createMemoryStorage() });
}

function scrollToSecondPage() {
  fireEvent.scroll(screen.getByRole('heading'), {
    nativeEvent: { contentOffset: { x: MAX_CONTENT_WIDTH, y: 0 } },
  });
}

async function renderLastPage() {
  const app = await renderFreshInstall();
  await pressButton('Next');
  await pressButton('Next');
  return app;
}

it('shows the first page in place of the tabs in a fresh install', async () => {
  await renderFreshInstall();

  expect(screen.getByRole('heading')).toHaveTextContent('Know what to study, every day');
  expect(screen.queryByTestId('tab-bar')).not.toBeOnTheScreen();
});

it('says that data stays on the phone', async () => {
  await renderLastPage();

  expect(screen.getByRole('heading')).toHaveTextContent('Your data stays on this phone');
});

it('says that Runup is a study aid', async () => {
  await renderLastPage();

  expect(screen.getByText(/^Runup is a study aid/)).toBeOnTheScreen();
});

it('ends on Subjects', async () => {
  await renderLastPage();

  await pressButton('Get started');

  expect(getTab('Subjects')).toBeSelected();
});

it('does not ask for notification permission', async () => {
  const { services } = await renderLastPage();

  await pressButton('Get started');

  expect(services.notifier.permissionRequestCount).toBe(0);
});

it('skips to Subjects', async () => {
  const { getPathname } = await renderFreshInstall();

  await pressButton('Skip');

  expect(getPathname()).toBe('/subjects');
});

it('is not shown again after a restart', async () => {
  const { restart } = await renderFreshInstall();
  await pressButton('Skip');

  await restart();

  expect(getTab('Plan')).toBeSelected();
});

it('announces the next page', async () => {
  const { services } = await renderFreshInstall();

  await pressButton('Next');

  expect(services.screenReader.announcements.at(-1)).toMatch(/^Start on time/);
});

it('follows a swipe', async () => {
  await renderFreshInstall();

  scrollToSecondPage();

  expect(screen.getByLabelText('Page 2 of 3')).toBeOnTheScreen();
});

it('stays on the last page while its animation passes the second', async () => {
  await renderLastPage();

  scrollToSecondPage();

  expect(screen.getByLabelText('Page 3 of 3')).toBeOnTheScreen();
});
