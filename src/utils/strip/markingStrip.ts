import { obiPositions } from '../divisions/lengths';
import { lengthOf, shareName, type Share } from '../length/share';
import { captionKey, EDGE_LANE, LOWER_LANE, UPPER_LANE, type Band, type Feature } from './band';
import { snugLabel } from './shapes';
import type { Subject } from './subject';
import { pinTarget, setupMark } from './symbols';

/** The obi and the south pole, when the strip's first target is on N. */
const SETUP_SHARES: readonly Share[] = [
  [1, 4],
  [1, 2],
];

export function markingStrip({ division, circumferenceMm, words: { t } }: Subject): Band {
  const targets = obiPositions(division, circumferenceMm).map((position, at): Feature => {
    const atMm = position.toNumber();
    const { label } = division.obiPins[at % division.segments];
    const style = { size: UPPER_LANE.size, width: 3.6, isBold: true };
    return {
      atMm,
      shapes: [...pinTarget([atMm, 0]), snugLabel(label, [atMm + 1, UPPER_LANE.baseline], style)],
    };
  });
  const setupMarks = SETUP_SHARES.map((share): Feature => {
    const atMm = lengthOf(share, circumferenceMm).toNumber();
    const style = { size: 1.9, width: 3 };
    const name = snugLabel(shareName(share), [atMm + 1.1, LOWER_LANE.baseline], style);
    return { atMm, shapes: [...setupMark([atMm, 0]), name] };
  });
  return {
    startMm: -8,
    endMm: circumferenceMm + 6,
    marks: [...targets, ...setupMarks],
    ticks: [],
    tickLabels: [],
    lanes: [LOWER_LANE, EDGE_LANE],
    captionOf: (number, total) =>
      t(`sheet.strip.${captionKey(number, total)}`, { number, total, circumferenceMm }),
  };
}
