import fs from 'node:fs';

import { screen } from '@testing-library/react-native';
import { Pressable, Text, View } from 'react-native';

import { createDemoData } from '../../../dev/sampleData/createDemoData';
import { createSampleTimetable } from '../../../dev/sampleData/createSampleTimetable';
import { createTextFile } from '../../../dev/standIns/createFakeFiles';
import { buildBackupFile } from '../../builders/backup';
import { NOW, buildTimer, buildSubject, buildTopic } from '../../builders/records';
import { renderApp, renderScreen } from '../../renderApp';
import { pressControl } from '../../userActions';
import { findViolations } from './findViolations';

const DEMO_DATA = createDemoData(NOW);
const UNPLANNED_DATA = { ...DEMO_DATA, sessions: [], planSettings: {} };
const TIMETABLE_FILE = createTextFile('exams.ics', createSampleTimetable(NOW));
const BACKUP_FILE = createTextFile('backup.json', buildBackupFile(DEMO_DATA).text);

// The app opens at `path`, and is checked again after each of `controls` is pressed.
const SCREEN_CASES = [
  { path: '/', data: { appSettings: { onboardingCompleted: false } }, controls: ['Next', 'Next'] },
  { path: '/', data: { subjects: 'corrupt' }, controls: [/^Start afresh/] },
  { path: '/', data: {}, controls: ['Subjects', 'Timer', 'Settings'] },
  { path: '/', data: UNPLANNED_DATA, controls: ['Generate plan'] },
  { path: '/', controls: ['Calendar', 'Add session', /^Subject, /] },
  { path: '/', controls: ['Regenerate', 'Close', 'Share', 'Custom', /^From, /] },
  { path: '/missed', controls: ['Skip all'] },
  { path: '/subjects', controls: [/^Priority for Maths/, 'Close', 'Reorder Maths'] },
  { path: '/exams' },
  {
    path: '/subject/maths',
    data: { subjects: [buildSubject()], topics: [buildTopic()] },
    controls: [/^Confidence in/, 'Close', /^Algebra, /],
  },
  { path: '/subject/maths/topics', controls: ['Add topics'] },
  { path: '/subject/new', controls: ['Add exam'] },
  { path: '/subject/maths/edit', controls: ['Delete subject'] },
  { path: '/subject/maths/exam', controls: ['Save exam', /^Date, /] },
  {
    path: '/import',
    file: TIMETABLE_FILE,
    controls: [/^Choose a file/, /^Subject of Biology Paper 1/],
  },
  { path: '/import', file: createTextFile('notes.txt', 'Pens'), controls: [/^Choose a file/] },
  { path: '/import', controls: [/^Paste text/] },
  {
    path: '/import',
    file: createTextFile('exams.csv', 'Title,Date,Time\nArt,2027-05-04,AM'),
    controls: [
      /^Choose a file/,
      'Use these times',
      /^Original text/,
      'Close',
      'Check the columns',
      /^Title, /,
    ],
  },
  {
    path: '/availability',
    controls: [
      'List',
      /from Monday$/,
      'Close',
      'Add a time on Monday',
      'Close',
      /^Not available on/,
    ],
  },
  { path: '/availability/override' },
  {
    path: '/timer',
    controls: [/^Breaks: /, /^Your own lengths/, 'Done', /Today’s next session/],
  },
  {
    path: '/timer',
    data: { ...DEMO_DATA, timer: buildTimer() },
    controls: ['Plan', 'Timer', 'Stop'],
  },
  { path: '/progress', controls: ['Previous week'] },
  { path: '/history', controls: ['Add study time'] },
  { path: '/settings', controls: ['Study reminders', 'Delete all data'] },
  { path: '/backup', file: BACKUP_FILE, controls: ['Restore a backup'] },
  { path: '/seasons' },
  {
    path: '/seasons',
    data: { ...DEMO_DATA, planSettings: { seasonStart: '2027-04-05' } },
    controls: ['Share a backup', 'Delete earlier seasons'],
  },
  { path: '/unknown' },
].map((visit) => ({ data: DEMO_DATA, controls: [], ...visit }));

function listRoutePaths() {
  return fs
    .readdirSync('app', { recursive: true })
    .filter((fileName) => fileName.endsWith('.js') && !/[_+]/.test(fileName))
    .map((fileName) => fileName.replaceAll('\\', '/').replace('[subjectId]', 'maths'))
    .map((fileName) => `/${fileName.replace('(tabs)/', '').replace(/(\/?index)?\.js$/, '')}`);
}

it.each(SCREEN_CASES)(
  '$path is accessible through $controls',
  async ({ path, data, file, controls }) => {
    const { services } = await renderApp({ path, data });
    services.files.fileToPick = file;
    expect(screen.getAllByRole('heading')).not.toEqual([]);
    expect(findViolations()).toEqual([]);

    for (const name of controls) {
      await pressControl(/^(button|radio|switch|tab)$/, name);
      expect(findViolations()).toEqual([]);
    }
  },
);

it('visits every route', () => {
  expect(SCREEN_CASES.map(({ path }) => path)).toEqual(expect.arrayContaining(listRoutePaths()));
});

it('reports each kind of violation', async () => {
  await renderScreen(() => (
    <Pressable role="button" aria-label="Outer" onPress={() => {}}>
      <Pressable onPress={() => {}} />
      <View style={{ height: 20 }}>
        <Text>Clipped</Text>
      </View>
    </Pressable>
  ));

  expect(findViolations()).toEqual([
    'View has no role',
    'View has no name',
    'View is nested in another control',
    'Text would be clipped at a large text size',
  ]);
});
