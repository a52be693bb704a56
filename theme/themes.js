import { DARK_COLORS, LIGHT_COLORS, SUBJECT_COLORS } from './colors';
import { mixColors } from './mixColors';

const SUBJECT_TINT_OPACITY = 0.13;

function createTheme(name, colors) {
  function getSubjectColor(storedColour) {
    return SUBJECT_COLORS.find(({ light }) => light === storedColour)?.[name] ?? storedColour;
  }

  return {
    name,
    colors,
    /** Text and background pairs for badges, notices and icon tiles. */
    tones: {
      neutral: { foreground: colors.textSecondary, background: colors.surfaceMuted },
      accent: { foreground: colors.accent, background: colors.accentMuted },
      success: { foreground: colors.success, background: colors.successMuted },
      warning: { foreground: colors.warning, background: colors.warningMuted },
      danger: { foreground: colors.danger, background: colors.dangerMuted },
    },
    getSubjectColor,
    getSubjectTint: (storedColour) =>
      mixColors(getSubjectColor(storedColour), colors.surface, SUBJECT_TINT_OPACITY),
  };
}

export const THEMES = {
  light: createTheme('light', LIGHT_COLORS),
  dark: createTheme('dark', DARK_COLORS),
};
