import type { ReactElement, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type View,
  type ViewStyle,
} from 'react-native';
import { TOUCH_TARGET } from './theme';

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  /** The space bar gives no event. */
  onPress: (event?: GestureResponderEvent) => void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
};

export function Touchable({ role = 'button', style, ...rest }: TouchableProps): ReactElement {
  // react-native-web answers the space bar only on buttons.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || event.repeat) return;
    event.preventDefault();
    rest.onPress();
  };
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
      {...(Platform.OS === 'web' && role !== 'button' && { onKeyDown })}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.4 },
});
