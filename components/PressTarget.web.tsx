import { StyleSheet } from 'react-native';
import { Box } from './Box';
import type { PressTarget as NativeTarget } from './PressTarget';

/** Pressable would render for the press, its end, the blur and the focus before a tap acts. The page's CSS shows the press. */
export const PressTarget: typeof NativeTarget = ({ onPress, disabled, style, ...rest }) => {
  const onKeyDown = (event: KeyboardEvent): void => {
    // A button turns these keys into a click by itself.
    if (rest.role === 'button' || (event.key !== ' ' && event.key !== 'Enter')) return;
    event.preventDefault();
    if (!event.repeat) onPress();
  };
  return (
    <Box
      tabIndex={disabled ? -1 : 0}
      style={[!disabled && styles.enabled, style]}
      {...(disabled
        ? { 'aria-disabled': true, disabled: rest.role === 'button' }
        : { onClick: onPress, onKeyDown, 'data-pressable': true })}
      {...rest}
    />
  );
};

const styles = StyleSheet.create({
  enabled: { cursor: 'pointer', touchAction: 'manipulation', userSelect: 'none' } as object,
});
