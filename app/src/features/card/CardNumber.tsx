import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SPACING, Text, TEXT_STYLES } from '../../ui';

export const CARD_PADDING = 24;
/** The mean width of a grouped value's characters, as a fraction of the font size. */
const CHARACTER_WIDTH = 0.66;
const LINE_HEIGHT_RATIO = 1.2;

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

/** As large as one line of the card allows, whatever the member's text size. */
function LargeNumber({ text }: { text: string }): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const fittingFontSize = (width - 2 * (SPACING.xl + CARD_PADDING)) / (text.length * CHARACTER_WIDTH);
  const fontSize = Math.min(TEXT_STYLES.identifier.fontSize * fontScale, fittingFontSize);

  return (
    <Text
      variant="identifier"
      color="onBrand"
      isTabular
      allowFontScaling={false}
      style={{ fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO }}
    >
      {text}
    </Text>
  );
}

export function CardNumber({ label, value, isLarge = false }: CardNumberProps): ReactElement {
  // The spaces make a screen reader spell the value instead of reading it as a quantity.
  const spelledValue = value.split('').join(' ');

  return (
    <View accessible aria-label={`${label}, ${spelledValue}`}>
      <Text variant="secondary" color="onBrandVariant">
        {label}
      </Text>
      {isLarge ? (
        <LargeNumber text={groupCharacters(value)} />
      ) : (
        <Text variant="identifierSmall" color="onBrand" isTabular>
          {value}
        </Text>
      )}
    </View>
  );
}
