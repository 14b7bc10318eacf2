import type { DivisionDef, Pin } from '../divisions/definition';
import { allPins, finalPinsOf } from '../divisions/pins';
import { crossingsWith, finalCirclesOf } from '../divisions/wraps';
import { circleThrough } from '../geometry/circles';
import { mix, NORTH } from '../geometry/vector';
import { lengthOf } from '../length/share';
import {
  arcsAlong,
  markersOf,
  threadLayers,
  threadOf,
  THREADS,
  type Arc,
  type Emphasis,
  type Layer,
  type Marker,
  type Scene,
  type Tag,
} from './scene';

/** The base, the finished ball, or the ball as a wrap (counted from 0) goes on. */
export type MapStage = 'base' | 'final' | number;

/** How far down from N the line numbers stand, in radians: clear of every ghost pin. */
const LINE_NUMBER_POLAR = 0.48;

/** The pins that a stage shows, ghosts included. */
export const pinsAtStage = (division: DivisionDef, stage: MapStage): Pin[] =>
  stage === 'base' ? allPins(division) : finalPinsOf(division);

function baseTags({ obiPins, nextPins, gaugeMark }: DivisionDef, circumferenceMm: number): Tag[] {
  const lengths = gaugeMark
    ? nextPins.map(({ point }): Tag => ({
        look: 'caption',
        point,
        lengthMm: lengthOf(gaugeMark.share, circumferenceMm),
      }))
    : [];
  const lineNumbers = obiPins.map(({ point }, at): Tag => ({
    look: 'line',
    point: mix(NORTH, Math.cos(LINE_NUMBER_POLAR), point, Math.sin(LINE_NUMBER_POLAR)),
    line: at + 1,
  }));
  return [...lengths, ...lineNumbers];
}

function finalLayers(division: DivisionDef): Layer[] {
  const threads = threadLayers(finalCirclesOf(division), division);
  if (!division.isCombination) return threads;
  const edges = division.edges.flatMap(arcsAlong);
  const threadUnder = (arc: Arc): string => threadOf(circleThrough(...arc), division);
  return [
    ...threads,
    ...THREADS.map((thread): Layer => ({
      style: `${thread}Edge`,
      arcs: edges.filter((arc) => threadUnder(arc) === thread),
    })),
    { style: 'sixWay', dots: crossingsWith(6, division) },
    { style: 'fourWay', dots: crossingsWith(4, division) },
  ];
}

export function mapScene(
  division: DivisionDef,
  stage: MapStage,
  circumferenceMm: number,
  selected: Pin | null,
): Scene {
  const { keptCircles, temporaryCircles, addedWraps, nextPins } = division;
  const markers = (emphasis: Emphasis): Marker[] =>
    markersOf(pinsAtStage(division, stage), division, { ...emphasis, selected });
  if (stage === 'final') return { layers: finalLayers(division), markers: markers({}), tags: [] };
  if (stage === 'base') {
    return {
      layers: [{ style: 'temporary', circles: temporaryCircles }, ...threadLayers(keptCircles, division)],
      markers: markers({ ghosts: nextPins }),
      tags: baseTags(division, circumferenceMm),
    };
  }
  const { normal, route } = addedWraps[stage];
  const wrapped = [...keptCircles, ...addedWraps.slice(0, stage).map((wrap) => wrap.normal)];
  return {
    layers: [...threadLayers(wrapped, division), { style: 'wrap', circles: [normal] }],
    markers: markers({ highlighted: route }),
    tags: [],
  };
}
