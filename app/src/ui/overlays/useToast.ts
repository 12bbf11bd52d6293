import { useOverlays, type ShowToast } from './OverlayContext';

/** Returns a function that briefly reports an action. A failure that needs a retry belongs in a `Banner`, which stays. */
export function useToast(): ShowToast {
  return useOverlays().showToast;
}
