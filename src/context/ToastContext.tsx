import { useCallback } from 'react';
import { useOverlays } from '../../components/Overlays';
import type { ToastContent } from '../../components/Toast';

/** Shows a toast in place of the last, or with null hides it. */
export function useToast(): (toast: ToastContent | null) => void {
  const overlays = useOverlays();
  return useCallback((toast) => overlays.setState({ toast }), [overlays]);
}
