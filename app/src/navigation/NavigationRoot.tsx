import { DefaultTheme, NavigationContainer, type InitialState } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { OverlayHost, useTheme } from '../ui';

interface NavigationRootProps {
  initialState?: InitialState;
  children: ReactNode;
}

export function NavigationRoot({ initialState, children }: NavigationRootProps): ReactElement {
  const { colors, dark } = useTheme();
  const theme = { ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.background } };

  return (
    <NavigationContainer theme={theme} initialState={initialState}>
      <OverlayHost>{children}</OverlayHost>
    </NavigationContainer>
  );
}
