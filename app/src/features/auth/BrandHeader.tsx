import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Logo, SPACING } from '../../ui';

export function BrandHeader(): ReactElement {
  return (
    <View style={styles.header}>
      <Logo width={48} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xl },
});
