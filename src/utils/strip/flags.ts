import { range } from '../collections';
import type { Pin } from '../divisions/definition';
import { allPins } from '../divisions/pins';
import { FINE, label, line, placed, stacked, upright, type Block, type Shape } from './shapes';
import type { Subject } from './subject';
import { heading } from './typography';

const FLAG = { width: 20, height: 7 };
const FOLD_DASH = 0.25;

/** A flag for every pin, in the order of setting. Neighbours share an edge, which halves the cutting. */
export function flags({ division, words: { t } }: Subject, width: number): Block {
  const pins = [...new Set([...division.poles, ...division.obiPins, ...allPins(division)])];
  const rowCount = Math.ceil(pins.length / Math.floor(width / FLAG.width));
  const perRow = Math.ceil(pins.length / rowCount);

  const face = (pin: Pin, middle: number): Shape[] => {
    const style = { width: FLAG.width / 2 - 1.6, anchor: 'middle' } as const;
    return [
      label(pin.label, [middle, 3.3], { ...style, size: 3.1, isBold: true }),
      label(t(`division.color.${pin.color}`), [middle, 5.9], { ...style, size: 2.2 }),
    ];
  };
  const flag = (pin: Pin): Shape[] => [
    ...face(pin, FLAG.width * 0.25),
    upright(FLAG.width / 2, 0, FLAG.height, FINE, FOLD_DASH),
    ...face(pin, FLAG.width * 0.75),
    upright(FLAG.width, 0, FLAG.height),
  ];
  const rows = range(rowCount).map((row): Block => {
    const own = pins.slice(row * perRow, (row + 1) * perRow);
    const edge = (y: number): Shape => line([0, y], [own.length * FLAG.width, y]);
    return {
      height: FLAG.height,
      shapes: [
        ...(row === 0 ? [edge(0)] : []),
        edge(FLAG.height),
        upright(0, 0, FLAG.height),
        ...own.flatMap((pin, at) => placed(flag(pin), [at * FLAG.width, 0])),
      ],
    };
  });
  return stacked([heading(t('sheet.flags.heading'), width, t('sheet.flags.note')), ...rows]);
}
