import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAlert } from './announce';
import { Box } from './Box';
import { Button } from './Button';
import { Row } from './Layout';
import { Text } from './Text';
import { colors, CORNER, space } from './theme';

export type ToastContent = {
  readonly message: string;
  readonly action?: { label: string; onPress: () => void };
};

type Props = {
  toast: ToastContent;
  /** How much higher than usual it has to stand. */
  lift: number;
  isAtTop: boolean;
  onDone: () => void;
};

const SHOWN_FOR_MS = 7000;
/** Time to notice a slip, put the ball down and reach for Undo. */
const SHOWN_WITH_ACTION_MS = 12000;

/** Above the tab bar and the buttons that sit on it. */
const CLEARANCE = 132;

export function Toast({ toast, lift, isAtTop, onDone }: Props): ReactElement {
  const { message, action } = toast;
  const insets = useSafeAreaInsets();
  const bottom = insets.bottom + CLEARANCE + lift;
  const hasRoom = useWindowDimensions().height > 2 * bottom;
  const expire = useEffectEvent(onDone);
  useAlert(message);
  useEffect(() => {
    const timer = setTimeout(expire, toast.action ? SHOWN_WITH_ACTION_MS : SHOWN_FOR_MS);
    return () => clearTimeout(timer);
  }, [toast]);
  return (
    <Box style={[styles.holder, isAtTop || !hasRoom ? { top: insets.top + space.xs } : { bottom }]}>
      <Row testID="toast" role="alert" gap="md" style={styles.toast}>
        <Box style={styles.message}>
          <Text color={colors.white} isFixed>
            {message}
          </Text>
        </Box>
        {action && (
          <Button
            key={message}
            label={action.label}
            isFixed
            onPress={() => {
              onDone();
              action.onPress();
            }}
          />
        )}
      </Row>
    </Box>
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
