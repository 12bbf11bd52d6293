import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StackScreenProps } from '../../../navigation/routes';
import { Column, Row, Screen } from '../../../ui';
import { ReceiptThumbnail } from './ReceiptThumbnail';
import { ReceiptView } from './ReceiptView';

const THUMBNAIL_HEIGHT = 60;

export function ReceiptsScreen({ route, navigation }: StackScreenProps<'Receipts'>): ReactElement {
  const { t } = useTranslation();
  const { receipts, index: shownIndex } = route.params;
  const shownReceipt = receipts[shownIndex];
  const title = t('receipts.position', { number: shownIndex + 1, total: receipts.length });

  return (
    <Screen header="close" title={title} isScrollable={false}>
      <Column style={styles.viewer}>
        {shownReceipt && <ReceiptView key={shownReceipt.storageKey} receipt={shownReceipt} label={title} />}
      </Column>
      {receipts.length > 1 && (
        <Row gap="sm" justify="center" isWrapping>
          {receipts.map((receipt, index) => (
            <View key={receipt.storageKey} style={styles.thumbnail}>
              <ReceiptThumbnail
                receipt={receipt}
                height={THUMBNAIL_HEIGHT}
                label={t('receipts.view', { number: index + 1 })}
                isSelected={index === shownIndex}
                onPress={() => navigation.setParams({ index })}
              />
            </View>
          ))}
        </Row>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, overflow: 'hidden' },
  thumbnail: { width: 49 },
});
