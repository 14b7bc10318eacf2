import { useSyncExternalStore, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Box, type BoxProps } from './Box';
import { Input, type InputProps } from './Input';

// These follow something that is kept outside React, so that a keystroke need not render whatever holds them.

export type Subscribe = (onChange: () => void) => () => void;

type LiveInputProps = Omit<InputProps, 'value'> & { subscribe: Subscribe; readText: () => string };

export function LiveInput({ subscribe, readText, ...rest }: LiveInputProps): ReactElement {
  return <Input value={useSyncExternalStore(subscribe, readText)} {...rest} />;
}

type LiveViewProps = BoxProps & { subscribe: Subscribe; readIsHidden: () => boolean };

/** While it is hidden it keeps its room, so nothing is laid out anew. */
export function LiveView({ subscribe, readIsHidden, style, ...rest }: LiveViewProps): ReactElement {
  const isHidden = useSyncExternalStore(subscribe, readIsHidden);
  return <Box aria-hidden={isHidden} style={[style, isHidden && styles.hidden]} {...rest} />;
}

const styles = StyleSheet.create({ hidden: { opacity: 0 } });
