import { useLayoutEffect, useState, type RefObject } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

type Size = { readonly width: number; readonly height: number };

/** A hidden tab reports zero, and the last real size is kept so that nothing redraws. */
const resized =
  ({ width, height }: Size) =>
  (old: Size): Size =>
    width > 0 && Math.abs(old.width - width) + Math.abs(old.height - height) >= 1 ? { width, height } : old;

/** A view's size, known in time for the first frame that shows it, and the view's `onLayout`. */
export function useSize(
  view: RefObject<View | null>,
  isShown = true,
): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  useLayoutEffect(() => {
    const box = isShown && view.current?.getBoundingClientRect();
    // eslint-disable-next-line react-hooks/set-state-in-effect -- A size can only be read after layout.
    if (box) setSize(resized(box));
  }, [view, isShown]);
  return [size, (event) => setSize(resized(event.nativeEvent.layout))];
}
