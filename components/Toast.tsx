import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from './Button';
import { Row } from './Layout';
import { Text } from './Text';
import { colors, CORNER, space } from './theme';

export type ToastContent = {
  readonly message: string;
  readonly action?: { label: string; onPress: () => void };
};

/** Above the tab bar and the buttons that sit on it. */
const CLEARANCE = 132;

export function Toast({ message, action }: ToastContent): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[styles.holder, { bottom: bottom + CLEARANCE }]}>
      <Row role="alert" gap="md" style={styles.toast}>
        <Text color={colors.white} isFixed>
          {message}
        </Text>
        {action && <Button isFixed {...action} />}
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
  toast: { maxWidth: 560, padding: space.md, backgroundColor: colors.ink, borderRadius: CORNER },
});
