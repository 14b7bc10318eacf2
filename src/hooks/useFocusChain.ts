import { useRef } from 'react';
import { Keyboard, Platform } from 'react-native';
import type { AuditRow } from '../utils/divisions/definition';
import { isPair, type Check } from '../utils/project/checks';
import type { AuditDesk } from './useAuditDesk';

type Focusable = { focus: () => void };

/** Moves the keyboard's focus from a row's box to the check that follows it. */
export type FocusChain = {
  readonly register: (check: Check, control: Focusable | null) => void;
  readonly next: (row: AuditRow) => void;
};

export function useFocusChain(desk: AuditDesk): FocusChain {
  const controls = useRef(new Map<Check, Focusable | null>());
  return {
    register: (check, control) => void controls.current.set(check, control),
    next: (row) => {
      const check = desk.typedAfter(row);
      if (check === null || isPair(check)) Keyboard.dismiss();
      desk.take(check);
      // On a tablet only a box can take the focus.
      if (check !== null && (!isPair(check) || Platform.OS === 'web')) controls.current.get(check)?.focus();
    },
  };
}
