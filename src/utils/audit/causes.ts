import { memoize } from '../collections';
import type { AuditRow, Pin } from '../divisions/definition';
import type { Division } from '../divisions/table';
import { EPSILON } from '../geometry/precision';
import { anyPerpendicular, cross, dot, mix, poleOf, tangentToward, type Vector } from '../geometry/vector';
import { toPlaces } from '../length/decimal';
import type { Finding } from './findings';

/** How much each audit row grows for one millimetre of a cause. */
export type Effect = readonly number[];

export type Cause = {
  readonly kind: Finding['kind'];
  /** One for each unknown: two for a pin that is free to move either way, otherwise one. */
  readonly effects: readonly Effect[];
  /** The cause is a suspect only once one of these rows is measured. */
  readonly needsAnyOf: readonly number[];
  readonly toFinding: (amountsMm: readonly number[], circumferenceMm: number) => Finding;
};

export type CauseModel = {
  readonly causes: readonly Cause[];
  /** The effects of every pin's ordinary scatter, which ties together the rows that share a pin. */
  readonly scatter: readonly Effect[];
};

export const rowsTouchedBy = (effect: Effect): number[] =>
  effect.flatMap((value, row) => (Math.abs(value) > EPSILON ? [row] : []));

/** To first order, a pin that moves along a row toward its other end shortens it by as much. */
function effectOfMoving(pin: Pin, direction: Vector, rows: readonly AuditRow[]): Effect {
  return rows.map(({ pins: ends, path }) => {
    const via = path.length === 3 ? path[1].point : undefined;
    if (!ends.includes(pin)) return 0;
    const ahead = via ?? (ends[0] === pin ? ends[1] : ends[0]).point;
    return -dot(direction, tangentToward(pin.point, ahead));
  });
}

const causeOf = (kind: Cause['kind'], effects: Effect[], toFinding: Cause['toFinding']): Cause => ({
  kind,
  effects,
  needsAnyOf: effects.flatMap(rowsTouchedBy),
  toFinding,
});

function pinCause(pin: Pin, division: Division): Cause {
  const rows = division.rows;
  const east = anyPerpendicular(pin.point);
  const north = cross(pin.point, east);
  const edgeRows = rows.flatMap((row, at) => (row.kind === 'edge' && row.pins.includes(pin) ? [at] : []));
  // With no edge to it, nothing measures how far an obi pin stands from the poles.
  const isObiOnly = division.obiPins.includes(pin) && edgeRows.length === 0;
  const effects = (isObiOnly ? [east] : [east, north]).map((direction) =>
    effectOfMoving(pin, direction, rows),
  );
  const cause = causeOf('pin', effects, ([eastMm, northMm = 0]) => ({
    kind: 'pin',
    pin: pin.label,
    moveMm: mix(east, -eastMm, north, -northMm),
  }));
  // Pole routes cannot tell N from S, and N is the reference, so only an edge can accuse it.
  return pin === division.poles[0] ? { ...cause, needsAnyOf: edgeRows } : cause;
}

/** A whole ring pinned at the wrong distance from its pole. */
function ringCause(pins: readonly Pin[], rows: readonly AuditRow[]): Cause {
  const effects = pins.map((pin) => effectOfMoving(pin, tangentToward(pin.point, poleOf(pin.point)), rows));
  const together = rows.map((_, row) => effects.reduce((total, effect) => total + effect[row], 0));
  const labels = pins.map((pin) => pin.label);
  return causeOf('ring', [together], ([awayMm]) => ({ kind: 'ring', pins: labels, awayMm }));
}

function ringsOf({ code, centers, poles }: Division): Pin[][] {
  const pins = centers.filter((pin) => !poles.includes(pin));
  if (code !== 'C10') return code === 'C8' ? [pins] : [];
  return [pins, pins.filter((pin) => pin.point[2] > 0), pins.filter((pin) => pin.point[2] < 0)];
}

/** The obi was stepped out with a slightly wrong length, and the last gap took up the difference. */
function steppingCause({ obiPins, segments }: Division, rows: readonly AuditRow[]): Cause {
  const last = segments - 1;
  const effect = rows.map(({ kind, index }) => (kind === 'segment' ? (index === last ? -1 : 1 / last) : 0));
  return causeOf('drift', [effect], ([pastMm]) => ({ kind: 'drift', pin: obiPins[last].label, pastMm }));
}

export const causeModelOf = memoize((division: Division): CauseModel => {
  const rows = division.rows;
  const pins = [...new Set([...division.centers, ...division.obiPins])].map((pin) => pinCause(pin, division));
  const misreadings = rows.map((row) =>
    causeOf('reading', [rows.map((other) => Number(other === row))], () => ({
      kind: 'reading',
      row: row.kind,
      index: row.index,
    })),
  );
  const size = causeOf(
    'circumference',
    [rows.map((row) => row.share[0] / row.share[1])],
    ([extraMm], enteredMm) => ({
      kind: 'circumference',
      impliedMm: toPlaces(enteredMm + extraMm, 1),
    }),
  );
  const tapeZero = causeOf('tape-zero', [rows.map(() => 1)], ([offsetMm]) => ({
    kind: 'tape-zero',
    offsetMm,
  }));
  const rings = ringsOf(division).map((ring) => ringCause(ring, rows));
  const stepping = division.segments > 4 ? [steppingCause(division, rows)] : [];
  return {
    causes: [...pins, ...misreadings, size, tapeZero, ...rings, ...stepping],
    scatter: pins.flatMap((pin) => pin.effects),
  };
});
