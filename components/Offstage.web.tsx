import { useEffect, useLayoutEffect, useRef } from 'react';
import { StyleSheet, type View } from 'react-native';
import { Box } from './Box';
import { layout } from './Layout';
import type { Offstage as NativeOffstage } from './Offstage';

const UNSEEN: object = { visibility: 'hidden' };

/**
 * In a browser a waiting screen has no size, so nothing in it could be drawn. Children that come after the first render
 * are measured in a box as large as the window, which then leaves the page until the screen opens.
 */
export const Offstage: typeof NativeOffstage = ({ isAway, children }) => {
  const box = useRef<View & HTMLElement>(null);
  const isFilled = Boolean(children);
  useLayoutEffect(() => {
    const node = box.current;
    if (!isAway || !node) return;
    const home = node.parentElement;
    document.body.prepend(node);
    return () => home?.append(node);
  }, [isAway]);
  // The children's effects, in which they measure, run before this one.
  useEffect(() => {
    if (isAway && isFilled) box.current?.remove();
  }, [isAway, isFilled]);
  // React removes only the outer view, so it never misses the inner one.
  return (
    <Box style={layout.fill}>
      <Box ref={box} style={[StyleSheet.absoluteFill, isAway && UNSEEN]}>
        {children}
      </Box>
    </Box>
  );
};
