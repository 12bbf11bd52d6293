import { LANGUAGES } from '@tandem/core';
import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/useLanguage';
import { ListRow, OptionSheet } from '../../ui';
import { useChangeLanguage } from './useChangeLanguage';

export function LanguageRow(): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const changeLanguage = useChangeLanguage();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow
        icon={Globe}
        title={t('settings.language')}
        subtitle={t(`languages.${language}`)}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        title={t('settings.language')}
        options={LANGUAGES.map((value) => ({ value, label: t(`languages.${value}`) }))}
        value={language}
        onChange={changeLanguage}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
