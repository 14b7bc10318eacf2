import { useEffect, useImperativeHandle, useRef, useState, type ReactElement, type Ref } from 'react';
import { Platform, StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { forgetTap } from './doubleTap';
import { useReveal } from './ScrollPane';
import { colors, CORNER, fonts, space, textSize, TOUCH_TARGET } from './theme';
import { useSelectOnFocus } from './useSelectOnFocus';

export type InputProps = TextInputProps & {
  isInvalid?: boolean;
  /** For a field whose Return moves to another, so that the keyboard does not close in between. */
  keepsKeyboard?: boolean;
  ref?: Ref<TextInput>;
};

const BORDER = 1;
const isWeb = Platform.OS === 'web';

/** An iPad's decimal pad floats, and may land anywhere. */
const numberProps = (): TextInputProps => ({
  autoComplete: 'off',
  autoCorrect: false,
  spellCheck: false,
  ...(Platform.OS === 'ios' &&
    Platform.isPad && { inputMode: undefined, keyboardType: 'numbers-and-punctuation' }),
});

/** A dialog's `value` arrives one render after the keystroke. A tablet would put the old text back meanwhile. */
function useShownText(value: string | undefined): [string | undefined, (text: string) => void] {
  const [shown, setShown] = useState({ value, text: value });
  if (shown.value !== value) setShown({ value, text: value });
  return [shown.text, (text) => setShown({ value, text })];
}

/** A bare text box that keeps itself clear of the keyboard. */
export function Input(props: InputProps): ReactElement {
  const {
    isInvalid,
    keepsKeyboard,
    selectTextOnFocus,
    autoFocus,
    value,
    style,
    ref,
    onChangeText,
    onFocus,
    onBlur,
    ...rest
  } = props;
  const input = useRef<TextInput>(null);
  const reveal = useReveal();
  const selection = useSelectOnFocus(input);
  const [text, setText] = useShownText(value);
  const [textHeight, setTextHeight] = useState<number>();
  useImperativeHandle(ref, () => input.current as TextInput, []);
  // A browser's own autoFocus comes before the ref is set, when the box can be neither selected nor revealed.
  useEffect(() => {
    if (autoFocus && isWeb) input.current?.focus();
  }, [autoFocus]);
  // A tablet's box grows with its text by itself.
  const growToText: TextInputProps['onContentSizeChange'] = ({ nativeEvent }) =>
    setTextHeight(nativeEvent.contentSize.height + 2 * BORDER);
  return (
    <TextInput
      ref={input}
      autoFocus={autoFocus && !isWeb}
      value={text}
      aria-invalid={isInvalid}
      placeholderTextColor={colors.muted}
      style={[
        styles.input,
        rest.multiline && [styles.multiline, { height: textHeight }],
        isInvalid && styles.invalid,
        style,
      ]}
      onChangeText={(typed) => {
        forgetTap();
        if (value !== undefined) setText(typed);
        onChangeText?.(typed);
      }}
      onFocus={(event) => {
        if (selectTextOnFocus) selection.select(text?.length ?? 0);
        reveal(input.current);
        onFocus?.(event);
      }}
      onBlur={(event) => {
        // A browser also blurs the box when its window loses focus, but the maker has not left it.
        if (isWeb && document.activeElement === (event.target as unknown)) return;
        reveal(null);
        onBlur?.(event);
      }}
      {...rest}
      {...(selectTextOnFocus && selection.props)}
      {...(rest.multiline && isWeb && { onContentSizeChange: growToText })}
      {...(rest.inputMode === 'decimal' && numberProps())}
      {...(keepsKeyboard && (isWeb ? { blurOnSubmit: false } : { submitBehavior: 'submit' }))}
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
    borderWidth: BORDER,
    borderColor: colors.outline,
    borderRadius: CORNER,
  },
  multiline: { minHeight: 130, fontSize: textSize(17), textAlignVertical: 'top' },
  invalid: { borderColor: colors.fail, borderWidth: 2 },
});
