import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable, RADIUS, SPACING, Text, useTheme, useToastOffset } from '../ui';

const ICON_SIZE = 22;

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const [height, setHeight] = useState<number>();
  const isFocused = useIsFocused();
  useToastOffset(isFocused ? height : undefined);
  const barStyle = {
    backgroundColor: colors.surface,
    borderTopColor: colors.outlineVariant,
    paddingBottom: Math.max(SPACING.sm, insets.bottom - SPACING.xs),
  };

  return (
    <View
      role="tablist"
      onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      style={[styles.bar, barStyle]}
    >
      {state.routes.map((route, index) => {
        const options = descriptors[route.key]?.options;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'onSurfaceVariant';
        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={options?.title}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name, route.params)}
            style={styles.tab}
          >
            <View aria-hidden style={[styles.icon, isSelected && { backgroundColor: colors.primaryContainer }]}>
              {options?.tabBarIcon?.({ focused: isSelected, color: colors[color], size: ICON_SIZE })}
            </View>
            <Text variant={isSelected ? 'captionStrong' : 'caption'} color={color} maxFontSizeMultiplier={1.25}>
              {options?.title}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', paddingTop: SPACING.sm, borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: 'center', gap: SPACING.xxs },
  icon: { width: 56, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.field + 1 },
});
