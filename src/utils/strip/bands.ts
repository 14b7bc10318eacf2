import { range } from '../collections';
import { baseLengths, obiPositions } from '../divisions/lengths';
import type { Division } from '../divisions/table';
import { formatLength } from '../length/formatLength';
import { lengthOf } from '../length/share';
import { FINE, label, upright, type Point, type Shape } from './shapes';
import { pinTarget, setupMark } from './symbols';

/** Something drawn at a distance along a band. `draw` gets that spot on the centre line. */
export type Feature = { readonly atMm: number; readonly draw: (spot: Point) => Shape[] };

/** A length of paper to cut out, before it is split into pieces. */
export type Band = {
  readonly name: string;
  readonly caption: string;
  readonly halfWidth: number;
  readonly startMm: number;
  readonly endMm: number;
  /** Joins keep clear of these. */
  readonly marks: readonly Feature[];
  readonly ticks: readonly Feature[];
  /** Left out where a join would cut them. */
  readonly tickLabels: readonly Feature[];
};

export function markingStrip(division: Division, circumferenceMm: number): Band {
  const { obi, pole } = baseLengths(division, circumferenceMm);
  const targets = obiPositions(division, circumferenceMm).map((position, at): Feature => ({
    atMm: position.toNumber(),
    draw: ([x, y]) => [
      ...pinTarget([x, y]),
      label(`${(at % division.segments) + 1}`, [x + 1.7, y - 1.2], 2.8, { isBold: true }),
    ],
  }));
  const setup = (text: string, atMm: number): Feature => ({
    atMm,
    draw: ([x, y]) => [...setupMark([x, y]), label(text, [x + 1.7, y + 3.4], 2.3)],
  });
  return {
    name: 'Marking strip',
    caption: `${circumferenceMm} mm from pin 1 round to pin 1`,
    halfWidth: 3.9,
    startMm: -8,
    endMm: circumferenceMm + 6,
    marks: [...targets, setup('C/4', obi.toNumber()), setup('C/2', pole.toNumber())],
    ticks: [],
    tickLabels: [],
  };
}

const GAUGE_HALF_WIDTH = 6.1;
const GAUGE_LEAD_MM = 4;
/** The ruler runs past the obi mark, which is a C8's edge. The least still lets a 1000 mm ball's gauge fit Letter. */
const GAUGE_TAIL_MM = { least: 4.5, most: 9.5 };

export const tickLength = (millimetre: number): number =>
  millimetre % 10 === 0 ? 1.8 : millimetre % 5 === 0 ? 1.4 : 0.9;

export function poleGauge(division: Division, circumferenceMm: number, maxPieceMm: number): Band {
  const obiMm = baseLengths(division, circumferenceMm).obi.toNumber();
  const named = (text: string, atMm: number, symbol: Feature['draw']): Feature => ({
    atMm,
    draw: ([x, y]) => [...symbol([x, y]), label(text, [x, y - 2.9], 2.4, { anchor: 'middle', isBold: true })],
  });
  const nextPinMm = lengthOf((division.gaugeMark ?? { share: [1, 4] }).share, circumferenceMm).toNumber();
  const nextPinName = division.code === 'C8' ? 'middle' : 'center';
  const hasRoom = GAUGE_LEAD_MM + obiMm + GAUGE_TAIL_MM.most <= maxPieceMm;
  const endMm = obiMm + (hasRoom ? GAUGE_TAIL_MM.most : GAUGE_TAIL_MM.least);
  const millimetres = range(Math.ceil(endMm - 0.4));
  return {
    name: 'Pole gauge',
    caption: `from either pole: ${division.isCombination ? `${nextPinName} ${formatLength(nextPinMm)}, ` : ''}obi ${formatLength(obiMm)}`,
    halfWidth: GAUGE_HALF_WIDTH,
    startMm: -GAUGE_LEAD_MM,
    endMm,
    marks: [
      named('pole', 0, pinTarget),
      ...(division.isCombination ? [named(nextPinName, nextPinMm, pinTarget)] : []),
      named('obi', obiMm, setupMark),
    ],
    ticks: millimetres.map((atMm) => ({
      atMm,
      draw: ([x, y]) => [upright(x, y + GAUGE_HALF_WIDTH - tickLength(atMm), y + GAUGE_HALF_WIDTH, FINE)],
    })),
    tickLabels: millimetres
      .filter((atMm) => atMm % 10 === 0 && atMm < endMm - 2)
      .map((atMm) => ({ atMm, draw: ([x, y]) => [label(`${atMm}`, [x, y + 4], 1.8, { anchor: 'middle' })] })),
  };
}
