import { baseLengths, markingThread, nearestCrossing, obiPositions } from '../divisions/lengths';
import { lengthOf } from '../length/share';
import { joined } from '../words/names';
import { label, stacked, type Block } from './shapes';
import type { Subject } from './subject';
import { BODY, heading, paragraph } from './typography';

const ROW_HEIGHT = 4.6;
const VALUE_WIDTH = 18;
const NAME_LEFT = VALUE_WIDTH + 3;
const GUTTER = 8;

type Entry = readonly [name: string, value: string];

function entriesOf({ division, circumferenceMm, words: { t, length } }: Subject): Entry[] {
  const base = baseLengths(division, circumferenceMm);
  const crossing = (spokes: 4 | 6): Entry => [
    t(`measurements.crossing.way${spokes}.label`),
    length(nearestCrossing(spokes, division, circumferenceMm)),
  ];
  const { edgeShare } = division;
  const edge: Entry[] = edgeShare
    ? [[t('measurements.edge'), length(lengthOf(edgeShare, circumferenceMm))]]
    : [];
  return [
    ...(['pole', 'obi', 'segment'] as const).map((key): Entry => [
      t(`measurements.${key}`),
      length(base[key]),
    ]),
    ...edge,
    ...(division.isCombination ? [crossing(4), crossing(6)] : []),
    [t('measurements.thread'), length(markingThread(division, circumferenceMm).length, 'thread')],
  ];
}

function positionsOf({ division, circumferenceMm, words }: Subject): string {
  const positions = obiPositions(division, circumferenceMm);
  const others = division.obiPins
    .map(({ label }, at) => words.t('sheet.lengths.position', { label, atMm: positions[at] }))
    .slice(1);
  return words.t('sheet.lengths.positions', { unit: words.unit, positions: joined(others, words) });
}

export function benchLengths(subject: Subject, width: number, columns: number): Block {
  const entries = entriesOf(subject);
  const rows = Math.ceil(entries.length / columns);
  const columnWidth = (width - GUTTER * (columns - 1)) / columns;
  const shapes = entries.flatMap(([name, value], at) => {
    const [left, y] = [Math.floor(at / rows) * (columnWidth + GUTTER), 2.8 + (at % rows) * ROW_HEIGHT];
    return [
      label(value, [left + VALUE_WIDTH, y], { size: 3.2, width: VALUE_WIDTH, anchor: 'end', isBold: true }),
      label(name, [left + NAME_LEFT, y], { size: BODY, width: columnWidth - NAME_LEFT }),
    ];
  });
  return stacked([
    heading(subject.words.t('sheet.lengths.heading'), width),
    { height: rows * ROW_HEIGHT + 0.6, shapes },
    paragraph(positionsOf(subject), width),
  ]);
}
