import { MAX_NAME_LENGTH, type InsurancePlan } from '@tandem/core';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BottomSheet, Button, Column, ListRow, RowGroup, SearchInput, Text } from '../../../ui';
import { BENEFIT_ICONS } from '../claimLabels';
import { useProviderSuggestions, type ProviderSuggestion } from './useProviderSuggestions';

interface ProviderSheetProps {
  plan: InsurancePlan;
  initialName: string;
  onChangeName: (name: string) => void;
  onChoose: (suggestion: ProviderSuggestion) => void;
  onClose: () => void;
}

export function ProviderSheet({ onClose, ...props }: ProviderSheetProps): ReactElement {
  const { t } = useTranslation();

  return (
    <BottomSheet
      isOpen
      title={t('claimForm.provider')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}
    >
      <ProviderSearch {...props} onClose={onClose} />
    </BottomSheet>
  );
}

function ProviderSearch({ plan, initialName, onChangeName, onChoose, onClose }: ProviderSheetProps): ReactElement {
  const { t } = useTranslation();
  // The sheet's portal delivers props one render late, which would make the input drop keystrokes.
  const [name, setName] = useState(initialName);
  const [hasTyped, setHasTyped] = useState(false);
  const sections = useProviderSuggestions(plan, hasTyped ? name : '');

  function changeName(text: string): void {
    setName(text);
    setHasTyped(true);
    onChangeName(text);
  }

  return (
    <>
      <SearchInput
        label={t('claimForm.providerName')}
        value={name}
        maxLength={MAX_NAME_LENGTH}
        autoCapitalize="words"
        autoFocus={plan.claims.length === 0}
        enterKeyHint="done"
        onChangeText={changeName}
        onSubmitEditing={onClose}
      />
      <Column style={styles.suggestions}>
        {sections.length === 0 && <Text variant="secondary">{t('claimForm.providerHint')}</Text>}
        {sections.map(({ source, suggestions }) => (
          <Column key={source} gap="sm">
            <Text role="heading" variant="secondaryStrong" color="onSurfaceVariant">
              {t(`claimForm.suggestions.${source}`)}
            </Text>
            <RowGroup>
              {suggestions.map((suggestion) => (
                <ListRow
                  key={suggestion.id}
                  icon={suggestion.benefitCode ? BENEFIT_ICONS[suggestion.benefitCode] : MapPin}
                  title={suggestion.name}
                  subtitle={suggestion.description}
                  hasChevron={false}
                  onPress={() => onChoose(suggestion)}
                />
              ))}
            </RowGroup>
          </Column>
        ))}
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  // Keeps the input from moving as the suggestions change.
  suggestions: { minHeight: 360 },
});
