import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../ui';

interface CardNumberProps {
  label: string;
  value: string;
  /** Also splits `value` into groups, so that it is easier to read aloud. */
  isLarge?: boolean;
}

function groupCharacters(value: string): string {
  const groupPattern = value.length % 3 === 0 ? /.{3}(?=.)/g : /.{4}(?=.)/g;
  return value.replace(groupPattern, '$& ');
}

export function CardNumber({ label, value, isLarge = false }: CardNumberProps): ReactElement {
  // The spaces make a screen reader spell the value instead of reading it as a quantity.
  const spelledValue = value.split('').join(' ');

  return (
    <View accessible aria-label={`${label}, ${spelledValue}`}>
      <Text variant="secondary" color="onBrandVariant">
        {label}
      </Text>
      <Text variant={isLarge ? 'identifier' : 'identifierSmall'} color="onBrand" isTabular>
        {isLarge ? groupCharacters(value) : value}
      </Text>
    </View>
  );
}
