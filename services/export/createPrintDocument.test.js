import {
  AMERICAN_LOCALE,
  BRITISH_LOCALE,
  SPANISH_LOCALE,
} from '../../dev/standIns/createFakeSystem';
import {
  MARKUP_NAME,
  THIS_MONTH,
  THIS_WEEK,
  buildDenseSelection,
  buildSelection,
} from '../../test/builders/export';
import {
  TODAY,
  buildExam,
  buildSession,
  buildSubject,
  buildTopic,
} from '../../test/builders/records';
import { buildPrintDocument, getPrintedText } from '../../test/printDocuments';
import { MAX_SUBJECT_TOPIC_COUNT } from '../limits';

function printPlan({ format, locale, ...plan }) {
  return buildPrintDocument(buildSelection({ sessions: [buildSession()], ...plan }), {
    format,
    locale,
  });
}

it.each([
  ['calendar', 'GB', { orientation: 'landscape', width: 842, height: 595 }],
  ['calendar', 'US', { orientation: 'landscape', width: 792, height: 612 }],
  ['list', 'CA', { orientation: 'portrait', width: 612, height: 792 }],
  ['list', null, { orientation: 'portrait', width: 595, height: 842 }],
])('sizes a %s for the paper of region %s', (format, regionCode, expectedPage) => {
  const { page, html } = printPlan({ format, locale: { ...BRITISH_LOCALE, regionCode } });

  expect(page).toMatchObject(expectedPage);
  expect(html).toContain(`size: ${expectedPage.width}pt ${expectedPage.height}pt`);
});

it.each([
  ['calendar', 'study-calendar-2027-04-12-to-2027-04-18.pdf'],
  ['list', 'study-list-2027-04-12-to-2027-04-18.pdf'],
])('names the file of a %s after its format and dates', (format, expected) => {
  expect(printPlan({ format }).fileName).toBe(expected);
});

describe.each([
  ['a list', { format: 'list', range: THIS_WEEK }],
  ['a week calendar', { format: 'calendar', range: THIS_WEEK }],
  ['a month calendar', { format: 'calendar', range: THIS_MONTH }],
])('%s', (_, options) => {
  const exams = [buildExam({ date: TODAY, title: '<i>Paper</i>', location: '<u>Hall</u>' })];

  it("escapes the learner's text", () => {
    const subjects = [buildSubject({ id: 'maths', name: MARKUP_NAME })];

    const { html } = printPlan({ ...options, subjects, exams });

    expect(html).toContain('&lt;b&gt;R&amp;D&lt;/b&gt;, &quot;A;B&quot;');
    expect(html).not.toMatch(/<[biu]>/);
  });

  it('refers to no other resource', () => {
    expect(printPlan({ ...options, exams }).html).not.toMatch(/src=|href=|url\(|@import|<script/);
  });

  it('labels an exam in words', () => {
    const countLabels = (plan) =>
      getPrintedText(printPlan({ ...options, ...plan })).split('Exam').length - 1;

    expect(countLabels({ exams })).toBe(countLabels({ exams: [] }) + 1);
  });

  it('orders a day by start time', () => {
    const printDocument = printPlan({
      ...options,
      exams: [buildExam({ date: TODAY, startTime: '13:30' })],
      sessions: ['17:00', '11:15'].map((startTime) => buildSession({ startTime })),
    });

    expect(getPrintedText(printDocument)).toMatch(/11:15.*13:30.*17:00/);
  });

  it('ticks only a done session', () => {
    const hasTick = (status) => {
      const { html } = printPlan({ ...options, sessions: [buildSession({ status })] });
      return html.match(/<li class="[^"]*session.*?<\/li>/s)[0].includes('<svg');
    };

    expect(['planned', 'done', 'skipped'].filter(hasTick)).toEqual(['done']);
  });

  it("follows the phone's clock format", () => {
    expect(getPrintedText(printPlan({ ...options, locale: AMERICAN_LOCALE }))).toMatch(
      /5:00.* pm Maths/,
    );
  });
});

it.each([
  ['en-GB', BRITISH_LOCALE],
  ['es', SPANISH_LOCALE],
])('declares the language of its text as %s', (expected, locale) => {
  expect(printPlan({ format: 'list', locale }).html).toContain(`<html lang="${expected}">`);
});

it('names the file in the language of its text', () => {
  const { fileName } = printPlan({ format: 'list', locale: SPANISH_LOCALE });

  expect(fileName).toBe('lista-de-estudio-2027-04-12-a-2027-04-18.pdf');
});

