import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { SPACING } from '../theme/metrics';
import { FieldFrame } from './FieldFrame';
import { InputBox } from './InputBox';

export interface PickerAppearance {
  label: string;
  placeholder?: string;
  errorText?: string;
}

interface PickerInputProps extends PickerAppearance {
  valueText: string | undefined;
  icon?: IconComponent;
  isOpen: boolean;
  onOpen: () => void;
}

/** A button that looks like an input and opens a sheet. */
export function PickerInput({
  label,
  placeholder,
  errorText,
  valueText,
  icon,
  isOpen,
  onOpen,
}: PickerInputProps): ReactElement {
  return (
    <FieldFrame label={label} errorText={errorText}>
      <Pressable
        aria-label={label}
        aria-valuetext={valueText}
        aria-expanded={isOpen}
        accessibilityHint={errorText}
        onPress={onOpen}
      >
        <InputBox isFocused={isOpen} isInvalid={Boolean(errorText)}>
          <Text
            color={valueText === undefined ? 'onSurfaceVariant' : 'onSurface'}
            numberOfLines={2}
            style={styles.value}
          >
            {valueText ?? placeholder}
          </Text>
          {icon && <Icon icon={icon} />}
        </InputBox>
      </Pressable>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: SPACING.xs },
});
