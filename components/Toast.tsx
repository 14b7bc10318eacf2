import { createContext, useContext, useEffect, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { Button } from './Button';
import { Row } from './Layout';
import { Text } from './Text';
import { colors, CORNER, space } from './theme';

export type ToastContent = {
  readonly message: string;
  readonly action?: { label: string; onPress: () => void };
};

type Toasts = {
  readonly toast: ToastContent | null;
  /** The places that could show it. The last is the one in front. */
  readonly outlets: readonly string[];
};

export type ToastStore = StoreApi<Toasts>;

export const createToastStore = (): ToastStore => createStore<Toasts>(() => ({ toast: null, outlets: [] }));

export const ToastStoreContext = createContext(createToastStore());

/** Above the tab bar and the buttons that sit on it. */
const CLEARANCE = 132;

/** The app has one outlet and each dialog another, because a dialog is a window that covers the app's. */
export function ToastOutlet({ isInDialog }: { isInDialog?: boolean }): ReactElement | null {
  const store = useContext(ToastStoreContext);
  const id = useId();
  const insets = useSafeAreaInsets();
  const toast = useStore(store, (state) => (state.outlets.at(-1) === id ? state.toast : null));
  useEffect(() => {
    store.setState(({ outlets }) => ({ outlets: [...outlets, id] }));
    return () => store.setState(({ outlets }) => ({ outlets: outlets.filter((outlet) => outlet !== id) }));
  }, [store, id]);
  if (!toast) return null;

  const { message, action } = toast;
  const act = (): void => {
    store.setState({ toast: null });
    action?.onPress();
  };
  return (
    <View
      style={[
        styles.holder,
        isInDialog ? { top: insets.top + space.sm } : { bottom: insets.bottom + CLEARANCE },
      ]}
    >
      <Row testID="toast" role="alert" gap="md" style={styles.toast}>
        <View style={styles.message}>
          <Text color={colors.white} isFixed>
            {message}
          </Text>
        </View>
        {action && <Button key={message} label={action.label} isFixed onPress={act} />}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  holder: {
    position: 'absolute',
    left: space.lg,
    right: space.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  // Only its button takes a tap, so it never stands between the maker and the screen.
  toast: {
    maxWidth: '100%',
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: colors.ink,
    borderRadius: CORNER,
    pointerEvents: 'box-none',
  },
  message: { flexShrink: 1, maxWidth: 480, pointerEvents: 'none' },
});
