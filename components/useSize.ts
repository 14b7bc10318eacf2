import { useCallback, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

type Size = { readonly width: number; readonly height: number };

/** A view's size. A hidden tab reports zero, and the last real size is kept so that nothing redraws. */
export function useSize(): [Size, (event: LayoutChangeEvent) => void] {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const onLayout = useCallback(({ nativeEvent: { layout } }: LayoutChangeEvent) => {
    const { width, height } = layout;
    if (width > 0) setSize((old) => (old.width === width && old.height === height ? old : { width, height }));
  }, []);
  return [size, onLayout];
}
