import { useLayoutEffect, type ReactElement } from 'react';
import type { ScreenProps } from 'react-native-screens';
import { Box, type BoxProps } from '../../../components/Box';
import { layout } from '../../../components/Layout';

// In a browser, metro.config.js gives the tab view these in place of react-native-screens. That package's screens
// switch `pointerEvents`, which restyles every element of both tabs at each change of tab.

/** The first keeps a tab's layout for its next turn. Safari has it from version 18. */
const AWAY: object = CSS.supports('content-visibility', 'hidden')
  ? { contentVisibility: 'hidden' }
  : { display: 'none' };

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
  return <Box style={[style, !isOpen && AWAY]}>{children}</Box>;
}
