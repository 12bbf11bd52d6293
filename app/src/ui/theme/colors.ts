const BRAND_COLORS = {
  onBrand: '#FFFFFF',
  onBrandVariant: '#C4DDD2',
  /** Tracks, dividers and buttons on `brandSurface`. */
  brandOverlay: 'rgba(255, 255, 255, 0.16)',
  accent: '#CDEB8B',
};

export const LIGHT_COLORS = {
  ...BRAND_COLORS,
  background: '#F6F4EE',
  surface: '#FFFFFF',
  surfaceVariant: '#ECE9E0',
  onSurface: '#12211C',
  onSurfaceVariant: '#55635D',
  outline: '#7F8A84',
  outlineVariant: '#E4E1D7',
  backdrop: 'rgba(0, 0, 0, 0.52)',
  primary: '#0E4A3A',
  onPrimary: '#FFFFFF',
  primaryContainer: '#DDEFE3',
  brandSurface: '#0E4A3A',
  savings: '#3F3A9B',
  savingsContainer: '#E9E7FA',
  success: '#17663F',
  successContainer: '#DDF2E3',
  warning: '#7A4B00',
  warningContainer: '#FCEBC8',
  error: '#A32A22',
  errorContainer: '#FBE3E0',
  info: '#234E9B',
  infoContainer: '#E0EAFB',
  fundGreen: '#2E8B6B',
  fundIndigo: '#3F3A9B',
  fundAmber: '#C9852B',
  fundSlate: '#8A94A6',
  fundRose: '#B9506F',
  fundBlue: '#3A8DC4',
  fundOlive: '#7C8A2E',
  fundPlum: '#8D57B0',
};

export type ColorName = keyof typeof LIGHT_COLORS;
export type Colors = Record<ColorName, string>;

export const DARK_COLORS: Colors = {
  ...BRAND_COLORS,
  background: '#0D1412',
  surface: '#17211E',
  surfaceVariant: '#22302B',
  onSurface: '#EEF2EE',
  onSurfaceVariant: '#A3B1AA',
  outline: '#7C8B84',
  outlineVariant: '#26332E',
  backdrop: 'rgba(0, 0, 0, 0.68)',
  primary: '#9FDDB9',
  onPrimary: '#06261C',
  primaryContainer: '#173A2E',
  brandSurface: '#124636',
  savings: '#BDB8FF',
  savingsContainer: '#27254D',
  success: '#8EDCAE',
  successContainer: '#153524',
  warning: '#F2C56B',
  warningContainer: '#3A2B0B',
  error: '#FFB0A8',
  errorContainer: '#451A16',
  info: '#A9C5FA',
  infoContainer: '#182B4D',
  fundGreen: '#5CC29E',
  fundIndigo: '#9D97F5',
  fundAmber: '#E8AE5C',
  fundSlate: '#9AA5B8',
  fundRose: '#E88CA7',
  fundBlue: '#74BCEB',
  fundOlive: '#B7C565',
  fundPlum: '#C79BE3',
};

const FUND_COLORS: ColorName[] = [
  'fundGreen',
  'fundIndigo',
  'fundAmber',
  'fundSlate',
  'fundRose',
  'fundBlue',
  'fundOlive',
  'fundPlum',
];

/** Returns the colour of the fund at `index` in its plan's list. The colours repeat. */
export function getFundColor(index: number): ColorName {
  return FUND_COLORS[index % FUND_COLORS.length] ?? 'fundSlate';
}
