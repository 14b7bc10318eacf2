import type { RefObject } from 'react';
import { Platform, type TextInput, type TextInputProps } from 'react-native';

/** Gives the props, and the step for `onFocus`, that select a box's whole text however it gets the focus. */
export type SelectOnFocus = (box: RefObject<TextInput | null>) => {
  readonly props: Partial<TextInputProps>;
  readonly select: (length: number) => void;
};

/** On iOS `selectTextOnFocus` acts only when the app itself moves the focus, not on a tap. */
export const useSelectOnFocus: SelectOnFocus = (box) => ({
  props: { selectTextOnFocus: true },
  select: (length) => {
    if (Platform.OS === 'ios') box.current?.setSelection(0, length);
  },
});
