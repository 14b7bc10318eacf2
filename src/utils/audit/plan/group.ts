import { sum } from '../../collections';
import type { Pin } from '../../divisions/definition';
import { dot, type Vector } from '../../geometry/vector';
import { isHeightRead, type Evidence } from '../evidence';
import type { Finding, Move, PinFinding } from '../findings';
import type { Cause } from '../model/cause';
import { awayFromPole, shareFromSouth } from '../model/pinCauses';
import { axesOf } from '../model/place';
import type { Offsets } from './offsets';
import { moveOf, turnsIn, type Plan } from './targets';

/** Fewer moves than this read better one by one. */
const FEWEST_TO_DRIFT = 3;
/** A ring is called wrong only if this share of its pins has to go the same way. */
const SHARE_OF_RING = 0.7;

type Group = { readonly kind: 'south' | 'ring' | 'drift' | 'pin'; readonly pins: readonly Pin[] };

const partAlong = (pin: Pin, direction: Vector, offsets: Offsets): number =>
  dot(offsets.get(pin) as Vector, direction);

function ringAmong(pins: readonly Pin[], ring: readonly Pin[], offsets: Offsets): Pin[] {
  const members = ring.filter((pin) => pins.includes(pin));
  const outward = (pin: Pin): number => partAlong(pin, awayFromPole(pin), offsets);
  const way = Math.sign(sum(members.map(outward)));
  const alike = members.filter((pin) => Math.sign(outward(pin)) === way);
  return alike.length >= SHARE_OF_RING * ring.length ? alike : [];
}

function driftAmong(pins: readonly Pin[], obi: readonly Pin[], offsets: Offsets): Pin[] {
  const sideways = obi.filter((pin) => {
    if (!pins.includes(pin)) return false;
    const [east, north] = axesOf(pin).map((axis) => Math.abs(partAlong(pin, axis, offsets)));
    return east > north;
  });
  return sideways.length >= FEWEST_TO_DRIFT ? sideways : [];
}

/** Puts each pin in one group, by the slip that misplaced it. S comes first, since others are measured from it. */
function groupsOf(
  pins: readonly Pin[],
  offsets: Offsets,
  causes: readonly Cause[],
  evidence: Evidence,
): Group[] {
  const south = evidence.division.poles[1];
  const groups: Group[] = [];
  let rest = pins;
  const take = (kind: Group['kind'], members: readonly Pin[]): void => {
    if (members.length > 0) groups.push({ kind, pins: members });
    rest = rest.filter((pin) => !members.includes(pin));
  };
  take('south', rest.includes(south) ? [south] : []);
  for (const cause of causes) {
    if (cause.kind === 'ring') take('ring', ringAmong(rest, cause.pins, offsets));
    if (cause.kind === 'drift') take('drift', driftAmong(rest, cause.pins, offsets));
  }
  if (pins.includes(south) && followersOf(causes, evidence) === 'followed') {
    const isFollower = (pin: Pin): boolean =>
      shareFromSouth(pin) > 0 && !causes.some((cause) => cause.kind === 'pin' && cause.pin === pin);
    groups[0] = { kind: 'south', pins: [south, ...rest.filter(isFollower)] };
    rest = rest.filter((pin) => !isFollower(pin));
  }
  return [...groups, ...rest.map((pin): Group => ({ kind: 'pin', pins: [pin] }))];
}

function followersOf(causes: readonly Cause[], evidence: Evidence): PinFinding['followers'] {
  const { centers, poles } = evidence.division;
  const followers = centers.filter((pin) => !poles.includes(pin) && shareFromSouth(pin) > 0);
  if (!followers.every((pin) => isHeightRead(pin, evidence))) return 'unchecked';
  return causes.some(({ kind }) => kind === 'carried') ? 'followed' : 'stayed';
}

/** One plan in which each pin moves once, told as the slips that made it necessary. */
export function moveFindings(plan: Plan, causes: readonly Cause[], evidence: Evidence): Finding[] {
  const turnOf = turnsIn(plan, evidence);
  const groups = groupsOf(plan.pins, plan.offsets, causes, evidence)
    .map(({ kind, pins }) => ({ kind, pins: [...pins].sort((a, b) => turnOf(a) - turnOf(b)) }))
    .sort((a, b) => turnOf(a.pins[0]) - turnOf(b.pins[0]));
  const ordered = { ...plan, pins: groups.flatMap(({ pins }) => pins) };
  return groups.map(({ kind, pins }): Finding => {
    const moves: Move[] = pins.map((pin) => moveOf(pin, ordered, evidence));
    switch (kind) {
      case 'south':
        return {
          kind: 'pin',
          ...moves[0],
          followers: followersOf(causes, evidence),
          ...(moves.length > 1 && { moves }),
        };
      case 'ring':
        return {
          kind,
          moves,
          awayMm: sum(pins.map((pin, at) => dot(moves[at].moveMm, awayFromPole(pin)))) / pins.length,
        };
      case 'drift':
        return { kind, moves };
      case 'pin':
        return { kind, ...moves[0] };
    }
  });
}
