import { useEffect } from 'react';
import { useOverlays } from './OverlayContext';

/** While `bottomOffset` is defined, toasts show above a bar of that height instead of in the header. */
export function useToastOffset(bottomOffset: number | undefined): void {
  const { setToastOffset } = useOverlays();

  useEffect(() => {
    setToastOffset(bottomOffset);
    return () => setToastOffset(undefined);
  }, [bottomOffset, setToastOffset]);
}
