import { truncateText } from './truncateText';

it('keeps a text of exactly maxLength code points', () => {
  expect(truncateText('Art 🎨', 5)).toBe('Art 🎨');
});

it('counts the ellipsis towards maxLength', () => {
  expect(truncateText('Geography', 5)).toBe('Geog…');
});

it('drops a whole grapheme that does not fit', () => {
  expect(truncateText('Art 🇫🇷 oral', 6)).toBe('Art…');
});
