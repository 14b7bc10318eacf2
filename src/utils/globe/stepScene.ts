import { maxBy } from '../collections';
import type { DivisionDef, Step, Tape, Wrap } from '../divisions/definition';
import { finalCirclesOf } from '../divisions/wraps';
import { dot, midpoint, type Vector } from '../geometry/vector';
import { lengthOf } from '../length/share';
import { arcsAlong, markersOf, threadLayers, type Scene, type Tag } from './scene';
import { viewpointOfGroups, viewpointOfWrap } from './viewpoints';

/** A step of the checklist, or one of its wraps alone. */
export type StepFocus = { readonly step: Step; readonly wrap: Wrap | null };

export function viewpointOfStep({ step, wrap }: StepFocus): Vector {
  const [only, ...others] = wrap ? [wrap] : step.wraps;
  if (only && only.route.length > 0) {
    return others.length === 0
      ? viewpointOfWrap(only)
      : viewpointOfGroups([step.wraps.map(({ route }) => route[0])]);
  }
  // A path of half a turn or more is in sight from anywhere.
  const shortPaths = step.tapes.flatMap(({ path }) => (path.length === 2 ? path : []));
  return viewpointOfGroups([step.pins, shortPaths]);
}

/** A tape's length stands on the stretch of it that is best in sight. */
function tagOf({ path, share }: Tape, viewpoint: Vector, circumferenceMm: number): Tag {
  const middles = arcsAlong(path).map(([from, to]) => midpoint(from, to));
  return {
    look: 'tape',
    point: maxBy(middles, (point) => dot(point, viewpoint)),
    lengthMm: lengthOf(share, circumferenceMm),
  };
}

/** The ball as the steps before this one have left it, with this one's work picked out. */
export function stepScene(division: DivisionDef, focus: StepFocus, circumferenceMm: number): Scene {
  const { step, wrap } = focus;
  const earlier = division.steps.slice(0, division.steps.indexOf(step));
  const removed = earlier.flatMap(({ removes }) => removes);
  const pins = [...earlier, step].flatMap(({ sets }) => sets).filter((pin) => !removed.includes(pin));
  const wrapped = [
    ...earlier.flatMap(({ wraps }) => wraps),
    ...(wrap ? step.wraps.slice(0, step.wraps.indexOf(wrap)) : []),
  ];
  const normalsOf = (wraps: readonly Wrap[]): Vector[] => wraps.map(({ normal }) => normal);
  const tapeArcs = step.tapes.flatMap(({ path }) => arcsAlong(path));
  const isSlide = step.sets.length > 0 && step.removes.length > 0;
  return {
    layers: [
      { style: 'highlight', arcs: [...tapeArcs, ...step.traces.flatMap(arcsAlong)] },
      { style: 'spot', dots: step.crossings },
      { style: 'guide', circles: step.guides },
      ...threadLayers(normalsOf(wrapped), division),
      { style: 'wrap', circles: normalsOf(wrap ? [wrap] : step.wraps) },
      { style: 'tape', arcs: tapeArcs },
      {
        style: 'slide',
        arcs: isSlide ? step.removes.map((pin, at) => [pin.point, step.sets[at].point]) : [],
      },
      { style: 'sixWay', dots: [...earlier, step].flatMap(({ crossings }) => crossings) },
    ],
    markers: markersOf(pins, division, {
      highlighted: wrap?.route ?? (isSlide ? step.removes : step.pins),
      ghosts: isSlide ? step.sets : [],
    }),
    tags: step.tapes.map((tape) => tagOf(tape, viewpointOfStep(focus), circumferenceMm)),
  };
}

/** Every thread on, and every pin out. */
export const finishedScene = (division: DivisionDef): Scene => ({
  layers: threadLayers(finalCirclesOf(division), division),
  markers: [],
  tags: [],
});
