import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { IconAction } from '../controls/IconButton';
import type { PressHandler } from '../primitives/Pressable';
import { SPACING } from '../theme/metrics';
import { useTheme } from '../theme/useTheme';
import { Footer } from './Footer';
import { KeyboardAvoider } from './KeyboardAvoider';
import { ScreenHeader } from './ScreenHeader';
import { StepProgress, type Step } from './StepProgress';
import { useBottomInset } from './useBottomInset';

export interface ScreenFrameProps {
  title?: string;
  /** `large` is the serif title of a tab. `back` (the default), `close` and `plain` centre the title in a bar. */
  header?: 'large' | 'back' | 'close' | 'plain' | 'none';
  /** Handles the back or close button. Defaults to `navigation.goBack`. */
  onBack?: PressHandler;
  action?: IconAction;
  step?: Step;
  /** Pinned above the home indicator and the keyboard. */
  footer?: ReactNode;
}

/** What surrounds a screen's content. A `large` title is part of the content, because it scrolls. */
export function ScreenFrame({
  title,
  header = 'back',
  onBack,
  action,
  step,
  footer,
  children,
}: ScreenFrameProps & { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const footerInset = Math.max(0, bottomInset - SPACING.md);
  const safeAreaStyle = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <KeyboardAvoider bottomInset={footer ? footerInset : 0} style={{ backgroundColor: colors.background }}>
      <View style={[styles.frame, safeAreaStyle]}>
        {header !== 'large' && header !== 'none' && (
          <ScreenHeader title={title} variant={header} onBack={onBack} action={action} />
        )}
        {step && <StepProgress {...step} />}
        {children}
        {footer ? <Footer bottomInset={footerInset}>{footer}</Footer> : null}
      </View>
    </KeyboardAvoider>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
});
