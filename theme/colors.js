// `onFill` is the text colour on a solid subject, success or danger fill.
// `accentInverse` is the accent on a surface filled with `text`, such as the toast.

export const LIGHT_COLORS = {
  background: '#F6F6F9',
  surface: '#FFFFFF',
  surfaceMuted: '#EDEDF3',
  border: '#E1E1EA',
  borderStrong: '#85869A',
  text: '#17171F',
  textSecondary: '#5C5D70',
  accent: '#5443E0',
  onAccent: '#FFFFFF',
  accentMuted: '#ECEAFD',
  accentInverse: '#A39AFF',
  success: '#17753F',
  successMuted: '#E1F4E8',
  warning: '#855400',
  warningMuted: '#FDF1D8',
  danger: '#BE2A30',
  dangerMuted: '#FCE9E9',
  onFill: '#FFFFFF',
  scrim: 'rgba(10, 10, 16, 0.55)',
};

export const DARK_COLORS = {
  background: '#121217',
  surface: '#1C1C24',
  surfaceMuted: '#272732',
  border: '#30303D',
  borderStrong: '#77788C',
  text: '#F0F0F5',
  textSecondary: '#A5A6B8',
  accent: '#A39AFF',
  onAccent: '#16123A',
  accentMuted: '#29254D',
  accentInverse: '#5443E0',
  success: '#62D492',
  successMuted: '#173022',
  warning: '#F2C14E',
  warningMuted: '#342A12',
  danger: '#FF8F8F',
  dangerMuted: '#3A1D20',
  onFill: '#121217',
  scrim: 'rgba(0, 0, 0, 0.65)',
};

/** A subject stores the `light` value, and the dark theme shows its pair. */
export const SUBJECT_COLORS = [
  { name: 'blue', light: '#2B5FD0', dark: '#85AEFF' },
  { name: 'green', light: '#1B7F45', dark: '#5FD68F' },
  { name: 'pink', light: '#C22F7E', dark: '#FF8FC7' },
  { name: 'orange', light: '#C2500A', dark: '#FFA45C' },
  { name: 'teal', light: '#0B7C78', dark: '#4FD6CB' },
  { name: 'purple', light: '#9140C4', dark: '#D29BFF' },
  { name: 'amber', light: '#936700', dark: '#F2C14E' },
  { name: 'red', light: '#C9353B', dark: '#FF8A8A' },
  { name: 'sky', light: '#0B72AD', dark: '#62C3F7' },
  { name: 'lime', light: '#55780F', dark: '#B2D95A' },
  { name: 'brown', light: '#85593A', dark: '#D4A885' },
  { name: 'slate', light: '#586579', dark: '#A9B6CB' },
];
