import { useOverlays } from './OverlayContext';

/** Returns a function that briefly confirms an action. A failure belongs in a `Banner`, which stays. */
export function useToast(): (message: string) => void {
  return useOverlays().showToast;
}
