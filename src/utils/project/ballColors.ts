import type { Colorway, Project, SlotKey } from './schema';

/** The three slots of a colorway that the marking itself shows. A slot that is not set is left out. */
export type BallColors = {
  readonly ballColor?: string;
  readonly lineColor?: string;
  readonly obiColor?: string;
};

export const hexOf = (slots: Colorway['slots'], key: SlotKey): string | undefined =>
  slots.find((slot) => slot.key === key)?.hex;

export const ballColorsOf = (slots: Colorway['slots']): BallColors => ({
  ballColor: hexOf(slots, 'baseWrap'),
  lineColor: hexOf(slots, 'markingThread'),
  obiColor: hexOf(slots, 'obi'),
});

export const chosenColorway = ({ colorways }: Project): Colorway | undefined =>
  colorways.find((colorway) => colorway.chosen);
