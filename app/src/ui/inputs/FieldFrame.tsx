import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../primitives/Text';
import { useAnnouncement } from '../primitives/useAnnouncement';

interface FieldFrameProps {
  label?: string;
  /** Replaced by `errorText` while there is one. */
  hint?: string;
  errorText?: string;
  align?: 'left' | 'center';
  ref?: Ref<View>;
  children: ReactNode;
}

/** A label above a control, and a hint or an announced error below it. */
export function FieldFrame({ label, hint, errorText, align = 'left', ref, children }: FieldFrameProps): ReactElement {
  useAnnouncement(errorText);

  return (
    <View ref={ref} collapsable={false} style={styles.frame}>
      {label !== undefined && (
        <Text variant="secondaryStrong" align={align}>
          {label}
        </Text>
      )}
      {children}
      {errorText ? (
        <Text role="alert" variant="secondary" color="error" align={align}>
          {errorText}
        </Text>
      ) : null}
      {hint !== undefined && !errorText && (
        <Text variant="secondary" align={align}>
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: 6 },
});
