import { useId, type ReactElement } from 'react';
import { StyleSheet, type GestureResponderEvent } from 'react-native';
import { acceptsTap } from './doubleTap';
import { PressTarget, type PressTargetProps } from './PressTarget';
import { useScrollState } from './ScrollPane';
import { TOUCH_TARGET } from './theme';

export type TouchableProps = PressTargetProps & {
  /** For an action that must not run twice for one double tap. */
  isOneShot?: boolean;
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
  return (
    <PressTarget
      role={role}
      onPress={press}
      style={[styles.target, style, rest.disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  disabled: { opacity: 0.4 },
});
