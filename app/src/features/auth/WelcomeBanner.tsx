import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLanguage } from '../../i18n/useLanguage';
import { useServices } from '../../services/ServicesContext';
import { BrandCard, Icon, Logo, Pressable, RADIUS, Row, SPACING, Text, useTheme } from '../../ui';

const MIN_LOGO_WIDTH = 72;
const MAX_LOGO_WIDTH = 236;
/** The height of everything else on the Welcome screen, so that the terms fit without scrolling where they can. */
const OTHER_CONTENT_HEIGHT = 630;

export function WelcomeBanner(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { preferences } = useServices();
  const otherLanguage = useLanguage() === 'en' ? 'fr' : 'en';
  const availableHeight = useWindowDimensions().height - OTHER_CONTENT_HEIGHT;

  return (
    <BrandCard hasWatermark={false} style={styles.card}>
      <Row justify="space-between" isWrapping>
        <Text variant="titleSmall" color="onBrand">
          Tandem
        </Text>
        <Pressable
          minSize={32}
          onPress={() => preferences.setState({ language: otherLanguage })}
          style={[styles.languageButton, { backgroundColor: colors.brandOverlay }]}
        >
          <Icon icon={Globe} size={16} color="onBrand" />
          <Text variant="secondaryStrong" color="onBrand">
            {t(`languages.${otherLanguage}`)}
          </Text>
        </Pressable>
      </Row>
      <View style={styles.logo}>
        <Logo variant="onBrand" width={Math.max(MIN_LOGO_WIDTH, Math.min(MAX_LOGO_WIDTH, availableHeight))} />
      </View>
    </BrandCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, marginTop: SPACING.sm },
  languageButton: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.full,
  },
  logo: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end' },
});
