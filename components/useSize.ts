import {
  startTransition,
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type RefObject,
} from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

type Size = { readonly width: number; readonly height: number };

/** A hidden view may report zero, and the last real size is kept so that nothing redraws. */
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
  const measure = useEffectEvent(() => {
    const box = view.current?.getBoundingClientRect();
    if (box) setSize(resized(box));
  });
  useLayoutEffect(() => {
    // eslint-disable-next-line react-hooks/set-state-in-effect -- A size can only be read after layout.
    if (isShown) measure();
  }, [isShown]);
  // Asking lays out a tab that waits in the background, and then what is drawn to size, so that its opening need not.
  const wasShown = useRef(false);
  useEffect(() => {
    if (isShown) wasShown.current = true;
    if (!wasShown.current) startTransition(() => measure());
  }, [isShown, size]);
  return [size, (event) => setSize(resized(event.nativeEvent.layout))];
}
