import { MAX_ATTACHMENT_COUNT } from '@tandem/core';
import Camera from 'lucide-react-native/icons/camera';
import CameraOff from 'lucide-react-native/icons/camera-off';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useDevice } from '../../../device/DeviceContext';
import { useStackNavigation } from '../../../navigation/useStackNavigation';
import { useSession } from '../../../session/SessionContext';
import { Banner, FieldFrame, IconButton, SPACING } from '../../../ui';
import { deleteReceiptFiles, type Receipt } from './Receipt';
import { ReceiptSourceTile, TILE_HEIGHT } from './ReceiptSourceTile';
import { ReceiptThumbnail } from './ReceiptThumbnail';
import { useReceiptPicker } from './useReceiptPicker';

const SOURCES = [
  { source: 'camera', icon: Camera },
  { source: 'gallery', icon: ImageIcon },
  { source: 'pdf', icon: FileText },
] as const;
const MIN_COLUMN_COUNT = 4;
const CELL_PADDING = 4;

interface ReceiptsInputProps {
  receipts: Receipt[];
  onChange: (receipts: Receipt[]) => void;
  /** Shown until there is a receipt. */
  hint: string;
  errorText?: string;
}

function buildColumnStyle(columnCount: number): ViewStyle {
  return { width: `${Math.floor(10_000 / columnCount) / 100}%` };
}

export function ReceiptsInput({ receipts, onChange, hint, errorText }: ReceiptsInputProps): ReactElement {
  const { t } = useTranslation();
  const device = useDevice();
  const session = useSession();
  const navigation = useStackNavigation();
  const { pickReceipts, isPicking, isCameraDenied, problem } = useReceiptPicker(receipts, onChange);
  const allowedSources = SOURCES.filter(({ source }) => source !== 'camera' || !isCameraDenied);
  const sources = receipts.length < MAX_ATTACHMENT_COUNT ? allowedSources : [];
  // The sources move to a row of their own when they no longer fit beside the thumbnails.
  const isOneRow = receipts.length + sources.length <= MAX_ATTACHMENT_COUNT;
  const columnCount = Math.max(MIN_COLUMN_COUNT, receipts.length + (isOneRow ? sources.length : 0));
  const thumbnailStyle = buildColumnStyle(columnCount);
  const sourceStyle = isOneRow ? styles.flexible : buildColumnStyle(sources.length);
  const settingsAction = { label: t('common.openSettings'), onPress: () => device.openSettings() };

  function removeReceipt(receipt: Receipt): Promise<void> {
    onChange(receipts.filter((other) => other !== receipt));
    return deleteReceiptFiles(session, device.files, [receipt]);
  }

  return (
    <>
      <FieldFrame hint={receipts.length === 0 ? hint : undefined} errorText={errorText}>
        <View style={styles.grid}>
          {receipts.map((receipt, index) => (
            <View key={receipt.storageKey} style={[styles.cell, thumbnailStyle]}>
              <ReceiptThumbnail
                receipt={receipt}
                height={TILE_HEIGHT}
                label={t('receipts.view', { number: index + 1 })}
                onPress={() => navigation.navigate('Receipts', { receipts, index })}
              />
              <View style={styles.removeButton}>
                <IconButton
                  icon={X}
                  variant="surface"
                  size={24}
                  label={t('receipts.remove', { number: index + 1 })}
                  isDisabled={isPicking}
                  onPress={() => removeReceipt(receipt)}
                />
              </View>
            </View>
          ))}
          {sources.map(({ source, icon }) => (
            <View key={source} style={[styles.cell, sourceStyle]}>
              <ReceiptSourceTile
                icon={icon}
                label={t(`receipts.sources.${source}`)}
                onPress={() => pickReceipts(source)}
              />
            </View>
          ))}
        </View>
      </FieldFrame>
      {isCameraDenied && (
        <Banner tone="warning" icon={CameraOff} message={t('receipts.cameraDenied')} action={settingsAction} />
      )}
      {problem && (
        <Banner
          tone="error"
          message={t(`receipts.problems.${problem}`)}
          action={problem === 'galleryDenied' ? settingsAction : undefined}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { padding: CELL_PADDING },
  flexible: { flex: 1 },
  removeButton: { position: 'absolute', top: CELL_PADDING + SPACING.xs, right: CELL_PADDING + SPACING.xs },
});
