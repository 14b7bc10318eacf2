import { range } from '../collections';
import { antipode, fromSpherical, isSamePoint, midpoint, NORTH, TURN } from '../geometry/vector';
import type { DivisionDef, Marking, Pin, PinColor, PinPair } from './definition';

export const N: Pin = { label: 'N', point: NORTH, color: 'white' };
export const S: Pin = { label: 'S', point: [0, 0, -1], color: 'black' };

/** Lines are counted from the one yellow pin. The others take `colors` in turn, starting again at its opposite. */
export const obiPinsOf = (segments: number, colors: readonly PinColor[]): Pin[] =>
  range(segments).map((line) => ({
    label: `E${line + 1}`,
    point: fromSpherical(TURN / 4, (TURN * line) / segments),
    color: line === 0 ? 'yellow' : colors[line % colors.length],
  }));

/** Each pin with the next one, and the last with the first. */
export const ringOf = (pins: readonly Pin[]): PinPair[] =>
  pins.map((pin, index) => [pin, pins[(index + 1) % pins.length]]);

export const fromNorth = (pins: readonly Pin[]): PinPair[] => pins.map((pin) => [N, pin]);
export const toSouth = (pins: readonly Pin[]): PinPair[] => pins.map((pin) => [pin, S]);

/** The stretches of base line between neighbouring pins. */
export const baseLinks = (obiPins: readonly Pin[]): PinPair[] => [
  ...fromNorth(obiPins),
  ...ringOf(obiPins),
  ...toSouth(obiPins),
];

export const oppositeOf = (pin: Pin, pins: readonly Pin[]): Pin =>
  pins.find((other) => isSamePoint(other.point, antipode(pin.point))) as Pin;

export const pairName = (pins: readonly Pin[]): string => pins.map((pin) => pin.label).join('–');

export const partnersOf = (pin: Pin, links: readonly PinPair[]): Pin[] =>
  links.filter((link) => link.includes(pin)).map(([a, b]) => (a === pin ? b : a));

/** The pins one edge away, the ends of the edge that a pin halves, or else those one stretch of base line away. */
export function neighboursOf(pin: Pin, { edges, obiPins }: DivisionDef): Pin[] {
  const alongEdges = partnersOf(pin, edges);
  if (alongEdges.length > 0) return alongEdges;
  if (obiPins.includes(pin) || edges.length === 0) return partnersOf(pin, baseLinks(obiPins));
  return edges.filter(([a, b]) => isSamePoint(midpoint(a.point, b.point), pin.point)).flat();
}

/** Every pin that is ever set, temporary ones included. */
export const allPins = ({ centers, obiPins, nextPins }: DivisionDef): Pin[] => [
  ...new Set([...centers, ...obiPins, ...nextPins]),
];

/** The pins between the centers: a C8's edge middles. */
export const middlesOf = ({ centers, nextPins }: Marking): Pin[] =>
  nextPins.filter((pin) => !centers.includes(pin));

/** The pins that stand in the finished ball, which are all that the maker needs to have. */
export const finalPinsOf = (marking: Marking): Pin[] => [...marking.centers, ...middlesOf(marking)];

export const pinNamed = (label: string, division: DivisionDef): Pin =>
  allPins(division).find((pin) => pin.label === label) as Pin;
