import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { LockReason } from '../../session/createLock';
import { Column, Logo, SPACING, Text } from '../../ui';
import { useHomeQuery } from '../plans/queries';

interface LockGreetingProps {
  reason: LockReason;
  /** The space above the logo, as a fraction of the window's height. */
  topFraction: number;
}

export function LockGreeting({ reason, topFraction }: LockGreetingProps): ReactElement {
  const { t } = useTranslation();
  const firstName = useHomeQuery().data?.member.firstName;
  const paddingTop = useWindowDimensions().height * topFraction;

  return (
    <Column align="center" style={[styles.greeting, { paddingTop }]}>
      <View style={styles.logo}>
        <Logo width={76} />
      </View>
      <Text variant="title" align="center">
        {firstName ? t('lock.greeting', { firstName }) : t('auth.signInTitle')}
      </Text>
      <Text color="onSurfaceVariant" align="center">
        {t(`lock.reasons.${reason}`)}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  greeting: { paddingBottom: SPACING.lg },
  logo: { marginBottom: SPACING.lg },
});
