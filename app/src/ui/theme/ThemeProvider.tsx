import type { ReactElement, ReactNode } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { configureFonts, PaperProvider } from 'react-native-paper';
import { OverlayHost } from '../overlays/OverlayHost';
import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { FONTS } from './typography';

const fonts = configureFonts({ config: { fontFamily: FONTS.regular } });
const LIGHT_THEME = { dark: false, colors: LIGHT_COLORS, fonts };
const DARK_THEME = { dark: true, colors: DARK_COLORS, fonts };

/** Follows the system's colour scheme. Belongs below the safe area, device and translation providers. */
export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const isDark = useColorScheme() === 'dark';

  return (
    <PaperProvider theme={isDark ? DARK_THEME : LIGHT_THEME}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <OverlayHost>{children}</OverlayHost>
    </PaperProvider>
  );
}
