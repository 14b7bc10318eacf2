import { useRef } from 'react';
import { useToast } from '../context/ToastContext';
import type { Outcome } from '../utils/services';
import { messageOf } from '../utils/text';

/** Android and browsers answer at once, so the second tap of a double tap can come after the first is over. */
const DOUBLE_TAP_MS = 500;

export type HandOff = (unavailableMessage: string, open: () => Promise<Outcome>) => Promise<Outcome>;

/** Opens one system dialog at a time. A cancel says nothing. */
export function useHandOff(): HandOff {
  const showToast = useToast();
  const last = useRef({ isOpen: false, action: '', at: 0 });
  return async (unavailableMessage, open) => {
    const { isOpen, action, at } = last.current;
    if (isOpen || (action === unavailableMessage && Date.now() - at < DOUBLE_TAP_MS)) return 'cancelled';
    last.current = { isOpen: true, action: unavailableMessage, at: Date.now() };
    try {
      const outcome = await open();
      if (outcome === 'unavailable') showToast({ message: unavailableMessage });
      return outcome;
    } catch (error) {
      showToast({ message: `That did not work. ${messageOf(error)}` });
      return 'unavailable';
    } finally {
      last.current.isOpen = false;
    }
  };
}

export const SHARING_UNAVAILABLE = 'Sharing is unavailable on this device.';
