import { useTheme as usePaperTheme } from 'react-native-paper';
import type { Colors } from './colors';

export interface Theme {
  dark: boolean;
  colors: Colors;
}

export function useTheme(): Theme {
  return usePaperTheme<Theme>();
}
