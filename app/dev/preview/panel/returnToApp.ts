import type { PanelProps } from './PanelProps';

/** The preview has no pull to refresh. A screen that waits for an outcome refetches on a return to the foreground. */
export function returnToApp(controls: PanelProps['controls']): void {
  controls.spendTimeInBackground(0);
}
