import type { ScrollState } from './ScrollPane';

/** From the end of one tap to the end of the next. A deliberate tap on something new takes longer. */
export const DOUBLE_TAP_MS = 450;
/** How far a finger strays between the two taps. It is under a touch target, so a neighbour is not caught. */
const STRAY = 24;

export type Tap = {
  readonly control: unknown;
  readonly x: number;
  readonly y: number;
  readonly time: number;
  /** Of the pane that the control is in. */
  readonly scroll?: ScrollState | null;
};

let previous: Tap | null = null;

/** Typing between two taps makes them two. */
export const forgetTap = (): void => void (previous = null);

/** With a wheel, a tick, a scroll and the next tick can follow each other that quickly. */
const isScrolledByHand = ({ scroll: before }: Tap, { scroll: after }: Tap): boolean =>
  !!before && before.pane === after?.pane && Math.abs(before.byHand - after.byHand) > STRAY;

/**
 * Whether a tap should act. When the finger comes down twice on one spot and finds another control there,
 * that control has only just appeared or moved, and the maker never meant it.
 */
export function acceptsTap(tap: Tap, isOneShot: boolean): boolean {
  const isSecond =
    previous !== null &&
    Math.abs(tap.time - previous.time) < DOUBLE_TAP_MS &&
    Math.hypot(tap.x - previous.x, tap.y - previous.y) < STRAY &&
    !isScrolledByHand(previous, tap);
  if (isSecond && (isOneShot || previous?.control !== tap.control)) return false;
  previous = tap;
  return true;
}
