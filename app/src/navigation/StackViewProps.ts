import type { ReactElement } from 'react';

export interface StackItem {
  key: string;
  element: ReactElement;
  presentation: 'push' | 'modal';
  /** True while the screen asks for confirmation before it is removed. */
  isRemovalPrevented: boolean;
  /** Reports that a native gesture dismissed, or tried to dismiss, the top `dismissCount` screens. */
  onDismiss: (dismissCount: number) => void;
}

export interface StackViewProps {
  /** Bottom first. Covered items stay mounted and are hidden from screen readers. */
  items: StackItem[];
  backgroundColor: string;
}
