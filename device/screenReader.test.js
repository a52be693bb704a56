import { AccessibilityInfo } from 'react-native';

import { createScreenReader } from './screenReader';

it('reports a screen reader that is running at launch', async () => {
  AccessibilityInfo.isScreenReaderEnabled.mockResolvedValueOnce(true);

  const screenReader = createScreenReader();
  await new Promise((resolve) => screenReader.subscribe(resolve));

  expect(screenReader.isEnabled()).toBe(true);
});

it('follows a screen reader that is turned on later', () => {
  const screenReader = createScreenReader();
  const [, emitChange] = AccessibilityInfo.addEventListener.mock.lastCall;

  emitChange(true);

  expect(screenReader.isEnabled()).toBe(true);
});
