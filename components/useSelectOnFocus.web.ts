import { useRef } from 'react';
import type { SelectOnFocus } from './useSelectOnFocus';

/** react-native-web selects on a timer, which would swallow a first digit typed right after Next. */
export const useSelectOnFocus: SelectOnFocus = (box) => {
  const isFocusingClick = useRef(false);
  const element = (): HTMLInputElement => box.current as unknown as HTMLInputElement;
  const mouse = {
    onMouseDown: () => (isFocusingClick.current = document.activeElement !== element()),
    // In WebKit the end of the click that gave the focus would drop the selection again.
    onMouseUp: (event: MouseEvent) => isFocusingClick.current && event.preventDefault(),
  };
  return { props: mouse as object, select: () => element().select() };
};
