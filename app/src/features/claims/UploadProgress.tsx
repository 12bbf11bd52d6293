import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useUploadProgress } from '../../outbox/useQueuedMutations';
import { Column, ProgressBar, SPACING } from '../../ui';

/** Shown only while the outbox entry's files upload. */
export function UploadProgress({ entryId }: { entryId: string }): ReactElement | null {
  const { t } = useTranslation();
  const fraction = useUploadProgress(entryId);
  if (fraction === undefined) {
    return null;
  }

  return (
    <Column style={styles.bar}>
      <ProgressBar label={t('claims.uploading')} fraction={fraction} />
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { marginTop: SPACING.xs },
});
