import { sum } from '../collections';
import type { Words } from '../words/words';
import { FINE, label, line, type Block, type Point, type Shape } from './shapes';
import { cutLine, landingLine, pinTarget, registrationMarks, setupMark } from './symbols';
import { emsOf } from './textWidth';
import { BODY } from './typography';

const SYMBOLS = {
  target: ([x, y]) => [...pinTarget([x, y]), line([x - 1.5, y], [x + 1.5, y], FINE)],
  setup: setupMark,
  cut: ([x, y]) => [cutLine(x, y - 2, y + 2)],
  landing: ([x, y]) => [landingLine(x, y - 2, y + 2)],
  registration: (spot) => [...registrationMarks(spot, -1), ...registrationMarks(spot, 1)],
} satisfies Record<string, (spot: Point) => Shape[]>;
const NAMES = Object.keys(SYMBOLS) as (keyof typeof SYMBOLS)[];

const SYMBOL_WIDTH = 4.2;
const CAVEAT_WIDTH = 52;
const MIDDLE = 3.8;

/** The entries share the width in proportion to their texts. */
export function legend({ t }: Words, width: number): Block {
  const texts = NAMES.map((name) => t(`sheet.legend.${name}`));
  const ems = texts.map((text) => emsOf(text) + 2);
  const perEm = (width - CAVEAT_WIDTH - NAMES.length * SYMBOL_WIDTH) / sum(ems);
  const entries = NAMES.flatMap((name, at) => {
    const left = at * SYMBOL_WIDTH + sum(ems.slice(0, at)) * perEm;
    const style = { size: BODY, width: (ems[at] - 1) * perEm };
    return [
      ...SYMBOLS[name]([left + 1.5, MIDDLE]),
      label(texts[at], [left + SYMBOL_WIDTH, MIDDLE + 1], style),
    ];
  });
  const caveatStyle = { size: 2.5, width: CAVEAT_WIDTH, anchor: 'end' } as const;
  return {
    height: MIDDLE + 2.4,
    shapes: [
      line([0, 0], [width, 0]),
      ...entries,
      label(t('sheet.legend.caveat'), [width, MIDDLE + 1], caveatStyle),
    ],
  };
}
