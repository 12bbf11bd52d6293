import type { ReactElement } from 'react';
import { Divider as PaperDivider } from 'react-native-paper';
import { useTheme } from '../theme/useTheme';

export function Divider(): ReactElement {
  const { colors } = useTheme();

  return <PaperDivider bold style={{ backgroundColor: colors.outlineVariant }} />;
}
