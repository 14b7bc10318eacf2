import { sentences } from './names';
import type { Words } from './words';

/** A finding in bench words, with the steps that move its pins. */
export type Advice = {
  readonly headline: string;
  readonly detail: string;
  readonly steps: readonly { readonly pins: readonly string[]; readonly text: string }[];
  readonly isOptional: boolean;
};

export type AdviceText = Pick<Advice, 'headline' | 'detail'>;

export const twoSentences = (first: string, second: string | undefined, words: Words): string =>
  sentences([first, second], words);
