import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row, SPACING, StatusBadge, Text, useHasLargeText, type StatusBadgeProps } from '../../ui';

interface GoalHeadingProps {
  name: string;
  caption: string;
  badge: StatusBadgeProps | undefined;
}

export function GoalHeading({ name, caption, badge }: GoalHeadingProps): ReactElement {
  const hasLargeText = useHasLargeText();

  return (
    <Column gap="xxs">
      <Row align="flex-start" justify="space-between" isWrapping={hasLargeText} style={styles.line}>
        <Text variant="bodyStrong" style={styles.name}>
          {name}
        </Text>
        {badge && <StatusBadge {...badge} />}
      </Row>
      <Text variant="secondary">{caption}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  line: { rowGap: SPACING.xxs },
  name: { flexShrink: 1 },
});
