import { MAX_LENGTH_TEXT } from '../length/parseLength';
import {
  MAX_LENGTH_MM,
  MAX_NAME_CHARACTERS,
  MAX_NOTE_CHARACTERS,
  MIN_CIRCUMFERENCE_MM,
} from '../project/limits';
import type { InputProblem } from '../project/typedInput';
import { firstCharacters } from '../text';
import type { Words } from './words';

export const LIMITS = {
  leastMm: MIN_CIRCUMFERENCE_MM,
  mostMm: MAX_LENGTH_MM,
  nameLength: MAX_NAME_CHARACTERS,
  noteLength: MAX_NOTE_CHARACTERS,
};

export function describeInputProblem(problem: InputProblem, { t }: Words): string {
  if (problem.code === 'thousand') return t('input.thousand', problem);
  if (problem.code === 'maybeCentimetres') return t('input.maybeCentimetres', problem);
  return t(`input.${problem.code}`, LIMITS);
}

/** Quotes the text, since its box goes back to the stored value. */
export function describeRefusedText(text: string, problem: InputProblem, words: Words): string {
  const reason = describeInputProblem(problem, words);
  const typed = firstCharacters(text.trim(), MAX_LENGTH_TEXT);
  return typed === '' ? reason : words.t('input.refused', { typed, reason });
}
