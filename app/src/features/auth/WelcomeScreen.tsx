import FileText from 'lucide-react-native/icons/file-text';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet, Button, Card, EmptyState, Screen, Text, TextLink } from '../../ui';
import { TermsText } from './TermsText';
import { useAcceptTerms } from './useAcceptTerms';
import { WelcomeBanner } from './WelcomeBanner';

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const acceptTerms = useAcceptTerms();
  const [isDeclined, setIsDeclined] = useState(false);
  const [isTermsOpen, setIsTermsOpen] = useState(false);

  if (isDeclined) {
    return (
      <Screen header="plain" footer={<Button label={t('welcome.reviewTerms')} onPress={() => setIsDeclined(false)} />}>
        <EmptyState icon={FileText} title={t('welcome.declinedTitle')} message={t('welcome.declinedMessage')} />
      </Screen>
    );
  }

  const footer = (
    <>
      <Button label={t('welcome.accept')} onPress={acceptTerms} />
      <Button label={t('welcome.decline')} variant="text" onPress={() => setIsDeclined(true)} />
    </>
  );

  return (
    <Screen header="none" footer={footer}>
      <WelcomeBanner />
      <Text variant="title">{t('welcome.title')}</Text>
      <Card gap="xs">
        <Text variant="bodyStrong" role="heading">
          {t('terms.title')}
        </Text>
        <Text variant="secondary">{t('terms.summary')}</Text>
        <TextLink label={t('welcome.readTerms')} onPress={() => setIsTermsOpen(true)} />
      </Card>
      <BottomSheet
        isOpen={isTermsOpen}
        title={t('terms.title')}
        onClose={() => setIsTermsOpen(false)}
        footer={<Button label={t('common.done')} onPress={() => setIsTermsOpen(false)} />}
      >
        <TermsText />
      </BottomSheet>
    </Screen>
  );
}
