import type { Division } from '../divisions/table';
import type { Words } from '../words/words';

/** The ball that a sheet is for, and the words to say it in. */
export type Subject = {
  readonly name: string;
  readonly division: Division;
  readonly circumferenceMm: number;
  readonly words: Words;
};
