import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TextLink } from '../controls/TextLink';
import type { Action } from '../primitives/Pressable';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import { SPACING } from '../theme/metrics';

interface SectionHeaderProps {
  title: string;
  action?: Action;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactElement {
  return (
    <Row justify="space-between" isWrapping style={styles.header}>
      <Text variant="sectionTitle" style={styles.title}>
        {title}
      </Text>
      {action && <TextLink {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: SPACING.sm, rowGap: SPACING.xs },
  title: { flexShrink: 1 },
});
