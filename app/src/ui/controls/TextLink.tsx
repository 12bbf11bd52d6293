import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Pressable, type Action } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import type { ColorName } from '../theme/colors';

interface TextLinkProps extends Action {
  icon?: IconComponent;
  color?: ColorName;
  isUnderlined?: boolean;
}

/** A small text action with no padding, aligned with the content around it. */
export function TextLink({
  label,
  onPress,
  icon,
  color = 'primary',
  isUnderlined = false,
}: TextLinkProps): ReactElement {
  return (
    <Pressable aria-label={label} onPress={onPress} minSize={20} style={styles.link}>
      {icon && <Icon icon={icon} size={16} color={color} />}
      <Text variant="secondaryStrong" color={color} style={[styles.label, isUnderlined && styles.underlined]}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  label: { flexShrink: 1 },
  underlined: { textDecorationLine: 'underline' },
});
