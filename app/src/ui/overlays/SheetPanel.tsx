import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut, SlideInDown, SlideOutDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FieldScrollView } from '../inputs/FieldScrollView';
import { Text } from '../primitives/Text';
import { useAnnouncement } from '../primitives/useAnnouncement';
import { Footer } from '../screen/Footer';
import { KeyboardAvoider } from '../screen/KeyboardAvoider';
import { ANIMATION_DURATION_MS, MIN_TOUCH_TARGET, RADIUS, SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { SheetHandle } from './SheetHandle';
import { useSheetRegistration } from './useSheetRegistration';

export interface SheetPanelProps {
  title: string;
  /** Called for a press on the scrim, a downward drag, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
  /** Pinned above the home indicator and the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

export function SheetPanel({ title, onClose, footer, children }: SheetPanelProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { isCovered } = useSheetRegistration(onClose);
  const [dragOffset, setDragOffset] = useState(0);
  useAnnouncement(title);
  const bottomInset = Math.max(0, insets.bottom - SPACING.md);
  const panelStyle = { backgroundColor: colors.background, transform: [{ translateY: dragOffset }] };

  return (
    <View role="dialog" aria-label={title} aria-hidden={isCovered} onAccessibilityEscape={onClose} style={styles.fill}>
      <Animated.View
        entering={FadeIn.duration(ANIMATION_DURATION_MS)}
        exiting={FadeOut.duration(ANIMATION_DURATION_MS)}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <KeyboardAvoider bottomInset={bottomInset}>
        <Pressable
          role="button"
          aria-label={t('controls.dismissSheet')}
          onPress={onClose}
          style={[styles.scrim, { minHeight: Math.max(MIN_TOUCH_TARGET, insets.top + SPACING.md) }]}
        />
        <Animated.View
          entering={SlideInDown.duration(ANIMATION_DURATION_MS)}
          exiting={SlideOutDown.duration(ANIMATION_DURATION_MS)}
          style={styles.shrinking}
        >
          <View style={[styles.panel, panelStyle]}>
            <SheetHandle onDrag={setDragOffset} onDismiss={onClose} />
            <FieldScrollView
              alwaysBounceVertical={false}
              contentContainerStyle={[
                styles.content,
                { paddingBottom: footer ? SPACING.xs : SPACING.md + bottomInset },
              ]}
            >
              <Text variant="titleSmall">{title}</Text>
              {children}
            </FieldScrollView>
            {footer ? <Footer bottomInset={bottomInset}>{footer}</Footer> : null}
          </View>
        </Animated.View>
      </KeyboardAvoider>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrim: { flexGrow: 1 },
  shrinking: { flexShrink: 1 },
  panel: { flexShrink: 1, borderTopLeftRadius: RADIUS.sheet, borderTopRightRadius: RADIUS.sheet },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.xl },
});
