import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { useReveal } from './ScrollPane';
import { colors, CORNER, fonts, space, textSize, TOUCH_TARGET } from './theme';

export type InputProps = TextInputProps & {
  isInvalid?: boolean;
  /** For a field whose Return moves to another, so that the keyboard does not close in between. */
  keepsKeyboard?: boolean;
  ref?: Ref<TextInput>;
};

const isWeb = Platform.OS === 'web';
const NO_SUGGESTIONS = { autoComplete: 'off', autoCorrect: false, spellCheck: false } as const;

/** A bare text box that keeps itself clear of the keyboard. */
export function Input({
  isInvalid,
  keepsKeyboard,
  selectTextOnFocus,
  style,
  ref,
  onFocus,
  onBlur,
  ...rest
}: InputProps): ReactElement {
  const input = useRef<TextInput>(null);
  const reveal = useReveal();
  useImperativeHandle(ref, () => input.current as TextInput, []);
  return (
    <TextInput
      ref={input}
      selectTextOnFocus={selectTextOnFocus && !isWeb}
      aria-invalid={isInvalid}
      placeholderTextColor={colors.muted}
      style={[styles.input, rest.multiline && styles.multiline, isInvalid && styles.invalid, style]}
      onFocus={(event) => {
        // react-native-web selects on a timer, which would swallow a first digit typed right after Next.
        if (selectTextOnFocus && isWeb) (event.target as unknown as HTMLInputElement).select();
        reveal(input.current);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        reveal(null);
        onBlur?.(event);
      }}
      {...(rest.inputMode === 'decimal' && NO_SUGGESTIONS)}
      {...(keepsKeyboard && (isWeb ? { blurOnSubmit: false } : { submitBehavior: 'submit' }))}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    color: colors.ink,
    backgroundColor: colors.white,
    fontFamily: fonts.regular,
    fontSize: textSize(19),
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: CORNER,
  },
  multiline: { minHeight: 130, fontSize: textSize(17), textAlignVertical: 'top' },
  invalid: { borderColor: colors.fail, borderWidth: 2 },
});
