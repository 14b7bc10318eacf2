import { memoize } from '../collections';

// The sheet is laid out before any font is loaded, so it goes by these estimates. The writer then
// measures each text in its real font, and shrinks one that turns out wider than its room.

const BOLD_FACTOR = 1.07;
/** Kana, kanji, Hangul and emoji start here. They are a full em wide, and a line may break between them. */
const FULL_WIDTH = '\\u2E80-\\u{10FFFF}';
const CLASSES: readonly (readonly [RegExp, ems: number])[] = [
  [/[ijl'’|]/, 0.23],
  [/[\s!(),./:;Ifrt·-]/, 0.3],
  [/[%@MWmw]/, 0.88],
  [/\p{Lu}/u, 0.7],
  [new RegExp(`[${FULL_WIDTH}]`, 'u'), 1],
];
const emsOfCharacter = memoize(
  (character: string): number => CLASSES.find(([pattern]) => pattern.test(character))?.[1] ?? 0.56,
);

/** About how wide a text is at size 1. */
export function emsOf(text: string, isBold = false): number {
  let ems = 0;
  for (const character of text) ems += emsOfCharacter(character);
  return ems * (isBold ? BOLD_FACTOR : 1);
}

/** A word or a full-width character, with the punctuation that may not begin a line. */
const UNBREAKABLE = new RegExp(`[「（]*(?:[${FULL_WIDTH}]|[^ ${FULL_WIDTH}]+)[、。」）ー]* *`, 'gu');

export function wrap(text: string, size: number, width: number): string[] {
  const lines: string[] = [];
  let used = Infinity;
  for (const word of text.match(UNBREAKABLE) ?? []) {
    const fits = used + emsOf(word.trimEnd()) * size <= width;
    lines.push(fits ? lines.pop() + word : word);
    used = (fits ? used : 0) + emsOf(word) * size;
  }
  return lines.map((line) => line.trimEnd());
}
