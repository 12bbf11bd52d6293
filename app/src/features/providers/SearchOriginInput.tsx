import { formatPostalCode } from '@tandem/core';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { hasErrorCode } from '../../api/ApiError';
import { InputButton, Text, TextInput, useHasLargeText } from '../../ui';
import type { SearchOrigin } from './useSearchOrigin';

const AREA_CODE_LENGTH = 3;

export function SearchOriginInput({ origin }: { origin: SearchOrigin }): ReactElement {
  const { t } = useTranslation();
  const hasLargeText = useHasLargeText();
  const { postalCodeText, areaCode, areaQuery, locationStatus } = origin;
  const area = areaQuery.data;

  function getOriginName(): string | undefined {
    if (locationStatus === 'found') {
      return t('providers.nearYou');
    }
    return area && `${area.locality}, ${area.province}`;
  }

  function getHint(): string | undefined {
    if (area && area.code !== areaCode) {
      return t('providers.fallbackArea', { code: areaCode, locality: area.locality });
    }
    return hasLargeText ? getOriginName() : undefined;
  }

  function getErrorText(): string | undefined {
    if (hasErrorCode(areaQuery.error, 'postal_code_unknown')) {
      return t('errors.postal_code_unknown');
    }
    const isInvalid = areaCode === undefined && postalCodeText.replace(/\s/g, '').length >= AREA_CODE_LENGTH;
    return isInvalid ? t('fieldErrors.postal_code_invalid') : undefined;
  }

  function formatText(text: string): string {
    return areaCode === undefined ? text : formatPostalCode(text.toUpperCase().replace(/[^A-Z\d]/g, '')).trim();
  }

  const trailing = (
    <>
      {!hasLargeText && (
        <Text variant="secondary" numberOfLines={1} style={styles.originName}>
          {getOriginName()}
        </Text>
      )}
      <InputButton
        icon={LocateFixed}
        color="primary"
        label={t('providers.useLocation')}
        onPress={origin.selectLocation}
      />
    </>
  );

  return (
    <TextInput
      isLabelHidden
      label={t('providers.postalCode')}
      placeholder={t('providers.postalCode')}
      icon={MapPin}
      value={postalCodeText}
      onChangeText={origin.setPostalCodeText}
      formatText={formatText}
      hint={getHint()}
      errorText={getErrorText()}
      autoCapitalize="characters"
      autoComplete="postal-code"
      autoCorrect={false}
      trailing={trailing}
    />
  );
}

const styles = StyleSheet.create({
  originName: { maxWidth: '40%' },
});
