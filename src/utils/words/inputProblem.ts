import type { Meaning } from '../length/likelyMeaning';
import { MAX_LENGTH_TEXT } from '../length/parseLength';
import {
  MAX_LENGTH_MM,
  MAX_NAME_CHARACTERS,
  MAX_NOTE_CHARACTERS,
  MIN_CIRCUMFERENCE_MM,
} from '../project/limits';
import type { InputProblem } from '../project/typedInput';
import { firstCharacters } from '../text';
import { sentences } from './names';
import type { Words } from './words';

export const LIMITS = {
  leastMm: MIN_CIRCUMFERENCE_MM,
  mostMm: MAX_LENGTH_MM,
  nameLength: MAX_NAME_CHARACTERS,
  noteLength: MAX_NOTE_CHARACTERS,
};

const EXAMPLE_MM = 70.5;

/** In the unit that it would have been typed in. */
export const meaningName = ({ valueMm, unit }: Meaning, { length }: Words): string =>
  length(valueMm, 'fine', unit);

function describeMeanings(
  { offers, diameter }: Extract<InputProblem, { code: 'otherMeaning' }>,
  words: Words,
): string {
  const { t, length } = words;
  const asDiameter = diameter
    ? [
        t('input.diameter', {
          typed: meaningName(diameter, words),
          round: length(diameter.valueMm * Math.PI, 'rough', diameter.unit),
        }),
      ]
    : [];
  const asOffers = offers.map((offer, at) =>
    t(at === 0 && !diameter ? 'input.firstOffer' : 'input.otherOffer', {
      offer: meaningName(offer, words),
      valueMm: offer.valueMm,
    }),
  );
  return sentences([...asDiameter, ...asOffers], words);
}

export function describeInputProblem(problem: InputProblem, words: Words): string {
  const { t } = words;
  if (problem.code === 'thousand') return t('input.thousand', problem);
  if (problem.code === 'otherMeaning') return describeMeanings(problem, words);
  return t(`input.${problem.code}`, { ...LIMITS, exampleMm: EXAMPLE_MM });
}

/** Quotes the text, since its box goes back to the stored value. */
export function describeRefusedText(text: string, problem: InputProblem, words: Words): string {
  const reason = describeInputProblem(problem, words);
  const typed = firstCharacters(text.trim(), MAX_LENGTH_TEXT);
  return typed === '' ? reason : words.t('input.refused', { typed, reason });
}
