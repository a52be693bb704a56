import { createTextFile } from '../../../dev/standIns/createFakeFiles';
import { createFakeNotifier } from '../../../dev/standIns/createFakeNotifier';
import { createFakePrinter } from '../../../dev/standIns/createFakePrinter';
import { MS_PER_MINUTE } from '../../../utils/times';
import { buildBackupFile } from '../../builders/backup';
import { buildParsedExam } from '../../builders/import';
import { buildPlannableData, buildSubjectsWithExams } from '../../builders/planner';
import {
  NOW,
  buildExam,
  buildException,
  buildLog,
  buildOverride,
  buildSession,
  buildTopic,
} from '../../builders/records';
import { buildPausedTimer, buildRunningTimer } from '../../builders/timer';

const UNPLANNED_DATA = buildPlannableData(
  buildSubjectsWithExams({ name: 'Maths', priority: 'high' }, { name: 'Art', priority: 'low' }),
);

/** One record for each way in which a row can be drawn. */
export const PLANNED_DATA = {
  ...UNPLANNED_DATA,
  exams: [
    ...UNPLANNED_DATA.exams,
    buildExam({ title: 'Mock', date: '2027-04-01' }),
    buildExam({ title: 'Oral', date: '2027-04-14', startTime: '09:00' }),
  ],
  topics: [buildTopic({ id: 'algebra' })],
  sessions: [
    buildSession({ date: '2027-03-30', status: 'done', topicIds: ['algebra'], note: 'Page 4' }),
    buildSession({ date: '2027-04-12' }),
    buildSession({ startTime: '08:00', status: 'done' }),
    buildSession({ startTime: '09:00', status: 'skipped' }),
    buildSession(),
    buildSession({ date: '2027-04-14', subjectId: 'art', locked: true }),
  ],
  logs: [buildLog()],
  availabilityExceptions: [
    buildException('2027-04-15', { startTime: '17:00', endTime: '18:00' }),
    buildException('2027-04-16'),
  ],
  availabilityOverrides: [buildOverride({ name: 'Study leave' })],
  planSettings: { generatedAt: NOW.toISOString(), inputHash: 'outdated' },
  appSettings: { remindersOffered: false },
};

const IMPORTED_EXAMS = ['Maths Paper 1', 'Maths Paper 2', 'Maths Paper 3'].map((title) =>
  buildExam({ title, source: 'imported', importKey: buildParsedExam({ title }).importKey }),
);
const REISSUED_CSV = `Title,Date,Status
Maths Paper 1,2027-04-28,
Maths Paper 2,2027-04-27,Cancelled
Art Paper 1,2027-05-04,
Art mock,2027-01-12,
Art portfolio,,`;
const TWO_TABLES_HTML = `<table><tr><th>Title<th>Date<tr><td>Art<td>2027-05-04</table>
<table><tr><th>Date<th>Exam<th>Room<tr><td>2027-05-05<td>Law<td>Hall</table>`;

const TIMER_IN_BREAK = buildRunningTimer(25, {
  rhythm: { studyMinutes: 25, breakMinutes: 5 },
  cycleOffsetMs: 26 * MS_PER_MINUTE,
});

function buildImportCase(fileName, text, ...controls) {
  return {
    path: '/import',
    file: createTextFile(fileName, text),
    controls: [/^Choose a file/, ...controls],
  };
}

/**
 * Each case has the options of `renderApp`, the `file` that the picker returns, and the names of
 * the `controls` to press in turn. `data` defaults to PLANNED_DATA.
 */
