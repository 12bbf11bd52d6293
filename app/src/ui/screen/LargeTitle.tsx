import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { IconButton, type IconAction } from '../controls/IconButton';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import { SPACING } from '../theme/metrics';

interface LargeTitleProps {
  title: string | undefined;
  action: IconAction | undefined;
}

export function LargeTitle({ title, action }: LargeTitleProps): ReactElement {
  return (
    <Row style={styles.row}>
      <Text variant="title" style={styles.title}>
        {title}
      </Text>
      {action && <IconButton variant="surface" size={40} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 44, marginTop: SPACING.sm },
  title: { flex: 1 },
});
