import {
  AMERICAN_LOCALE,
  BRITISH_LOCALE,
  SPANISH_LOCALE,
} from '../../dev/standIns/createFakeSystem';
import { i18n } from '../../i18n/i18n';
import { TODAY } from '../../test/builders/records';
import { createTextContext, formatter } from '../../test/textContext';
import { createFormatter } from './createFormatter';

const americanFormatter = createTextContext(AMERICAN_LOCALE).formatter;

it('omits the current year', () => {
  expect(formatter.formatDate('2027-04-22')).toBe('Thu 22 Apr');
});

it('shows any other year', () => {
  expect(formatter.formatDate('2028-01-10')).toBe('Mon 10 Jan 2028');
});

it('puts the month first when the locale does', () => {
  expect(americanFormatter.formatLongDate('2028-01-10')).toBe('Monday, January 10, 2028');
});

it.each([
  ['2027-04-12', 'Yesterday'],
  ['2027-04-13', 'Today'],
  ['2027-04-14', 'Tomorrow'],
  ['2027-04-15', 'Thu 15 Apr'],
])('names %s relative to today as %s', (date, expected) => {
  expect(formatter.formatRelativeDate(date)).toBe(expected);
});

it.each([
  ['00:05', '12:05 am'],
  ['12:00', '12:00 pm'],
  ['16:55', '4:55 pm'],
  ['24:00', '12:00 am'],
])('shows %s on a 12-hour clock as %s', (time, expected) => {
  expect(americanFormatter.formatTime(time)).toBe(expected);
});

it.each([
  ['16:55', '4:55–5:40 pm'],
  ['11:30', '11:30 am–12:15 pm'],
])('names each day period once in the range from %s', (startTime, expected) => {
  expect(americanFormatter.formatTimeRange(startTime, 45)).toBe(expected);
});

it('ends a range at 24:00', () => {
  expect(formatter.formatTimeRange('23:00', 60)).toBe('23:00–24:00');
});

it('names both day periods of a range that ends in the same one on the next day', () => {
  expect(americanFormatter.formatTimeRange('22:00', 15 * 60)).toBe('10:00 pm–1:00 pm');
});

it.each([
  [0, '0 min'],
  [120, '2 h'],
  [105, '1 h 45 min'],
])('shows %i minutes as %s', (minutes, expected) => {
  expect(formatter.formatDuration(minutes)).toBe(expected);
});

it.each([
  [55, '55 min'],
  [88, '1½ h'],
  [615, '10¼ h'],
  [1170, '19½ h'],
  [1195, '20 h'],
])('rounds %i minutes to %s', (minutes, expected) => {
  expect(formatter.formatRoundedDuration(minutes)).toBe(expected);
});

it.each([BRITISH_LOCALE, SPANISH_LOCALE])(
  'keeps a duration on one line in $languageTag',
  (locale) => {
    const t = i18n.getFixedT(locale.languageTag);

    const { formatDuration } = createFormatter({ t, locale, today: TODAY });

    expect(formatDuration(105)).toBe('1\u00a0h\u00a045\u00a0min');
  },
);

it('joins a list with commas and a final "and"', () => {
  expect(formatter.formatList(['Maths', 'Art', 'R&D'])).toBe('Maths, Art and R&D');
});

describe('in Spanish', () => {
  const spanishFormatter = createTextContext(SPANISH_LOCALE).formatter;

  it('joins the parts of a long date with "de"', () => {
    expect(spanishFormatter.formatLongDate('2028-01-10')).toBe('Lunes, 10 de enero de 2028');
  });

  it('capitalises a month that starts a heading', () => {
    expect(spanishFormatter.formatMonthAndYear('2027-04-22')).toBe('Abril de 2027');
  });

  it('puts the day first also in a month-first region', () => {
    const { formatDate } = createTextContext({
      ...AMERICAN_LOCALE,
      languageTag: 'es-US',
    }).formatter;

    expect(formatDate('2027-04-22')).toBe('Jue 22 abr');
  });

  it.each([
    ['Física', 'Arte y Física'],
    ['Inglés', 'Arte e Inglés'],
    ['Historia', 'Arte e Historia'],
    ['Índices', 'Arte e Índices'],
    ['Hierro', 'Arte y Hierro'],
  ])('ends a list with the conjunction that suits %s', (lastItem, expected) => {
    expect(spanishFormatter.formatList(['Arte', lastItem])).toBe(expected);
  });
});
