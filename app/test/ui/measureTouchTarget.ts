import { StyleSheet, type ViewProps } from 'react-native';

function toPoints(value: unknown): number {
  return typeof value === 'number' ? value : 0;
}

/** Returns the smallest size that the element's style allows, with its `hitSlop`. Jest runs no layout. */
export function measureTouchTarget({ props }: { props: ViewProps }): { width: number; height: number } {
  const { minWidth, minHeight } = StyleSheet.flatten([props.style]);
  const totalHitSlop = 2 * toPoints(props.hitSlop);
  return { width: toPoints(minWidth) + totalHitSlop, height: toPoints(minHeight) + totalHitSlop };
}