it.each(['list', 'calendar'])("prints a session's topics as text in a week's %s", (format) => {
  const topics = ['<i>Surds</i>', 'Vectors'].map((title) => buildTopic({ title }));
  const sessions = [buildSession({ topicIds: topics.map(({ id }) => id) })];

  expect(getPrintedText(printPlan({ format, topics, sessions }))).toContain(
    'Maths &lt;i&gt;Surds&lt;/i&gt; · Vectors',
  );
});

it('prints the date, time, subject, code and location of an exam on the exams page', () => {
  const exam = buildExam({
    title: 'Paper 1',
    date: TODAY,
    startTime: '09:00',
    durationMin: 90,
    code: '8300/1H',
    location: '<u>Hall</u>',
  });

  expect(getPrintedText(printPlan({ format: 'exams', exams: [exam], sessions: [] }))).toContain(
    'Tue 13 Apr 09:00–10:30 Maths Paper 1 8300/1H &lt;u&gt;Hall&lt;/u&gt;',
  );
});

describe('a list', () => {
  function listPageTexts(options) {
    const selection = buildDenseSelection(options);
    const printedText = getPrintedText(buildPrintDocument(selection, { format: 'list' }));
    return printedText.split('Study plan').slice(1);
  }

  describe('of seven full days', () => {
    const options = { range: THIS_WEEK, sessionsPerDay: 12 };

    it('repeats its date range on every page', () => {
      expect(listPageTexts(options)).toEqual(
        Array(7).fill(expect.stringMatching(/^ 12 Apr – 18 Apr/)),
      );
    });

    it('numbers every page', () => {
      const pageNumbers = listPageTexts(options).map((text) => text.match(/Page (\d) of 7/)[1]);

      expect(pageNumbers).toEqual(['1', '2', '3', '4', '5', '6', '7']);
    });

    it('starts each day on a new page', () => {
      const weekdays = listPageTexts(options).map((text) => text.match(/of 7 (\w+)/)[1]);

      expect(weekdays).toEqual(['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun']);
    });
  });

  it('repeats the date of a day that continues on the next page', () => {
    const pageTexts = listPageTexts({
      range: { startDate: TODAY, endDate: TODAY },
      sessionsPerDay: 20,
    });

    expect(pageTexts[1]).toContain('Page 2 of 2 Tue 13 Apr');
  });

  describe('with more topics in a session than fit a page', () => {
    const titles = Array.from({ length: MAX_SUBJECT_TOPIC_COUNT }, (_, index) => `Unit ${index}`);
    const topics = titles.map((title, sortIndex) => buildTopic({ title, sortIndex }));
    const sessions = [buildSession({ topicIds: topics.map(({ id }) => id) })];
    const printText = () => getPrintedText(printPlan({ format: 'list', topics, sessions }));

    it('prints each topic once', () => {
      expect(printText().match(/Unit \d+/g)).toEqual(titles);
    });

    it('names the session again on the next page', () => {
      expect(printText()).toMatch(/Page 2 of \d Tue 13 Apr 45 min 17:00–17:45 Maths \(continued\)/);
    });
  });

  it('gives an exam its times and location', () => {
    const exams = [
      buildExam({ date: TODAY, startTime: '13:30', durationMin: 90, location: 'Main hall' }),
    ];

    expect(getPrintedText(printPlan({ format: 'list', exams }))).toContain(
      '13:30–15:00 Maths Paper 1 Main hall',
    );
  });

  it('gives a session its times and duration', () => {
    expect(getPrintedText(printPlan({ format: 'list' }))).toContain('17:00–17:45 Maths 45 min');
  });

  it('has a checkbox for each session', () => {
    const { html } = printPlan({ format: 'list', sessions: [buildSession(), buildSession()] });

    expect(html.match(/class="checkbox"/g)).toHaveLength(2);
  });

  it('labels a skipped session', () => {
    const sessions = [buildSession({ status: 'skipped' })];

    expect(getPrintedText(printPlan({ format: 'list', sessions }))).toContain(
      '17:00–17:45 Maths Skipped',
    );
  });
});

describe('a calendar', () => {
  it("starts its weeks on the phone's first weekday", () => {
    const printDocument = printPlan({
      format: 'calendar',
      range: THIS_MONTH,
      locale: AMERICAN_LOCALE,
    });

    expect(getPrintedText(printDocument)).toContain(
      'Sunday Monday Tuesday Wednesday Thursday Friday Saturday 28 29',
    );
  });

  describe('with more sessions than fit', () => {
    const selection = buildDenseSelection({ sessionsPerDay: 40 });
    const printText = () => getPrintedText(buildPrintDocument(selection, { format: 'calendar' }));

    it('prints a count of the omitted sessions', () => {
      expect(printText()).toMatch(/\+\d+ more/);
    });

    it('refers to the List format', () => {
      expect(printText()).toContain('shown in full in the List format');
    });
  });
});
