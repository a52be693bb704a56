import { SPANISH_LOCALE } from '../dev/standIns/createFakeSystem';
import { createTextContext } from '../test/textContext';

const { t, formatter } = createTextContext(SPANISH_LOCALE);

it.each([
  ['01:30', 'Arte empieza a la 01:30'],
  ['1:30 pm', 'Arte empieza a la 1:30 pm'],
  ['11:00', 'Arte empieza a las 11:00'],
  ['13:30', 'Arte empieza a las 13:30'],
])('gives the time %s its article', (time, expected) => {
  expect(t('reminders.sessionTitle', { subject: 'Arte', time })).toBe(expected);
});

it('writes a date within a sentence in lower case', () => {
  const date = formatter.formatLongDate('2027-04-22');

  expect(t('week.dayOff', { date })).toBe('Día libre el jueves, 22 de abril');
});

it.each([
  [0, '0 exámenes'],
  [1, '1 examen'],
  [1_000_000, '1000000 exámenes'],
])('has a plural form for %i', (count, expected) => {
  expect(t('common.examCount', { count })).toBe(expected);
});

it.each([
  ['es-ES', '10.000'],
  ['es-MX', '10,000'],
])('groups digits as %s does', (languageTag, expected) => {
  const context = createTextContext({ ...SPANISH_LOCALE, languageTag });

  expect(context.t('plan.sessionLimit', { max: 10_000 })).toContain(expected);
});
