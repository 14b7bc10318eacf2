import { memoize } from '../../collections';
import type { Pin } from '../../divisions/definition';
import { magnitude, type Vector } from '../../geometry/vector';
import { pinSuspicion, rivalsOf, suspicionOf } from '../doubt';
import { rowsToCome, type Evidence, type Observation } from '../evidence';
import type { Suspicion } from '../findings';
import type { Explanation } from '../fit/explain';
import type { Suspect } from '../fit/problem';
import { rivalWithout } from '../fit/search';
import { offsetOf } from '../model/ball';
import type { Cause } from '../model/cause';
import { shareFromSouth } from '../model/pinCauses';
import { moveLimitOf, pinsToMove, rowsAwaited } from './choose';
import { offsetsOf } from './offsets';
import type { Plan } from './targets';

/** N is moved only if every other story costs this much more, and only for an error this large. */
const NORTH_MARGIN = 3;
const NORTH_OFF_MM = 2.2;
/** A tape that wanders can feign a shorter move, so its flagged rows are read again first. */
const PLAIN_TO_SHAKY_TAPE_MM = 3.5;

function misplaces(cause: Cause, pin: Pin): boolean {
  if (cause.kind === 'carried') return shareFromSouth(pin) > 0;
  return cause.kind === 'pin' ? cause.pin === pin : 'pins' in cause && cause.pins.includes(pin);
}

/** N is the reference and is tacked early, so it is moved only when it is the one pin at fault beyond doubt. */
function isNorthAtFault({ fit, ball }: Explanation, evidence: Evidence): boolean {
  const { division, pinsOnBall } = evidence;
  const [north] = division.poles;
  const [only, ...others] = fit.blamed.filter(({ cause }) => pinsOnBall.some((pin) => misplaces(cause, pin)));
  if (!only || others.length > 0 || !misplaces(only.cause, north)) return false;
  const isFar = magnitude(offsetOf(north, ball, division)) > NORTH_OFF_MM;
  return isFar && rivalWithout(fit, only).cost > fit.cost + NORTH_MARGIN;
}

export type MovePlan = Pick<Plan, 'pins' | 'offsets'> & {
  /** Pins that seem to be off, but whose rows are too few to say so. */
  readonly waiting: readonly Pin[];
  /** What is thought to have misplaced them. */
  readonly suspicions: readonly Suspicion[];
};

/** `flagged` are the outliers that nothing but pins is left to explain. */
export function planMoves(
  explanation: Explanation,
  flagged: readonly Observation[],
  evidence: Evidence,
): MovePlan {
  const { fit, ball, hand } = explanation;
  const offsets = offsetsOf(ball, evidence, moveLimitOf(evidence), !isNorthAtFault(explanation, evidence));
  const slipsOf = (pin: Pin): Suspect[] => fit.blamed.filter(({ cause }) => misplaces(cause, pin));
  const isUnfinished = rowsToCome(evidence).some((row) => row.isRequired);
  // Everyday scatter is worth mending only on full readings from a steady tape.
  const needsSlip = isUnfinished || hand.name === 'shaky';
  const leastMm = hand.name === 'shaky' && flagged.length > 0 ? PLAIN_TO_SHAKY_TAPE_MM : 0;
  const wanted = pinsToMove(offsets, flagged, evidence).filter(
    (pin) => (!needsSlip || slipsOf(pin).length > 0) && magnitude(offsets.get(pin) as Vector) > leastMm,
  );

  const isInDoubt = memoize((slip: Suspect): boolean => rivalsOf(fit, slip).length > 0);
  const mustWait = (pin: Pin): boolean =>
    rowsAwaited(pin, evidence).length > 0 || (isUnfinished && slipsOf(pin).some(isInDoubt));
  const unready = wanted.filter(mustWait);
  // Pins that one slip misplaced are moved together or not at all. S can go ahead of its followers.
  const waiting = wanted.filter(
    (pin) =>
      unready.includes(pin) ||
      (pin !== evidence.division.poles[1] &&
        slipsOf(pin).some(({ cause }) => unready.some((other) => misplaces(cause, other)))),
  );
  return {
    pins: wanted.filter((pin) => !waiting.includes(pin)),
    offsets,

    waiting,
    suspicions: waiting.flatMap((pin) =>
      slipsOf(pin).length > 0 ? slipsOf(pin).map(({ cause }) => suspicionOf(cause)) : [pinSuspicion(pin)],
    ),
  };
}
