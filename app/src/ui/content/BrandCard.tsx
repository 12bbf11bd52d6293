import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../theme/useTheme';
import { Card, type CardProps } from './Card';
import { Logo } from './Logo';

interface BrandCardProps extends Omit<CardProps, 'padding'> {
  hasWatermark?: boolean;
}

/** The green card. Its text takes the colours `onBrand` and `onBrandVariant`. */
export function BrandCard({ hasWatermark = true, style, children, ...props }: BrandCardProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Card padding="xl" style={[styles.card, { backgroundColor: colors.brandSurface }, style]} {...props}>
      {hasWatermark && (
        <View style={styles.watermark}>
          <Logo width={150} variant="watermark" />
        </View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: 24, overflow: 'hidden' },
  watermark: { position: 'absolute', top: -22, right: -14 },
});
