import type { Pin, Wrap } from '../divisions/definition';
import { allPins, oppositeOf } from '../divisions/pins';
import type { Division } from '../divisions/table';
import { crossingsWith } from '../divisions/wraps';
import { EPSILON } from '../geometry/precision';
import {
  anyPerpendicular,
  cross,
  fromSpherical,
  isPerpendicular,
  midpoint,
  mix,
  normalize,
  scale,
  TURN,
  type Vector,
} from '../geometry/vector';
import { formatLength } from '../length/formatLength';
import { lengthOf } from '../length/share';
import { pinMarker, type Arc, type Layer, type Marker, type Scene } from './scene';

/** The base, the finished ball, or the ball as a wrap (counted from 0) goes on. */
export type MapStage = 'base' | 'final' | number;

/** How far down from N the line numbers stand, in radians: clear of every ghost pin. */
const LINE_NUMBER_POLAR = 0.48;

const ghostMarker = (pin: Pin, division: Division, emphasised: readonly Pin[]): Marker => ({
  ...pinMarker(pin, emphasised),
  look: 'ghost',
  text: division.centers.includes(pin) ? pin.label : '',
});

function baseScene(division: Division, circumferenceMm: number, emphasised: readonly Pin[]): Scene {
  const { keptCircles, temporaryCircles, nextPins } = division;
  const caption = formatLength(lengthOf((division.gaugeMark ?? { share: [1, 4] }).share, circumferenceMm));
  const lineNumbers = division.obiPins.map((_, line): Marker => {
    const point = fromSpherical(LINE_NUMBER_POLAR, (TURN * line) / division.segments);
    return {
      label: `line ${line + 1}`,
      point,
      look: 'line',
      text: `${line + 1}`,
      color: 'blue',
      isEmphasised: false,
    };
  });
  return {
    layers: [
      { style: 'temporary', circles: temporaryCircles },
      { style: 'kept', circles: keptCircles },
    ],
    markers: [
      ...[...division.poles, ...division.obiPins].map((pin) => pinMarker(pin, emphasised)),
      ...nextPins.map((pin) => ({ ...ghostMarker(pin, division, emphasised), caption })),
      ...lineNumbers,
    ],
  };
}

function wrapScene(division: Division, step: number, selected: readonly Pin[]): Scene {
  const { keptCircles, addedWraps, nextPins } = division;
  const { normal, route } = addedWraps[step];
  const emphasised = [...route, ...selected];
  const middles = nextPins.filter((pin) => !division.centers.includes(pin));
  return {
    layers: [
      { style: 'kept', circles: keptCircles },
      { style: 'added', circles: addedWraps.slice(0, step).map((wrap) => wrap.normal) },
      { style: 'wrap', circles: [normal] },
    ],
    markers: [
      ...division.centers.map((pin) => pinMarker(pin, emphasised)),
      ...middles.map((pin) => ({ ...pinMarker(pin, emphasised), text: '' })),
    ],
  };
}

function finalScene(division: Division, emphasised: readonly Pin[]): Scene {
  const edges = division.edges.map(([a, b]): Arc => [a.point, b.point]);
  const isKept = (arc: Arc): boolean =>
    division.keptCircles.some((circle) => arc.every((end) => isPerpendicular(circle, end)));
  const combinationLayers: Layer[] = [
    { style: 'addedEdge', arcs: edges.filter((arc) => !isKept(arc)) },
    { style: 'keptEdge', arcs: edges.filter(isKept) },
    { style: 'sixWay', dots: crossingsWith(6, division) },
    { style: 'fourWay', dots: crossingsWith(4, division) },
  ];
  return {
    layers: [
      { style: 'added', circles: division.addedWraps.map((wrap) => wrap.normal) },
      { style: 'kept', circles: division.keptCircles },
      ...(division.isCombination ? combinationLayers : []),
    ],
    markers: division.centers.map((pin) => pinMarker(pin, emphasised)),
  };
}

export function mapScene(
  division: Division,
  stage: MapStage,
  circumferenceMm: number,
  selected: Pin | null,
): Scene {
  const emphasised = selected ? [selected, oppositeOf(selected, allPins(division))] : [];
  if (stage === 'base') return baseScene(division, circumferenceMm, emphasised);
  return stage === 'final' ? finalScene(division, emphasised) : wrapScene(division, stage, emphasised);
}

/** Shows the wrap's first two pins in front, and its circle as an open ellipse. */
export function viewpointOfWrap({ route, normal }: Wrap): Vector {
  const above = scale(normal, normal[2] < -EPSILON ? -1 : 1);
  return normalize(mix(midpoint(route[0].point, route[1].point), 1, above, 0.75));
}

/** A little to one side of a pin, so that its opposite shows through the ball beside it. */
export function viewpointOfPin({ point }: Pin): Vector {
  const east = anyPerpendicular(point);
  return normalize(mix(point, 1, mix(east, 1, cross(point, east), 1), 0.22));
}
