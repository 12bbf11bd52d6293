import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { FieldScrollView } from '../inputs/FieldScrollView';
import { SPACING } from '../theme/metrics';
import { LargeTitle } from './LargeTitle';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

interface ScreenProps extends ScreenFrameProps {
  onRefresh?: RefreshHandler;
  /** When false, the content has the height of the screen, for a child with `flex: 1` such as a viewer. */
  isScrollable?: boolean;
  children?: ReactNode;
}

export function Screen({ onRefresh, isScrollable = true, children, ...frame }: ScreenProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  const bottomInset = useBottomInset();
  const contentStyle = [styles.content, { paddingBottom: SPACING.md + (frame.footer ? 0 : bottomInset) }];
  const content = (
    <>
      {frame.header === 'large' && <LargeTitle title={frame.title} action={frame.action} />}
      {children}
    </>
  );

  return (
    <ScreenFrame {...frame}>
      {isScrollable ? (
        <FieldScrollView testID="screen-content" refreshControl={refreshControl} contentContainerStyle={contentStyle}>
          {content}
        </FieldScrollView>
      ) : (
        <View style={[contentStyle, styles.fixed]}>{content}</View>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.xl },
  fixed: { flexShrink: 1, flexBasis: 0 },
});
