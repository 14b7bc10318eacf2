import { maxBy, memoize } from '../../collections';
import type { Pin } from '../../divisions/definition';
import type { Division } from '../../divisions/table';
import { dot } from '../../geometry/vector';
import type { Evidence } from '../evidence';
import { perfectBall, SHAPE, SIZE, slotOf } from './ball';
import { slotTerm, type Cause } from './cause';
import { shareFromSouth } from './pinCauses';
import { shapeEffectAlong } from './shape';
import { scaled, sparseOf, type Sparse } from './sparse';

/** Each term of an egg's shape, as a share of C. Its girths then differ by about 4%. */
const EGG_SHARE = 0.03;
/** The circumference was read one way round, which on an egg is off the mean by about this share. */
const SIZE_SHARE = 0.008;
const CHARGE = 4;

/** How far east and north a pin lands if it is set by tape on a ball that has one millimetre of a term of shape. */
function landingOf(pin: Pin, term: number, { poles, obiPins }: Division): [east: number, north: number] {
  const line = obiPins.indexOf(maxBy(obiPins, ({ point }) => dot(point, pin.point)));
  const evenShare = (line / obiPins.length) * shapeEffectAlong([...obiPins, obiPins[0]], term);
  const eastOnObi = evenShare - shapeEffectAlong(obiPins.slice(0, line + 1), term);
  const [fromNorth, fromSouth] = poles.map((pole) => shapeEffectAlong([pole, pin], term));
  const share = shareFromSouth(pin);
  return [eastOnObi * dot(obiPins[line].point, pin.point), (1 - share) * fromNorth - share * fromSouth];
}

/** The tape that set the pins followed the bulge too, so the lengths that set them do not show it. */
const markedShapesOf = memoize((division: Division): Sparse[] =>
  SHAPE.map((slot, term) => {
    const shift = perfectBall(division);
    shift[slot] = 1;
    for (const pin of [...division.obiPins, ...division.centers]) {
      if (!division.poles.includes(pin))
        shift.splice(slotOf(pin, division), 2, ...landingOf(pin, term, division));
    }
    return sparseOf(shift);
  }),
);

/** A ball that was not round when it was marked. */
export const egg = ({ division, circumferenceMm }: Evidence): Cause => ({
  kind: 'roundness',
  terms: [
    ...markedShapesOf(division).map((shift) => ({ shift: scaled(shift, EGG_SHARE * circumferenceMm) })),
    slotTerm(SIZE, SIZE_SHARE * circumferenceMm),
  ],
  charge: CHARGE,
});
