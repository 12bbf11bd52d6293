import { NavigationContext } from '@react-navigation/native';
import { use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the height of the home indicator, or 0 on a tab, where the tab bar already clears it. */
export function useBottomInset(): number {
  const insets = useSafeAreaInsets();
  const isTab = use(NavigationContext)?.getState().type === 'tab';
  return isTab ? 0 : insets.bottom;
}
