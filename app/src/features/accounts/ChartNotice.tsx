import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, IconTile, Row, Text, TextLink, type Action, type IconComponent } from '../../ui';

interface ChartNoticeProps {
  icon: IconComponent;
  title: string;
  message: string;
  action?: Action;
  minHeight: number;
}

/** Replaces a chart that has no data. */
export function ChartNotice({ icon, title, message, action, minHeight }: ChartNoticeProps): ReactElement {
  return (
    <Card gap="sm" style={[styles.notice, { minHeight }]}>
      <IconTile icon={icon} tone="savings" size={52} />
      <Text variant="sectionTitle" align="center">
        {title}
      </Text>
      <Text variant="secondary" align="center">
        {message}
      </Text>
      {action && (
        <Row justify="center">
          <TextLink {...action} />
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', justifyContent: 'center' },
});
