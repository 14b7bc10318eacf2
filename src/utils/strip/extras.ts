import { EPSILON } from '../geometry/precision';
import { benchLengths } from './benchLengths';
import { flags } from './flags';
import { maps } from './maps';
import { placed, type Block } from './shapes';
import type { Subject } from './subject';

const LENGTHS_WIDTH = 76;
const GUTTER = 10;
/** Any smaller and the tags would hide the lines. */
const LEAST_MAPS_HEIGHT = 42;

/** The lengths beside the maps or, where those have no room, alone across the page. */
function reference(subject: Subject, width: number, height: number): Block {
  const lengths = benchLengths(subject, LENGTHS_WIDTH, 1);
  if (height < Math.max(LEAST_MAPS_HEIGHT, lengths.height)) return benchLengths(subject, width, 3);
  const left = LENGTHS_WIDTH + GUTTER;
  const drawn = maps(subject, width - left, height);
  return {
    height: Math.max(lengths.height, drawn.height),
    shapes: [...lengths.shapes, ...placed(drawn.shapes, [left, 0])],
  };
}

/** What fills the room that the pieces leave, most useful first. Each block takes a `gap` too. */
export function extras(subject: Subject, width: number, height: number, gap: number): Block[] {
  const pinFlags = flags(subject, width);
  const rest = height - pinFlags.height - 2 * gap;
  if (rest < -gap) return [];
  const more = reference(subject, width, rest);
  return more.height <= rest + EPSILON ? [pinFlags, more] : [pinFlags];
}
