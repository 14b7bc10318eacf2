import {
  createContext,
  Fragment,
  useContext,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Modal, Platform } from 'react-native';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { Toast, type ToastContent } from './Toast';

export type HostedDialog = {
  readonly id: string;
  readonly title: string;
  readonly content: ReactNode;
  readonly onCancel: () => void;
};

type OverlayState = {
  /** The first is shown, and the others wait their turn. */
  readonly dialogs: readonly HostedDialog[];
  readonly toast: ToastContent | null;
  readonly toastLift: number;
};

const createOverlayStore = (): StoreApi<OverlayState> =>
  createStore<OverlayState>(() => ({ dialogs: [], toast: null, toastLift: 0 }));

const OverlayContext = createContext(createOverlayStore());
export const useOverlays = (): StoreApi<OverlayState> => useContext(OverlayContext);

/** Keeps a toast, and above all its button, off keys that are tapped without looking. */
export function useToastLift(toastLift: number): void {
  const store = useOverlays();
  useEffect(() => {
    store.setState({ toastLift });
    return () => store.setState({ toastLift: 0 });
  }, [store, toastLift]);
}

const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'] as const;

function Host(): ReactElement {
  const store = useOverlays();
  const next = useStore(store, (state) => state.dialogs.at(0));
  const toast = useStore(store, (state) => state.toast);
  const lift = useStore(store, (state) => state.toastLift);
  // iOS refuses a window while the last is still closing, and the refused one then swallows every touch.
  const [phase, setPhase] = useState<'closed' | 'open' | 'closing'>('closed');
  if (phase === 'open' && !next) setPhase('closing');
  const dialog = phase === 'closing' ? undefined : next;
  const notice = toast && (
    <Toast
      toast={toast}
      lift={lift}
      isAtTop={dialog !== undefined}
      onDone={() => store.setState({ toast: null })}
    />
  );
  return (
    <>
      <Modal
        // A browser moves the focus into a window only as it opens.
        key={Platform.OS === 'web' ? dialog?.id : undefined}
        visible={dialog !== undefined}
        transparent
        statusBarTranslucent
        aria-label={dialog?.title}
        supportedOrientations={[...ORIENTATIONS]}
        onRequestClose={dialog?.onCancel}
        {...(Platform.OS === 'ios' && {
          onShow: () => setPhase('open'),
          onDismiss: () => setPhase('closed'),
        })}
      >
        <Fragment key={dialog?.id}>{dialog?.content}</Fragment>
        {dialog && notice}
      </Modal>
      {!dialog && notice}
    </>
  );
}

/** The one place that shows dialogs and toasts, above every screen and tab. */
export function Overlays({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(createOverlayStore);
  return (
    <OverlayContext value={store}>
      {children}
      <Host />
    </OverlayContext>
  );
}
