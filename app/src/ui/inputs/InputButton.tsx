import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton, type IconAction } from '../controls/IconButton';
import type { ColorName } from '../theme/colors';
import { SPACING } from '../theme/metrics';

/** An icon button for the `trailing` slot of an input. */
export function InputButton(props: IconAction & { color?: ColorName }): ReactElement {
  return (
    <View style={styles.button}>
      <IconButton size={38} {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: { marginLeft: -SPACING.xs, marginRight: -SPACING.sm },
});
