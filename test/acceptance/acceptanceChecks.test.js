import { screen } from '@testing-library/react-native';
import { addMinutes } from 'date-fns/addMinutes';

import { createDemoData } from '../../dev/sampleData/createDemoData';
import { createTextFile } from '../../dev/standIns/createFakeFiles';
import { createFakeNotifier } from '../../dev/standIns/createFakeNotifier';
import { createMemoryStorage } from '../../dev/standIns/createMemoryStorage';
import { DARK_COLORS } from '../../theme/colors';
import { groupBy } from '../../utils/collections';
import { getWeekday } from '../../utils/dates';
import { sumMinutes } from '../../utils/records';
import { addMinutesToTime } from '../../utils/times';
import { buildTimetableFile } from '../builders/import';
import { buildPlannableData, buildSubjectsWithExams } from '../builders/planner';
import { NOW, buildSession } from '../builders/records';
import { getPrintedText } from '../printDocuments';
import { renderApp } from '../renderApp';
import { getScreenBackground, listUnreadableTexts } from '../renderedColors';
import { pickImportFile, renderImport } from '../screens/import/importActions';
import { addExam, renderNewSubject } from '../screens/subjects/subjectActions';
import { flushUiUpdates, openTab, pickDate, pressButton, pressControl } from '../userActions';

const STYLE_NAMES = ['Exam focus', 'Balanced'];
const MATHS_AND_ART = buildSubjectsWithExams({ name: 'Maths' }, { name: 'Art' });

async function generateSessions(styleName, data) {
  const { readCollection } = await renderApp({ data: buildPlannableData(data) });
  await pressControl('radio', new RegExp(`^${styleName}`));
  await pressButton('Generate plan');
  return readCollection('sessions');
}

it('1. Empty start: Plan disables Generate plan and gives the reason', async () => {
  await renderApp({ storage: createMemoryStorage() });

  await pressButton('Skip');
  await openTab('Plan');

  expect(screen.getByRole('button', { name: 'Generate plan' })).toBeDisabled();
  expect(screen.getByText('Add at least one exam and one study time first.')).toBeOnTheScreen();
});

