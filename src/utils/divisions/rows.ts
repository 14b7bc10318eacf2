import { range } from '../collections';
import { antipode, fromSpherical, NORTH, TURN, type Vector } from '../geometry/vector';
import type { Share } from '../length/share';
import type { AuditRow, DivisionDef, Marking, Pin, PinPair, RowKind, Waypoint } from './definition';
import { fromNorth, N, ringOf, S } from './pins';

type Track = Pick<AuditRow, 'path'> & Partial<Pick<AuditRow, 'over'>>;
type Rules = Pick<AuditRow, 'share'> & Partial<Pick<AuditRow, 'isRequired' | 'allowance' | 'stage'>>;

export const isPin = (waypoint: Waypoint): waypoint is Pin => 'label' in waypoint;

const rowsAlong = (kind: RowKind, tracks: readonly Track[], rules: Rules): AuditRow[] =>
  tracks.map(({ path, over = [] }, index) => ({
    kind,
    index,
    path,
    pins: path.filter(isPin),
    over,
    isRequired: true,
    allowance: 1,
    stage: 'base',
    ...rules,
  }));

const straight = (pairs: readonly PinPair[]): Track[] => pairs.map((path) => ({ path }));

const onObi = (quarter: number): Vector => fromSpherical(TURN / 4, (TURN * quarter) / 4);

function pinsAtQuarter(quarter: number, obiPins: readonly Pin[]): readonly Pin[] {
  const line = (quarter * obiPins.length) / 4;
  return Number.isInteger(line) ? [obiPins[line]] : ringOf(obiPins)[Math.floor(line)];
}

const loopThrough = (a: Vector, b: Vector): Waypoint[] =>
  [a, b, antipode(a), antipode(b), a].map((point) => ({ point }));

/** A girth is two routes long, so it may be twice as far off. */
function girthRows(obiPins: readonly Pin[]): AuditRow[] {
  const throughPoles = range(2).map((quarter) => ({
    path: loopThrough(NORTH, onObi(quarter)),
    over: pinsAtQuarter(quarter, obiPins),
  }));
  return rowsAlong('girth', [{ path: loopThrough(onObi(0), onObi(1)) }, ...throughPoles], {
    share: [1, 1],
    isRequired: false,
    allowance: 2,
  });
}

function poleRoutes(obiPins: readonly Pin[]): AuditRow[] {
  const tracks = range(4).map((quarter) => ({
    path: [N, { point: onObi(quarter) }, S],
    over: pinsAtQuarter(quarter, obiPins),
  }));
  return rowsAlong('pole', tracks, { share: [1, 2] });
}

/** The rows that every division has. */
export const baseRows = (obiPins: readonly Pin[]): AuditRow[] => [
  ...girthRows(obiPins),
  ...poleRoutes(obiPins),
  ...rowsAlong('segment', straight(ringOf(obiPins)), { share: [1, obiPins.length] }),
];

export const heightRows = (obiPins: readonly Pin[]): AuditRow[] =>
  rowsAlong('height', straight(fromNorth(obiPins)), { share: [1, 4], isRequired: false });

export const edgeRows = (edges: readonly PinPair[], share: Share): AuditRow[] =>
  rowsAlong('edge', straight(edges), { share, stage: 'centers' });

export const rowsOfKind = ({ rows }: Marking, kind: RowKind): AuditRow[] =>
  rows.filter((row) => row.kind === kind);

export const rowAt = ({ rows }: DivisionDef, kind: RowKind, index: number): AuditRow =>
  rows.find((row) => row.kind === kind && row.index === index) as AuditRow;
