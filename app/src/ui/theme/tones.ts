import type { ColorName } from './colors';

export type Tone = 'primary' | 'savings' | 'success' | 'warning' | 'error' | 'info' | 'neutral';

export interface ColorPair {
  foreground: ColorName;
  background: ColorName;
}

export const TONE_COLORS: Record<Tone, ColorPair> = {
  primary: { foreground: 'primary', background: 'primaryContainer' },
  savings: { foreground: 'savings', background: 'savingsContainer' },
  success: { foreground: 'success', background: 'successContainer' },
  warning: { foreground: 'warning', background: 'warningContainer' },
  error: { foreground: 'error', background: 'errorContainer' },
  info: { foreground: 'info', background: 'infoContainer' },
  neutral: { foreground: 'onSurface', background: 'surfaceVariant' },
};
