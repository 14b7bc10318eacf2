import { useCallback, useContext, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { announce } from '../../components/announce';
import { createToastStore, ToastOutlet, ToastStoreContext, type ToastContent } from '../../components/Toast';

const SHOWN_FOR_MS = 7000;
/** Time to notice a slip, put the ball down and reach for Undo. */
const SHOWN_WITH_ACTION_MS = 12000;

export function useToast(): (toast: ToastContent | null) => void {
  const store = useContext(ToastStoreContext);
  return useCallback((toast) => store.setState({ toast }), [store]);
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(createToastStore);
  const toast = useStore(store, (state) => state.toast);
  useEffect(() => {
    if (!toast) return;
    announce(toast.message);
    const timer = setTimeout(
      () => store.setState({ toast: null }),
      toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_FOR_MS,
    );
    return () => clearTimeout(timer);
  }, [store, toast]);
  return (
    <ToastStoreContext value={store}>
      {children}
      <ToastOutlet />
    </ToastStoreContext>
  );
}
