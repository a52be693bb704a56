import ICAL from 'ical.js';

import { MARKUP_NAME, buildSelection } from '../../../test/builders/export';
import {
  NOW,
  TODAY,
  buildAppData,
  buildExam,
  buildSession,
  buildSubject,
  buildTopic,
} from '../../../test/builders/records';
import { formatter, t } from '../../../test/textContext';
import { createCalendarFile } from './createCalendarFile';

function exportPlan({ now = NOW, range, ...collections }) {
  const plan = buildAppData({ subjects: [buildSubject()], ...collections });
  return createCalendarFile(buildSelection({ range, ...plan }), plan, { now, t, formatter });
}

/** Exports the plan and returns its events as ical.js reads them. */
function exportEvents(options) {
  const { text } = exportPlan(options).file;
  const components = ICAL.Component.fromString(text).getAllSubcomponents('vevent');
  return components.map((component) => new ICAL.Event(component));
}

function getStatus(event) {
  return event.component.getFirstPropertyValue('status');
}

it('names the file after its dates', () => {
  expect(exportPlan({}).file.fileName).toBe('study-plan-2027-04-12-to-2027-04-18.ics');
});

describe('a session', () => {
  it.each([MARKUP_NAME, 'C:\\new', 'Art\nEND:VEVENT', '🧪'.repeat(60), '$t(common.back) {{name}}'])(
    'keeps the subject name %j',
    (name) => {
      const subjects = [buildSubject({ id: 'maths', name })];

      const [event] = exportEvents({ subjects, sessions: [buildSession()] });

      expect(event.summary).toBe(`Study: ${name}`);
    },
  );

  it.each([
    ['planned', 'Study: Maths', 'CONFIRMED'],
    ['done', 'Done: Maths', 'CONFIRMED'],
    ['skipped', 'Skipped: Maths', 'CANCELLED'],
  ])('that is %s becomes "%s", %s', (status, expectedSummary, expectedStatus) => {
    const [event] = exportEvents({ sessions: [buildSession({ status })] });

    expect([event.summary, getStatus(event)]).toEqual([expectedSummary, expectedStatus]);
  });

  describe('with topics', () => {
    const topics = ['Sets; maps', 'Surds', 'Vectors'].map((title) => buildTopic({ title }));
    const sessions = [buildSession({ topicIds: topics.map(({ id }) => id) })];

    it('names the first two and counts the rest in its summary', () => {
      expect(exportEvents({ topics, sessions })[0].summary).toBe(
        'Study: Maths · Sets; maps, Surds and 1 more',
      );
    });

    it('lists them all in its description', () => {
      expect(exportEvents({ topics, sessions })[0].description).toBe('Sets; maps\nSurds\nVectors');
    });
  });

  it('keeps its wall-clock time across the start of daylight saving', () => {
    const range = { startDate: '2027-03-27', endDate: '2027-03-28' };
    const sessions = [range.startDate, range.endDate].map((date) =>
      buildSession({ date, startTime: '17:00' }),
    );

    const startDates = exportEvents({ range, sessions }).map((event) => event.startDate.toString());

    expect(startDates).toEqual(['2027-03-27T17:00:00Z', '2027-03-28T16:00:00Z']);
  });

  it('that runs until midnight ends on the next day', () => {
    const [event] = exportEvents({ sessions: [buildSession({ startTime: '23:15', minutes: 45 })] });

    expect(event.endDate.toJSDate()).toEqual(new Date(2027, 3, 14, 0, 0));
  });
});

describe('a later file', () => {
  it('reuses the UID of a regenerated session with the same date and start time', () => {
    const subjects = [buildSubject(), buildSubject({ name: 'Art' })];

    const [earlierEvent] = exportEvents({ subjects, sessions: [buildSession()] });
    const [laterEvent] = exportEvents({
      subjects,
      sessions: [buildSession({ subjectId: 'art', minutes: 30 })],
    });

    expect(laterEvent.uid).toBe(earlierEvent.uid);
  });

  it('gives the UID of a skipped session to the session that replaces it', () => {
    const [earlierEvent] = exportEvents({ sessions: [buildSession()] });
    const laterEvents = exportEvents({
      sessions: [buildSession({ status: 'skipped' }), buildSession()],
    });

    expect(getStatus(laterEvents.find(({ uid }) => uid === earlierEvent.uid))).toBe('CONFIRMED');
  });

  it('keeps the UID of an exam that has moved', () => {
    const exam = buildExam({ date: '2027-04-14' });

    const [earlierEvent] = exportEvents({ exams: [exam] });
    const [laterEvent] = exportEvents({ exams: [{ ...exam, date: '2027-04-16' }] });

    expect(laterEvent.uid).toBe(earlierEvent.uid);
  });

  it('cancels a deleted session under its UID and time', () => {
    const earlierPlan = { sessions: [buildSession()] };
    const [{ uid, startDate }] = exportEvents(earlierPlan);

    const [event] = exportEvents({ sentEvents: exportPlan(earlierPlan).sentEvents });

    expect([event.uid, event.startDate.toString(), getStatus(event)]).toEqual([
      uid,
      startDate.toString(),
      'CANCELLED',
    ]);
  });

  it('has a higher sequence number', () => {
    const sessions = [buildSession()];

    const [earlierEvent] = exportEvents({ sessions, now: new Date(2027, 3, 13, 12, 0) });
    const [laterEvent] = exportEvents({ sessions, now: new Date(2027, 3, 13, 12, 0, 1) });

    expect(laterEvent.sequence).toBeGreaterThan(earlierEvent.sequence);
  });
});

it.each([
  ['another date', { date: '2027-04-14' }],
  ['another start time', { startTime: '18:00' }],
  ['the same date and start time', {}],
])('gives a second session with %s its own UID', (_, overrides) => {
  const [firstEvent, secondEvent] = exportEvents({
    sessions: [buildSession(), buildSession(overrides)],
  });

  expect(secondEvent.uid).not.toBe(firstEvent.uid);
});

describe('an exam', () => {
  function exportExam(overrides) {
    return exportEvents({ exams: [buildExam({ date: TODAY, ...overrides })] })[0];
  }

  it('has its title in the summary', () => {
    expect(exportExam().summary).toBe('Exam: Maths Paper 1');
  });

  it('keeps a location that holds a semicolon and a comma', () => {
    const location = 'Hall B; seat 4, row 2';

    expect(exportExam({ location }).location).toBe(location);
  });

  it.each([
    ['after its durationMin', 105, new Date(2027, 3, 13, 10, 45)],
    ['after an hour when it has no durationMin', null, new Date(2027, 3, 13, 10, 0)],
  ])('ends %s', (_, durationMin, expectedEnd) => {
    expect(exportExam({ startTime: '09:00', durationMin }).endDate.toJSDate()).toEqual(expectedEnd);
  });

  it('with no start time is an all-day event', () => {
    const { startDate, endDate } = exportExam({ startTime: null });

    expect([startDate.toString(), endDate.toString()]).toEqual(['2027-04-13', '2027-04-14']);
  });

  it('with a line break in its id adds no property', () => {
    expect(exportExam({ id: 'a\r\nLOCATION:Hall' }).location).toBeNull();
  });
});
