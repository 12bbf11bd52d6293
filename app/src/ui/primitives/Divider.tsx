import type { ReactElement } from 'react';
import { Divider as PaperDivider } from 'react-native-paper';
import type { ColorName } from '../theme/colors';
import { useTheme } from '../theme/useTheme';

export function Divider({ color = 'outlineVariant' }: { color?: ColorName }): ReactElement {
  const { colors } = useTheme();

  return <PaperDivider bold style={{ backgroundColor: colors[color] }} />;
}