it('2. Add subject and exam: Maths (high) is listed with its exam in 14 days', async () => {
  await renderNewSubject('Maths');

  await pressControl('radio', 'High');
  await addExam('Tuesday 27 April');
  await pressButton('Save subject');

  expect(screen.getByRole('button', { name: 'Maths, 1 exam · next 27 Apr' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Priority for Maths, High' })).toBeOnTheScreen();
});

it.each(STYLE_NAMES)(
  '3. Generate plan: %s keeps to the free time, the daily maximum and the exam dates',
  async (styleName) => {
    const examDates = { maths: '2027-04-27', art: '2027-04-20' };

    const sessions = await generateSessions(styleName, {
      ...buildSubjectsWithExams(
        { name: 'Maths', sessionMinutes: 30, examDates: [examDates.maths] },
        { name: 'Art', sessionMinutes: 30, examDates: [examDates.art] },
      ),
      planSettings: { maxDailyMin: 60 },
    });

    expect(new Set(sessions.map((session) => session.subjectId)).size).toBe(2);
    const sessionsByDate = groupBy(sessions, (session) => session.date);
    for (const { subjectId, date, startTime, minutes } of sessions) {
      expect(getWeekday(date)).toBeLessThanOrEqual(5);
      expect(startTime >= '17:00' && addMinutesToTime(startTime, minutes) <= '19:00').toBe(true);
      expect(date < examDates[subjectId]).toBe(true);
      expect(sumMinutes(sessionsByDate.get(date))).toBeLessThanOrEqual(60);
    }
  },
);

it.each(STYLE_NAMES)(
  '4. Priority effect: %s gives the high subject more minutes',
  async (styleName) => {
    const sessions = await generateSessions(
      styleName,
      buildSubjectsWithExams({ name: 'Art', priority: 'low' }, { name: 'Maths', priority: 'high' }),
    );

    const getMinutes = (id) => sumMinutes(sessions.filter(({ subjectId }) => subjectId === id));
    expect(getMinutes('maths')).toBeGreaterThan(getMinutes('art'));
  },
);

it('5. Locked edit survives: a session moved to Saturday is unchanged by Regenerate', async () => {
  const { readCollection } = await renderApp({ data: buildPlannableData() });
  await pressButton('Generate plan');
  await pressButton('See my plan');
  const [firstSession] = readCollection('sessions');
  await pressButton(/^Maths, Tue 13 Apr, 17:00/);
  await pickDate('Date', 'Saturday 17 April');
  await pressButton('Save session');

  await pressButton('Regenerate');
  await pressButton('Regenerate plan');

  expect(readCollection('sessions')).toContainEqual({
    ...firstSession,
    date: '2027-04-17',
    locked: true,
  });
});

it('6. Import: three exams are previewed, saved, and then shown as duplicates', async () => {
  const file = buildTimetableFile([
    { title: 'Maths Paper 1', date: '2027-04-27' },
    { title: 'Maths Paper 2', date: '2027-05-04' },
    { title: 'Biology Paper 1', date: '2027-05-06' },
  ]);
  const app = await renderImport(file);
  expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(3);

  await pressButton('Import selected');

  expect(app.getPathname()).toBe('/subjects');
  expect(screen.getByText('3 exams and 2 subjects added')).toBeOnTheScreen();
  expect(app.readCollection('subjects')).toMatchObject([{ name: 'Maths' }, { name: 'Biology' }]);
  expect(app.readCollection('exams')).toMatchObject(Array(3).fill({ source: 'imported' }));

  await pickImportFile(app, file);

  expect(screen.getAllByText('Duplicate')).toHaveLength(3);
  expect(screen.getAllByRole('checkbox', { checked: false })).toHaveLength(3);
});

it('7. Bad import: a text file is refused and no data changes', async () => {
  const app = await renderApp({ path: '/subjects', data: MATHS_AND_ART });
  const initialValues = new Map(app.services.storage.values);

  await pickImportFile(app, createTextFile('notes.txt', 'Remember to buy pens'));

  expect(screen.getByText("This file isn't an exam timetable")).toBeOnTheScreen();
  expect(app.services.storage.values).toEqual(initialValues);
});

it('8. Timer completes session: 25 minutes of 30 are logged and the session is done', async () => {
  const session = buildSession({ minutes: 30 });
  const data = { ...MATHS_AND_ART, sessions: [session] };
  const { readCollection } = await renderApp({ path: '/timer', data });

  await pressButton('Start');
  jest.setSystemTime(addMinutes(NOW, 25));
  await pressButton('Stop');

  expect(readCollection('logs')).toMatchObject([{ sessionId: session.id, minutes: 25 }]);
  expect(readCollection('sessions')).toMatchObject([{ status: 'done' }]);
  expect(screen.getByText('25 min of Maths saved')).toBeOnTheScreen();
  expect(screen.getByLabelText('Maths, 25 min of 30 min')).toBeOnTheScreen();
});

it('9. Reminders denied: the switch turns off and guidance is shown', async () => {
  await renderApp({ path: '/settings', notifier: createFakeNotifier({ canNotify: false }) });

  await pressControl('switch', 'Study reminders');

  expect(screen.getByRole('switch', { name: 'Study reminders' })).not.toBeChecked();
  expect(screen.getByText('Allow notifications in system settings')).toBeOnTheScreen();
});

it('10. Print list: this week’s sessions are grouped by date', async () => {
  const sessions = [
    buildSession({ date: '2027-04-15', startTime: '17:00' }),
    buildSession({ date: '2027-04-13', startTime: '18:00', subjectId: 'art' }),
    buildSession({ date: '2027-04-13', startTime: '17:00' }),
    buildSession({ date: '2027-04-19', startTime: '17:00' }),
  ];
  const { services } = await renderApp({ data: { ...MATHS_AND_ART, sessions } });

  await pressButton('Print');
  await pressControl('radio', 'List');
  await pressControl('radio', 'This week');
  await pressButton('Print');
  await flushUiUpdates();

  const printedText = getPrintedText(services.printer.printedDocuments[0]);
  const [, ...dayTexts] = printedText.split(/ (?=Mon|Tue|Thu)/);
  expect(dayTexts).toEqual([
    'Tue 13 Apr 1 h 30 min 17:00–17:45 Maths 45 min 18:00–18:45 Art 45 min',
    'Thu 15 Apr 45 min 17:00–17:45 Maths 45 min',
  ]);
});

it('11. Dark mode: all four tabs are dark and their text is readable', async () => {
  await renderApp({ path: '/settings', data: createDemoData(NOW) });

  await pressControl('radio', 'Dark');

  for (const tabName of ['Plan', 'Subjects', 'Timer', 'Settings']) {
    await openTab(tabName);
    expect(getScreenBackground(tabName)).toBe(DARK_COLORS.background);
    expect(listUnreadableTexts()).toEqual([]);
  }
});

it('12. Delete subject: its exams and sessions disappear from the plan', async () => {
  const sessions = [buildSession(), buildSession({ subjectId: 'art', startTime: '18:00' })];
  await renderApp({ data: { ...MATHS_AND_ART, sessions } });
  await pressControl('radio', 'List');
  expect(screen.getByText('Maths Paper 1')).toBeOnTheScreen();

  await openTab('Subjects');
  await pressButton(/^Maths, /);
  await pressButton('Edit subject');
  await pressButton('Delete subject');
  await pressButton('Delete subject');
  await pressButton('Dismiss');
  await openTab('Plan');

  expect(screen.getByText('Art Paper 1')).toBeOnTheScreen();
  expect(screen.getByRole('checkbox')).toHaveAccessibleName(/Art/);
  expect(screen.queryAllByText(/Maths/)).toHaveLength(0);
});
