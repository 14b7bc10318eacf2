import { sentences } from './names';
import type { Words } from './words';

/** A finding in bench words, with one step for each pin that it moves. */
export type Advice = {
  readonly headline: string;
  readonly detail: string;
  readonly steps: readonly { readonly pin: string; readonly text: string }[];
  readonly isOptional: boolean;
};

export type AdviceText = Pick<Advice, 'headline' | 'detail'>;

export const twoSentences = (first: string, second: string | undefined, words: Words): string =>
  sentences([first, second], words);
