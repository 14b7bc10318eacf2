import { useImperativeHandle, useLayoutEffect, useRef, type RefObject } from 'react';
import type { TextInput, View } from 'react-native';
import { Box } from './Box';
import { Input } from './Input';
import type { LiveInput as NativeInput, LiveView as NativeView, Subscribe } from './Live';

// A browser paints a keystroke only after any render that it causes, so these write to their elements.

function useLiveElement<T>(subscribe: Subscribe, update: (element: T) => void): RefObject<T | null> {
  const element = useRef<T>(null);
  useLayoutEffect(() => {
    const follow = (): void => void (element.current && update(element.current));
    follow();
    return subscribe(follow);
  }, [subscribe, update]);
  return element;
}

export const LiveInput: typeof NativeInput = ({ subscribe, readText, ref, ...rest }) => {
  const box = useLiveElement<TextInput & HTMLInputElement>(subscribe, (input) => {
    // Writing even the same text could end a Japanese keyboard's composition.
    if (input.value !== readText()) input.value = readText();
  });
  useImperativeHandle(ref, () => box.current as TextInput, [box]);
  return <Input ref={box} {...rest} />;
};

export const LiveView: typeof NativeView = ({ subscribe, readIsHidden, ...rest }) => {
  const view = useLiveElement<View & HTMLElement>(subscribe, ({ style }) => {
    style.visibility = readIsHidden() ? 'hidden' : '';
  });
  return <Box ref={view} {...rest} />;
};
