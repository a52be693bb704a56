import {
  MIN_GRAPHIC_CONTRAST,
  MIN_TEXT_CONTRAST,
  getContrastRatio,
} from '../test/getContrastRatio';
import { SUBJECT_COLORS } from './colors';
import { THEMES } from './themes';

function listPairs(foregroundNames, backgroundNames) {
  return foregroundNames.flatMap((foreground) =>
    backgroundNames.map((background) => [foreground, background]),
  );
}

const TEXT_PAIRS = [
  ...listPairs(
    ['text', 'textSecondary', 'accent'],
    ['background', 'surface', 'surfaceMuted', 'accentMuted'],
  ),
  ...listPairs(['success', 'warning', 'danger'], ['background', 'surface']),
  ...listPairs(['onFill'], ['accent', 'success', 'danger']),
  ...listPairs(['background', 'accentInverse'], ['text']),
  ['onAccent', 'accent'],
];

describe.each(Object.values(THEMES))('the $name theme', (theme) => {
  const { colors, tones, getSubjectColor, getSubjectTint } = theme;

  it.each(TEXT_PAIRS)('has readable %s on %s', (foreground, background) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  it.each(Object.entries(tones))('has a readable %s tone', (_name, { foreground, background }) => {
    expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
  });

  it.each(['background', 'surface'])('has a visible control border on %s', (background) => {
    expect(getContrastRatio(colors.borderStrong, colors[background])).toBeGreaterThanOrEqual(
      MIN_GRAPHIC_CONTRAST,
    );
  });

  describe.each(SUBJECT_COLORS)('with a $name subject', ({ light }) => {
    it.each([
      ['initials on its fill', colors.onFill, getSubjectColor(light), MIN_TEXT_CONTRAST],
      [
        'secondary text on its tint',
        colors.textSecondary,
        getSubjectTint(light),
        MIN_TEXT_CONTRAST,
      ],
      ['accent text on its tint', colors.accent, getSubjectTint(light), MIN_TEXT_CONTRAST],
      ['a flag on its tint', getSubjectColor(light), getSubjectTint(light), MIN_GRAPHIC_CONTRAST],
      ['a bar on its track', getSubjectColor(light), colors.surfaceMuted, MIN_GRAPHIC_CONTRAST],
    ])('has enough contrast for %s', (_description, foreground, background, minRatio) => {
      expect(getContrastRatio(foreground, background)).toBeGreaterThanOrEqual(minRatio);
    });
  });
});
