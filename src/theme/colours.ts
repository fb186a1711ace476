/** These lie over photos and maps, which look the same in both schemes. */
const FIXED_COLOURS = {
  white: '#FFFFFF',
  black: '#000000',
  smoke: '#00000099',
  'lost-marker': '#DC2626',
  'found-marker': '#15803D',
};

export const LIGHT_COLOURS = {
  ...FIXED_COLOURS,
  page: '#F1F2F6',
  surface: '#FFFFFF',
  recessed: '#E6E8EE',
  raised: '#FFFFFF',
  line: '#E0E1E6',
  'line-strong': '#C9CBD2',
  ink: '#171717',
  soft: '#525252',
  faint: '#636363',
  accent: '#1D4ED8',
  'accent-tint': '#DBEAFE',
  'on-accent': '#FFFFFF',
  lost: '#B91C1C',
  'lost-tint': '#FEE2E2',
  found: '#166534',
  'found-tint': '#DCFCE7',
  caution: '#78350F',
  'caution-tint': '#FDE68A',
  backdrop: '#00000066',
};

export type Colours = typeof LIGHT_COLOURS;
export type ColourRole = keyof Colours;

export const DARK_COLOURS: Colours = {
  ...FIXED_COLOURS,
  page: '#0A0A0A',
  surface: '#171717',
  recessed: '#262626',
  raised: '#454545',
  line: '#2E2E2E',
  'line-strong': '#484848',
  ink: '#FAFAFA',
  soft: '#B5B5B5',
  faint: '#9A9A9A',
  accent: '#7CB0FF',
  'accent-tint': '#172554',
  'on-accent': '#0A0A0A',
  lost: '#FB8A8A',
  'lost-tint': '#450A0A',
  found: '#4ADE80',
  'found-tint': '#052E16',
  caution: '#FDE68A',
  'caution-tint': '#5A2E06',
  backdrop: '#00000099',
};
