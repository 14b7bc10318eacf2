import { maxBy, sum } from '../collections';
import type { Division } from '../divisions/table';
import type { Finding } from './findings';

/** Ordinary scatter adds up to 0.7 mm halfway round the obi. This is over four times that. */
const SIGNIFICANT_MM = 3;
/** Segments that miss the circumference by more than this have another cause. */
const MAX_SHORTFALL_MM = 4;

/** Finds the obi pin that small errors in a row have carried farthest from its place. */
export function findDrift(
  division: Division,
  segmentErrorsMm: readonly number[],
  toleranceMm: number,
): Finding | null {
  const total = sum(segmentErrorsMm);
  if (Math.abs(total) > MAX_SHORTFALL_MM) return null;
  const errors = segmentErrorsMm.map((error) => error - total / division.segments);
  const offsets = division.obiPins.map((pin, at) => ({ pin: pin.label, pastMm: sum(errors.slice(0, at)) }));
  const worst = maxBy(offsets, (offset) => Math.abs(offset.pastMm));
  const largestStep = Math.max(...errors.map(Math.abs));
  const addsUp = Math.abs(worst.pastMm) > Math.max(SIGNIFICANT_MM, toleranceMm, 1.5 * largestStep);
  return addsUp ? { kind: 'drift', ...worst } : null;
}
