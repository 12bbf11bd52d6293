import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Button } from '../controls/Button';
import type { Action } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { SPACING } from '../theme/metrics';

const SHORT_WINDOW_HEIGHT = 700;

export interface StateContent {
  title: string;
  message?: string;
  action?: Action & { isLoading?: boolean };
  secondaryAction?: Action;
}

interface StateLayoutProps extends StateContent {
  picture: ReactNode;
}

export function StateLayout({ picture, title, message, action, secondaryAction }: StateLayoutProps): ReactElement {
  const isShortWindow = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;

  return (
    <View style={[styles.state, !isShortWindow && styles.lowered]}>
      <View style={styles.picture}>{picture}</View>
      <Text variant="titleSmall" align="center">
        {title}
      </Text>
      {message !== undefined && (
        <Text color="onSurfaceVariant" align="center">
          {message}
        </Text>
      )}
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
      {secondaryAction && <Button variant="text" {...secondaryAction} />}
    </View>
  );
}

const styles = StyleSheet.create({
  state: { gap: 10, paddingHorizontal: SPACING.md, paddingVertical: SPACING.xl },
  lowered: { paddingTop: 64 },
  picture: { alignItems: 'center', marginBottom: SPACING.xl },
  action: { alignSelf: 'center', minWidth: 200, maxWidth: '100%', marginTop: 10 },
});
