import { DARK_COLORS, LIGHT_COLORS } from '../../../theme/colors';
import { renderApp } from '../../renderApp';
import { getScreenBackground } from '../../renderedColors';
import { pressControl } from '../../userActions';

it('keeps the theme after a restart', async () => {
  const { restart } = await renderApp({ path: '/settings' });
  await pressControl('radio', 'Dark');

  await restart();

  expect(getScreenBackground('Plan')).toBe(DARK_COLORS.background);
});

it('follows the system’s light colour scheme with System', async () => {
  await renderApp({ path: '/settings', data: { appSettings: { theme: 'dark' } } });

  await pressControl('radio', 'System');

  expect(getScreenBackground('Settings')).toBe(LIGHT_COLORS.background);
});
