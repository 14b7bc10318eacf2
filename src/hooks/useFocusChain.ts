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
  // After a move the next check may be far off, and not mounted until it is in hand.
  const awaited = useRef<Check | null>(null);
  function focus(check: Check): void {
    const control = controls.current.get(check);
    awaited.current = control ? null : check;
    control?.focus();
  }
  return {
    register: (check, control) => {
      controls.current.set(check, control);
      if (check === awaited.current) focus(check);
    },
    next: (row) => {
      const check = desk.typedAfter(row);
      if (check === null || isPair(check)) Keyboard.dismiss();
      desk.take(check);
      // On a tablet only a box can take the focus.
      if (check !== null && (!isPair(check) || Platform.OS === 'web')) focus(check);
    },
  };
}
