import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../primitives/Icon';
import { Pressable, type PressHandler } from '../primitives/Pressable';
import { Row } from '../primitives/Row';
import { Text } from '../primitives/Text';
import { ROW_STYLE, RowContent, type RowContentProps } from './RowContent';

interface ListRowProps extends RowContentProps {
  onPress?: PressHandler;
  /** Names what `onPress` does, such as "Edit", instead of the chevron. */
  actionLabel?: string;
  /** By default a pressable row has a chevron when nothing else is at its end. */
  hasChevron?: boolean;
  /** A control of its own at the end of the row, outside the row's touch target. */
  trailing?: ReactNode;
}

export function ListRow({ onPress, actionLabel, hasChevron, trailing, ...content }: ListRowProps): ReactElement {
  const isEndEmpty = !actionLabel && !trailing && content.value === undefined && !content.badge;
  const isChevronVisible = hasChevron ?? (isEndEmpty && !content.isDestructive);

  return (
    <Row>
      {onPress ? (
        <Pressable onPress={onPress} style={styles.content}>
          <RowContent {...content} />
          {actionLabel !== undefined && (
            <Text variant="secondaryStrong" color="primary">
              {actionLabel}
            </Text>
          )}
          {isChevronVisible && <Icon icon={ChevronRight} size={18} color="onSurfaceVariant" />}
        </Pressable>
      ) : (
        <View style={styles.content}>
          <RowContent {...content} />
        </View>
      )}
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { ...ROW_STYLE, flex: 1 },
});
