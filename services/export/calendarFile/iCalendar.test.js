import fc from 'fast-check';
import ICAL from 'ical.js';

import { countUtf8Bytes } from '../../../utils/text';
import { LINE_END, formatTextProperty } from './iCalendar';

const textArbitrary = fc.string({
  unit: fc.constantFrom(...'an :;,"\\\né語🧪'),
  maxLength: 200,
  size: 'max',
});

function assertForAnyText(assertText) {
  fc.assert(fc.property(textArbitrary, assertText), { seed: 1 });
}

it('writes any text so that ical.js reads it back', () => {
  assertForAnyText((text) => {
    const lines = ['BEGIN:VEVENT', formatTextProperty('SUMMARY', text), 'END:VEVENT'];

    expect(ICAL.Component.fromString(lines.join(LINE_END)).getFirstPropertyValue('summary')).toBe(
      text,
    );
  });
});

it('folds any text into lines of at most 75 bytes', () => {
  assertForAnyText((text) => {
    const lines = formatTextProperty('SUMMARY', text).split(LINE_END);

    expect(Math.max(...lines.map(countUtf8Bytes))).toBeLessThanOrEqual(75);
  });
});

it('writes no control character', () => {
  expect(formatTextProperty('SUMMARY', 'a\rb\u0000c')).toBe('SUMMARY:a\\nb c');
});
