import { useLayoutEffect, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ScreenProps } from 'react-native-screens';
import { Box, type BoxProps } from '../../../components/Box';
import { layout } from '../../../components/Layout';

// In a browser, metro.config.js gives the tab view these in place of react-native-screens. That package's screens
// switch `pointerEvents`, which restyles every element of both tabs at each change of tab.

export const screensEnabled = (): boolean => true;

export const ScreenContainer = ({ style, children }: BoxProps): ReactElement => (
  <Box style={[layout.layer, style]}>{children}</Box>
);

export function Screen({ activityState, style, children }: ScreenProps): ReactElement {
  const isOpen = activityState !== 0;
  useLayoutEffect(() => {
    // A caret that is left in a hidden tab makes the browser keep that tab up to date.
    if (isOpen) return () => getSelection()?.removeAllRanges();
  }, [isOpen]);
  return <Box style={[styles.screen, !isOpen && styles.away, style]}>{children}</Box>;
}

const styles = StyleSheet.create({
  screen: { contain: 'size layout style' } as object,
  // The first keeps a tab's layout for its next turn. Safari has it from version 18.
  away: (CSS.supports('content-visibility', 'hidden')
    ? { contentVisibility: 'hidden' }
    : { display: 'none' }) as object,
});
