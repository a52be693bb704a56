export const SPACING = { xs: 4, sm: 8, md: 12, card: 14, lg: 16, gutter: 20, xl: 24, xxl: 32 };

export const RADIUS = { control: 10, card: 14, sheet: 24, pill: 999 };

export const MIN_TOUCH_TARGET = 48;

export const DISABLED_OPACITY = 0.35;

export const MOTION_DURATION_MS = 180;
/** Shorter, because the action chosen in a sheet waits for its exit. */
export const SHEET_EXIT_DURATION_MS = 120;

/** A tap within this time and distance of the previous one completes a double tap. */
export const DOUBLE_TAP_TIMEOUT_MS = 400;
export const DOUBLE_TAP_DISTANCE = MIN_TOUCH_TARGET / 2;

/** Content is centred at this width on tablets and in landscape. */
export const MAX_CONTENT_WIDTH = 560;
export const CONTENT_COLUMN = { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' };

/** The padding of a screen's content, and of a list that scrolls in place of the screen. */
export const SCREEN_CONTENT_PADDING = {
  paddingHorizontal: SPACING.gutter,
  paddingTop: SPACING.xs,
  paddingBottom: SPACING.lg,
};

export const FONTS = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semiBold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  numeral: 'BebasNeue_400Regular',
  icon: 'Lucide',
};

export const TYPOGRAPHY = {
  screenTitle: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.5 },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 17, lineHeight: 22 },
  bodyStrong: { fontFamily: FONTS.semiBold, fontSize: 15, lineHeight: 21 },
  body: { fontFamily: FONTS.regular, fontSize: 15, lineHeight: 21 },
  noteStrong: { fontFamily: FONTS.semiBold, fontSize: 14, lineHeight: 20 },
  note: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: FONTS.semiBold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONTS.medium, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONTS.semiBold, fontSize: 12, lineHeight: 16 },
  overline: {
    fontFamily: FONTS.semiBold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
  },
  numeral: { fontFamily: FONTS.numeral, fontSize: 32, lineHeight: 34 },
  clock: { fontFamily: FONTS.numeral, fontSize: 84, lineHeight: 88 },
};

/** Returns the `hitSlop` that extends a control of `size` points to the minimum touch target. */
export function getHitSlop(size) {
  return Math.max(0, (MIN_TOUCH_TARGET - size) / 2);
}
