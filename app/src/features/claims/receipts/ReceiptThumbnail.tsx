import FileText from 'lucide-react-native/icons/file-text';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { useDevice } from '../../../device/DeviceContext';
import { Icon, Pressable, RADIUS, SPACING, Text, useTheme, type Action } from '../../../ui';
import type { Receipt } from './Receipt';
import { useReceiptPathQuery } from './useReceiptPathQuery';

interface ReceiptThumbnailProps extends Action {
  receipt: Receipt;
  height: number;
  isSelected?: boolean;
}

/** The photo covers a document icon, which stays visible for a PDF and until the file is downloaded. */
export function ReceiptThumbnail({ receipt, label, onPress, height, isSelected }: ReceiptThumbnailProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { files } = useDevice();
  const path = useReceiptPathQuery(receipt).data;
  const isPdf = receipt.mime === 'application/pdf';

  return (
    <Pressable
      aria-label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={[styles.thumbnail, { height, backgroundColor: colors.surfaceVariant }]}
    >
      <Icon icon={FileText} size={22} color="onSurfaceVariant" />
      {isPdf && (
        <Text variant="captionStrong" color="onSurfaceVariant" maxFontSizeMultiplier={1}>
          {t('receipts.sources.pdf')}
        </Text>
      )}
      {!isPdf && path !== undefined && (
        <Image source={{ uri: files.getUri(path) }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      )}
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.selection, { borderColor: colors.primary }]} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.field,
    overflow: 'hidden',
  },
  selection: { borderWidth: 3, borderRadius: RADIUS.field },
});
