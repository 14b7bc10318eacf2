import type { ReactElement, Ref } from 'react';
import { Pressable, StyleSheet, type GestureResponderEvent, type View, type ViewProps } from 'react-native';

export type PressTargetProps = ViewProps & {
  /** A key may give no event. */
  onPress: (event?: GestureResponderEvent) => void;
  disabled?: boolean;
  ref?: Ref<View>;
};

/** A view that can be pressed, and shows it. */
export const PressTarget = ({ style, ...rest }: PressTargetProps): ReactElement => (
  <Pressable style={({ pressed }) => [style, pressed && styles.pressed]} {...rest} />
);

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
