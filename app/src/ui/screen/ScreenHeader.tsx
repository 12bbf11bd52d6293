import { NavigationContext } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton, type IconAction } from '../controls/IconButton';
import type { PressHandler } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { HEADER_HEIGHT, SPACING } from '../theme/metrics';

interface ScreenHeaderProps {
  title: string | undefined;
  variant: 'back' | 'close' | 'plain';
  onBack: PressHandler | undefined;
  action: IconAction | undefined;
}

export function ScreenHeader({ title, variant, onBack, action }: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  // Undefined outside a navigator, as on the lock overlay.
  const navigation = use(NavigationContext);
  const goBack = onBack ?? (() => navigation?.goBack());

  return (
    <View style={styles.header}>
      <View style={styles.slot}>
        {variant === 'back' && <IconButton icon={ChevronLeft} label={t('common.back')} onPress={goBack} />}
        {variant === 'close' && <IconButton icon={X} label={t('common.close')} onPress={goBack} />}
      </View>
      <View style={styles.title}>
        {title !== undefined && (
          <Text variant="headerTitle" align="center" numberOfLines={2} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        )}
      </View>
      <View style={styles.slot}>{action && <IconButton {...action} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: HEADER_HEIGHT, paddingHorizontal: SPACING.md },
  slot: { width: 44 },
  title: { flex: 1 },
});
