import { memoize, range } from '../collections';
import { antipode, fromSpherical, isSamePoint, NORTH, TURN, type Vector } from '../geometry/vector';

export const DIVISION_CODES = ['S4', 'S6', 'S8', 'S10', 'C8', 'C10'] as const;
export type DivisionCode = (typeof DIVISION_CODES)[number];

export type Pin = { readonly label: string; readonly point: Vector };
export type PinPair = readonly [Pin, Pin];

export type Division = {
  readonly code: DivisionCode;
  readonly name: string;
  readonly isCombination: boolean;
  readonly segments: number;
  readonly poles: PinPair;
  readonly obiPins: readonly Pin[];
  /** The pins of the finished ball. A C10's obi pins are not among them. */
  readonly centers: readonly Pin[];
  /** Stored readings refer to edges and pairs by position, so their order is part of the data format. */
  readonly edges: readonly PinPair[];
  readonly oppositePairs: readonly PinPair[];
  /** The arc between neighbouring centers of a combination division, as a share of the circumference. */
  readonly edgeShare: number;
};

/** Neighbouring vertices of an icosahedron are arctan 2 apart. */
const ICOSAHEDRON_EDGE = Math.atan(2);

const N: Pin = { label: 'N', point: NORTH };
const S: Pin = { label: 'S', point: [0, 0, -1] };

/** Each pin with the next one, and the last with the first. */
export const ringOf = (pins: readonly Pin[]): PinPair[] =>
  pins.map((pin, index) => [pin, pins[(index + 1) % pins.length]]);

const fromNorth = (pins: readonly Pin[]): PinPair[] => pins.map((pin) => [N, pin]);
const toSouth = (pins: readonly Pin[]): PinPair[] => pins.map((pin) => [pin, S]);

export const oppositeOf = (pin: Pin, centers: readonly Pin[]): Pin =>
  centers.find((other) => isSamePoint(other.point, antipode(pin.point))) as Pin;

function simple(code: DivisionCode, segments: number): Division {
  const obiPins = range(segments).map((line) => ({
    label: `E${line + 1}`,
    point: fromSpherical(TURN / 4, (TURN * line) / segments),
  }));
  return {
    code,
    name: `Simple ${segments}`,
    isCombination: false,
    segments,
    poles: [N, S],
    obiPins,
    centers: [N, S, ...obiPins],
    edges: [],
    oppositePairs: [],
    edgeShare: 0,
  };
}

function combination8(): Division {
  const base = simple('C8', 4);
  const { obiPins, centers } = base;
  return {
    ...base,
    name: 'Combination 8',
    isCombination: true,
    edges: [...fromNorth(obiPins), ...ringOf(obiPins), ...toSouth(obiPins)],
    oppositePairs: [N, ...obiPins.slice(0, 2)].map((pin) => [pin, oppositeOf(pin, centers)]),
    edgeShare: 1 / 4,
  };
}

function combination10(): Division {
  const zigzag = range(10).map((line): Pin => {
    const isUpper = line % 2 === 0;
    return {
      label: `${isUpper ? 'U' : 'L'}${line + 1}`,
      point: fromSpherical(isUpper ? ICOSAHEDRON_EDGE : Math.PI - ICOSAHEDRON_EDGE, (TURN * line) / 10),
    };
  });
  const upper = zigzag.filter((pin) => pin.point[2] > 0);
  const lower = zigzag.filter((pin) => pin.point[2] < 0);
  const centers = [N, S, ...zigzag];
  return {
    ...simple('C10', 10),
    name: 'Combination 10',
    isCombination: true,
    centers,
    edges: [...fromNorth(upper), ...ringOf(upper), ...ringOf(zigzag), ...ringOf(lower), ...toSouth(lower)],
    oppositePairs: [N, ...upper].map((pin) => [pin, oppositeOf(pin, centers)]),
    edgeShare: ICOSAHEDRON_EDGE / TURN,
  };
}

export const divisionOf = memoize((code: DivisionCode): Division => {
  if (code === 'C8') return combination8();
  if (code === 'C10') return combination10();
  return simple(code, Number(code.slice(1)));
});

export const pairName = ([a, b]: PinPair): string => `${a.label}–${b.label}`;

const partnersOf = (pin: Pin, links: readonly PinPair[]): Pin[] =>
  links.filter((link) => link.includes(pin)).map(([a, b]) => (a === pin ? b : a));

/** The pins one edge away or, where a pin has no edges, one stretch of base line away. */
export function neighboursOf(pin: Pin, { edges, obiPins }: Division): Pin[] {
  const alongEdges = partnersOf(pin, edges);
  if (alongEdges.length > 0) return alongEdges;
  return partnersOf(pin, [...fromNorth(obiPins), ...ringOf(obiPins), ...toSouth(obiPins)]);
}

/** Which opposite pair a center belongs to, or −1. The two of a pair share a colour. */
export const pairIndexOf = (pin: Pin, division: Division): number =>
  division.oppositePairs.findIndex((pair) => pair.includes(pin));

/** Every pin that is ever set, a C10's temporary obi pins included. */
export const allPins = ({ centers, obiPins }: Division): Pin[] => [...new Set([...centers, ...obiPins])];

export const pinNamed = (label: string, division: Division): Pin =>
  allPins(division).find((pin) => pin.label === label) as Pin;
