import { assert, constantFrom, integer, property, record } from 'fast-check';

import { AMERICAN_LOCALE, BRITISH_LOCALE } from '../../../dev/standIns/createFakeSystem';
import {
  SIX_WEEK_MONTH,
  THIS_MONTH,
  THIS_WEEK,
  buildDenseSelection,
  buildSelection,
} from '../../../test/builders/export';
import { buildSession, buildSubject } from '../../../test/builders/records';
import { sumBy } from '../../../utils/collections';
import { MAX_SUBJECT_COUNT } from '../../limits';
import { HEADER_HEIGHT, WEEKDAY_ROW_HEIGHT } from './dimensions';
import { getContentSize, layOutCalendar } from './layOutCalendar';

function layOutDensePage({ locale = BRITISH_LOCALE, ...options }) {
  return layOutCalendar(buildDenseSelection(options), locale)[0];
}

function sumCells(page, getValue) {
  return sumBy(page.weeks, (week) => sumBy(week.cells, getValue));
}

describe.each([
  ['A4', BRITISH_LOCALE],
  ['Letter', AMERICAN_LOCALE],
])('on %s, with six sessions and an exam each day', (_, locale) => {
  const options = { locale, sessionsPerDay: 6, examsPerDay: 1 };

  it('fits all of a six-week month', () => {
    expect(layOutDensePage({ ...options, range: SIX_WEEK_MONTH }).hasOverflow).toBe(false);
  });

  it('lays out a week as cards', () => {
    expect(layOutDensePage({ ...options, range: THIS_WEEK }).density.variant).toBe('cards');
  });
});

it('omits sessions before it omits an exam', () => {
  const [cell] = layOutDensePage({ sessionsPerDay: 40, examsPerDay: 2 }).weeks[1].cells;

  expect(cell.items.filter(({ entry }) => entry.type === 'exam')).toHaveLength(2);
  expect(cell.omittedCount).toBeGreaterThan(0);
});

it.each([
  ['English Literature', false],
  ['Modern World History from 1918 to 1991', true],
])('reports whether a month truncates the name %s', (name, expected) => {
  const subjects = [buildSubject({ id: 'maths', name })];
  const selection = buildSelection({ range: THIS_MONTH, subjects, sessions: [buildSession()] });

  expect(layOutCalendar(selection, BRITISH_LOCALE)[0].hasTruncatedText).toBe(expected);
});

it('numbers only the subjects whose truncated names are alike', () => {
  const subjects = [
    buildSubject({ id: 'mechanics', name: 'Advanced Mathematics with Mechanics' }),
    buildSubject({ id: 'history', name: 'Modern World History from 1918 to 1991' }),
    buildSubject({ id: 'statistics', name: 'Advanced Mathematics with Statistics' }),
  ];
  const sessions = subjects.map(({ id }) => buildSession({ subjectId: id }));

  const [page] = layOutCalendar(
    buildSelection({ range: THIS_MONTH, subjects, sessions }),
    BRITISH_LOCALE,
  );

  expect(Object.fromEntries(page.subjectNumbers)).toEqual({ mechanics: 1, statistics: 2 });
});

describe('any page', () => {
  const optionsArbitrary = record({
    locale: constantFrom(BRITISH_LOCALE, AMERICAN_LOCALE),
    range: constantFrom(THIS_WEEK, THIS_MONTH, SIX_WEEK_MONTH),
    subjectCount: integer({ min: 1, max: MAX_SUBJECT_COUNT }),
    sessionsPerDay: integer({ min: 1, max: 96 }),
    examsPerDay: integer({ min: 0, max: 16 }),
  });

  function assertForAnyPage(assertPage) {
    assert(
      property(optionsArbitrary, (options) => assertPage(layOutDensePage(options), options)),
      { seed: 1, numRuns: 30 },
    );
  }

  it('fills exactly one sheet', () => {
    assertForAnyPage(({ weeks, legend }, { locale }) => {
      const gridHeight = WEEKDAY_ROW_HEIGHT + sumBy(weeks, (week) => week.height);

      expect(HEADER_HEIGHT + gridHeight + (legend?.height ?? 0)).toBeCloseTo(
        getContentSize(locale).height,
      );
    });
  });

  it('shows or counts every entry', () => {
    assertForAnyPage((page) => {
      const entryCount = sumCells(page, (cell) => cell.items.length + cell.omittedCount);

      expect(entryCount).toBe(sumBy(page.days, (day) => day.exams.length + day.sessions.length));
    });
  });
});
