import { countUtf8Bytes } from '../../../utils/text';
import { LINE_END, formatTextProperty } from './iCalendar';

it.each(['a', 'é', '語', '🧪'])(
  'folds a text of "%s" into lines of at most 75 bytes',
  (character) => {
    const lines = formatTextProperty('summary', character.repeat(200)).split(LINE_END);

    expect(Math.max(...lines.map(countUtf8Bytes))).toBeLessThanOrEqual(75);
  },
);

it('writes no control character', () => {
  expect(formatTextProperty('summary', 'a\rb\u0000c\nd')).toBe('SUMMARY:a b c\\nd');
});
