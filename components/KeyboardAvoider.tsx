import type { ReactElement } from 'react';
import { KeyboardAvoidingView, type ViewProps } from 'react-native';

/** Keeps its children above the keyboard. Android 15 draws edge to edge and no longer resizes the window for it. */
export const KeyboardAvoider = (props: ViewProps): ReactElement => (
  <KeyboardAvoidingView behavior="padding" {...props} />
);
