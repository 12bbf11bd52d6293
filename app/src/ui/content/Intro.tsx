import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from '../primitives/Column';
import { Text } from '../primitives/Text';
import { SPACING } from '../theme/metrics';

interface IntroProps {
  title: string;
  message?: string;
  /** A substring of `message` to show in bold. */
  boldPart?: string;
}

/** The serif title and the sentence that open a form. */
export function Intro({ title, message, boldPart }: IntroProps): ReactElement {
  return (
    <Column gap="sm" style={styles.intro}>
      <Text variant="title">{title}</Text>
      {message !== undefined && (
        <Text color="onSurfaceVariant" boldPart={boldPart} boldColor="onSurface">
          {message}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
});