export const SCREEN_CASES = {
  onboarding: { data: { appSettings: { onboardingCompleted: false } }, controls: ['Next', 'Next'] },
  recovery: {
    data: { ...UNPLANNED_DATA, sessions: 'corrupt' },
    controls: ['Open what can be read', 'Close', /^Start afresh/],
  },
  'an unknown link': { path: '/unknown' },
  'the empty tabs': { data: {}, controls: ['Subjects', 'Timer', 'Settings'] },

  generation: { data: UNPLANNED_DATA, controls: ['Generate plan', 'See my plan', 'Regenerate'] },
  'the calendar and a new session': { controls: ['Calendar', 'Add session', /^Subject, /] },
  'the week and the day menu': { controls: ['Week', 'Change today', /^I’m busy/] },
  'the session editor': { controls: [/^Maths, .*Tue 13 Apr, 17:00/, /^Topics, /] },
  'the session review': { controls: [/^Done: .*Tue 13 Apr, 17:00/, 'How did it go?'] },
  'missed sessions': { path: '/missed', controls: [/^Skip: /] },
  sharing: { controls: ['Share', 'Custom', /^From, /] },
  'a failed print': {
    printer: createFakePrinter({ canPrint: false }),
    controls: ['Print', 'Exams', 'Print', 'Share PDF'],
  },

  'the subject list': {
    path: '/subjects',
    controls: [/^Priority for Maths/, 'Close', 'Reorder Maths'],
  },
  'the exam list': { path: '/exams', controls: [/^Maths Paper 1/, 'Delete exam'] },
  'a subject’s page': {
    path: '/subject/maths',
    controls: [/^Confidence in/, 'Close', /^Algebra, /],
  },
  'new topics': { path: '/subject/maths/topics', controls: ['Add topics'] },
  'a new subject': { path: '/subject/new', controls: ['High', 'Save subject', 'Back'] },
  'the subject editor': { path: '/subject/maths/edit', controls: ['Delete subject'] },
  'a new exam': { path: '/subject/maths/exam', controls: ['Save exam', /^Date, /] },

  'pasted text': { path: '/import', controls: [/^Paste text/] },
  'an unreadable timetable': buildImportCase('notes.txt', 'Pens'),
  'ambiguous dates': buildImportCase('exams.csv', 'Title,Date\nArt,05/06/2027'),
  'half days and the original text': buildImportCase(
    'exams.csv',
    'Title,Date,Time\nArt,2027-05-04,AM',
    'Use these times',
    /^Original text/,
  ),
  'the columns of several tables': buildImportCase(
    'exams.html',
    TWO_TABLES_HTML,
    'Check the columns',
    /^Title, /,
    'Close',
    /Table 1 of 2/,
  ),
  'a reissued timetable': {
    ...buildImportCase('exams.csv', REISSUED_CSV, /^Subject of Art Paper/, 'Close', /rows ignored/),
    data: { ...UNPLANNED_DATA, exams: IMPORTED_EXAMS },
  },

  'the usual week': {
    path: '/availability',
    controls: ['List', /from Monday$/, 'Close', 'Add a time on Monday'],
  },
  'days off and busy times': {
    path: '/availability',
    controls: [
      'List',
      /^Not available on/,
      'Close',
      /^Thu 15 Apr, Busy/,
      'Close',
      /^Remove different hours/,
    ],
  },
  'different hours': { path: '/availability/override' },

  'the idle timer': {
    path: '/timer',
    controls: [/^Breaks: /, /^Your own lengths/, 'Done', /Today’s next session/],
  },
  'a running timer': {
    path: '/timer',
    data: { ...PLANNED_DATA, timer: TIMER_IN_BREAK },
    controls: ['Skip break', 'Settings', 'Timer', 'Stop'],
  },
  'a forgotten timer': {
    path: '/timer',
    data: { ...PLANNED_DATA, timer: buildPausedTimer(754) },
    controls: ['Stop', 'Save and stop'],
  },
  progress: { path: '/progress', controls: ['Previous week'] },
  history: { path: '/history', controls: ['Add study time'] },

  settings: { path: '/settings', controls: ['Study reminders', 'Delete all data'] },
  'denied reminders': {
    path: '/settings',
    notifier: createFakeNotifier({ canNotify: false }),
    controls: ['Study reminders'],
  },
  'a backup': {
    path: '/backup',
    file: createTextFile('backup.json', buildBackupFile(PLANNED_DATA).text),
    controls: ['Restore a backup'],
  },
  'an unreadable backup': {
    path: '/backup',
    file: createTextFile('notes.txt', 'Pens'),
    controls: ['Restore a backup'],
  },
  'no earlier seasons': { path: '/seasons' },
  'earlier seasons': {
    path: '/seasons',
    data: { ...PLANNED_DATA, planSettings: { seasonStart: '2027-04-05' } },
    controls: ['Share a backup', 'Delete earlier seasons'],
  },
};
