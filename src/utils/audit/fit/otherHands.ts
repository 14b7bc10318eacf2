import { sum } from '../../collections';
import { LOOSE, SHAKY, type Hand } from '../model/hands';
import { sparseDot } from '../model/sparse';
import type { Fit } from './fit';

/** So many slips are blamed that the maker's hand may be a simpler story. */
const SLIPS_TO_SUSPECT = 2;
/** Scatter that is this many times what the hand would leave, in squares. */
const EXCESS = 1.2;

const straysOf = ({ blamed }: Fit): number => blamed.filter(({ cause }) => cause.kind === 'reading').length;

/** Pins and readings together. With the right hand, dᵀWd is about the number of rows. */
const isScattered = ({ problem, misfit }: Fit): boolean =>
  sparseDot(problem.deviations, misfit) > EXCESS * misfit.length;

/** Whether the readings are farther from the fitted ball than the hand would leave them. */
function missesReadings({ problem, overlaps, misfit }: Fit): boolean {
  const expected = sum(
    problem.suspects.map(({ cause, effects, firstPair }) =>
      cause.kind === 'reading' && !cause.within ? overlaps[firstPair] / effects[0].by[0] ** 2 : 0,
    ),
  );
  return sum(misfit.map((value) => value ** 2)) > EXCESS * expected;
}

/** In order. The tape is blamed last, for what no placing of the pins would give. */
export const OTHER_HANDS: readonly { hand: Hand; isWorthTrying: (best: Fit) => boolean }[] = [
  { hand: LOOSE, isWorthTrying: (fit) => fit.blamed.length >= SLIPS_TO_SUSPECT || isScattered(fit) },
  {
    hand: SHAKY,
    isWorthTrying: (fit) => straysOf(fit) >= SLIPS_TO_SUSPECT || missesReadings(fit),
  },
];
