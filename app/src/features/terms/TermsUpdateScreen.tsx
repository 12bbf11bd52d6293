import { acceptTermsEndpoint, getHomeEndpoint } from '@tandem/core';
import Globe from 'lucide-react-native/icons/globe';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/useLanguage';
import { useEnqueueSetting } from '../../outbox/useEnqueueSetting';
import { Button, Card, Intro, Screen, TextLink } from '../../ui';
import { BrandHeader } from '../auth/BrandHeader';
import { TermsText } from '../auth/TermsText';
import { useAcceptTerms } from '../auth/useAcceptTerms';
import { SignOutSheet } from '../settings/SignOutSheet';
import { useChangeLanguage } from '../settings/useChangeLanguage';

export function TermsUpdateScreen(): ReactElement {
  const { t } = useTranslation();
  const acceptTerms = useAcceptTerms();
  const enqueueSetting = useEnqueueSetting();
  const changeLanguage = useChangeLanguage();
  const otherLanguage = useLanguage() === 'en' ? 'fr' : 'en';
  const [isDeclining, setIsDeclining] = useState(false);

  const footer = (
    <>
      <Button
        label={t('welcome.accept')}
        onPress={() => enqueueSetting(acceptTermsEndpoint, { body: acceptTerms() }, [getHomeEndpoint])}
      />
      <Button label={t('welcome.decline')} variant="text" onPress={() => setIsDeclining(true)} />
    </>
  );

  return (
    <Screen header="none" footer={footer}>
      <BrandHeader />
      <Intro title={t('terms.updateTitle')} message={t('terms.updateMessage')} />
      <TextLink icon={Globe} label={t(`languages.${otherLanguage}`)} onPress={() => changeLanguage(otherLanguage)} />
      <Card>
        <TermsText />
      </Card>
      <SignOutSheet isOpen={isDeclining} message={t('welcome.declinedMessage')} onClose={() => setIsDeclining(false)} />
    </Screen>
  );
}
