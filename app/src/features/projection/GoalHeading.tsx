import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row, SPACING, StatusBadge, Text, type StatusBadgeProps } from '../../ui';

interface GoalHeadingProps {
  name: string;
  caption: string;
  badge: StatusBadgeProps | undefined;
}

export function GoalHeading({ name, caption, badge }: GoalHeadingProps): ReactElement {
  return (
    <Column gap="xxs">
      <Row justify="space-between" isWrapping style={styles.line}>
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
