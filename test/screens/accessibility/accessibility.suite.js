import fs from 'node:fs';

import { screen } from '@testing-library/react-native';
import { Pressable, Text, TextInput, View } from 'react-native';

import { renderApp, renderScreen } from '../../renderApp';
import { flushUiUpdates, pressControl } from '../../userActions';
import { findViolations } from './findViolations';
import { PLANNED_DATA, SCREEN_CASES } from './screenCases';

function listRoutePaths() {
  return fs
    .readdirSync('app', { recursive: true })
    .filter((fileName) => fileName.endsWith('.js') && !/[_+]/.test(fileName))
    .map((fileName) => fileName.replaceAll('\\', '/').replace('[subjectId]', 'maths'))
    .map((fileName) => `/${fileName.replace('(tabs)/', '').replace(/(\/?index)?\.js$/, '')}`);
}

it.each(Object.entries(SCREEN_CASES))(
  'finds no violation in %s',
  async (_, { file, controls = [], ...appOptions }) => {
    const { services } = await renderApp({ data: PLANNED_DATA, ...appOptions });
    services.files.fileToPick = file;
    expect(screen.getAllByRole('heading')).not.toEqual([]);
    expect(findViolations()).toEqual([]);

    for (const name of controls) {
      await pressControl(/^(button|checkbox|radio|switch|tab)$/, name);
      await flushUiUpdates();
      expect(findViolations()).toEqual([]);
    }
  },
);

it('visits every route', () => {
  const visitedPaths = Object.values(SCREEN_CASES).map(({ path = '/' }) => path);

  expect(visitedPaths).toEqual(expect.arrayContaining(listRoutePaths()));
});

it('reports each kind of violation', async () => {
  await renderScreen(() => (
    <Pressable role="button" aria-label="Outer" onPress={() => {}}>
      <Pressable onPress={() => {}} />
      <View style={{ height: 20 }}>
        <Text>Clipped</Text>
      </View>
      <TextInput aria-label="Name" />
    </Pressable>
  ));

  expect(findViolations()).toEqual([
    'View has no role',
    'View has no name',
    'View is nested in another control',
    'Text would be clipped at a large text size',
    'Name could be covered by the keyboard',
  ]);
});
