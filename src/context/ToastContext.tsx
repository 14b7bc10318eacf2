import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { announce } from '../../components/announce';
import { Toast, type ToastContent } from '../../components/Toast';
import { requiredContext } from './requiredContext';

const SHOWN_FOR_MS = 7000;

const [ToastContext, useToast] = requiredContext<(toast: ToastContent | null) => void>('toast');
export { useToast };

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [toast, setToast] = useState<ToastContent | null>(null);
  useEffect(() => {
    if (!toast) return;
    announce(toast.message);
    const timer = setTimeout(() => setToast(null), SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <ToastContext value={setToast}>
      {children}
      {toast && <Toast {...toast} />}
    </ToastContext>
  );
}
