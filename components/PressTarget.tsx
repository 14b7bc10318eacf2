import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type GestureResponderEvent } from 'react-native';
import type { BoxProps } from './Box';

export type PressTargetProps = BoxProps & {
  /** A key may give no event. */
  onPress: (event?: GestureResponderEvent) => void;
  disabled?: boolean;
};

/** A view that can be pressed, and shows it. */
export const PressTarget = ({ style, ...rest }: PressTargetProps): ReactElement => (
  <Pressable style={({ pressed }) => [style, pressed && styles.pressed]} {...rest} />
);

const styles = StyleSheet.create({ pressed: { opacity: 0.6 } });
