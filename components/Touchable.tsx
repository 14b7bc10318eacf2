import { useId, type ReactElement, type Ref } from 'react';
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
import { acceptsTap } from './doubleTap';
import { useScrollState } from './ScrollPane';
import { TOUCH_TARGET } from './theme';

export type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  /** The space bar gives no event. */
  onPress: (event?: GestureResponderEvent) => void;
  /** For an action that must not run twice for one double tap. */
  isOneShot?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
};

export function Touchable({
  role = 'button',
  isOneShot = false,
  onPress,
  style,
  ...rest
}: TouchableProps): ReactElement {
  const control = useId();
  const scrollState = useScrollState();
  const press = (event?: GestureResponderEvent): void => {
    const { pageX: x = 0, pageY: y = 0 } = event?.nativeEvent ?? {};
    // A key or a screen reader presses at no place.
    const isFinger = event && (x !== 0 || y !== 0);
    if (!isFinger || acceptsTap({ control, x, y, time: event.timeStamp, scroll: scrollState() }, isOneShot))
      onPress(event);
  };
  // react-native-web answers the space bar only on buttons.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || event.repeat) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      onPress={press}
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
