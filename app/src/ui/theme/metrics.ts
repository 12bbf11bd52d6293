import { Platform } from 'react-native';

export const SPACING = {
  xxs: 2,
  xs: 4,
  sm: 8,
  /** Between the blocks of a screen. */
  md: 12,
  /** Inside a card. */
  lg: 16,
  /** The page margin. */
  xl: 20,
  xxl: 32,
} as const;

export type SpacingName = keyof typeof SPACING;

export const RADIUS = { field: 14, card: 20, sheet: 28, full: 999 } as const;

export const MIN_TOUCH_TARGET = Platform.OS === 'android' ? 48 : 44;

/** The height of a button or a field. */
export const CONTROL_HEIGHT = 54;

/** The height of a screen's header, below the status bar. */
export const HEADER_HEIGHT = 52;

export const BAR_HEIGHT = 8;

export const ANIMATION_DURATION_MS = 250;
