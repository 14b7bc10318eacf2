import type { Verdict } from '../audit/evaluate';
import type { Finding } from '../audit/findings';
import type { AuditRow, Pin } from '../divisions/definition';
import { pinNamed } from '../divisions/pins';
import { rowAt } from '../divisions/rows';
import type { Division } from '../divisions/table';
import { baseCirclesOf } from '../divisions/wraps';
import {
  anyPerpendicular,
  cross,
  midpoint,
  mix,
  normalize,
  NORTH,
  poleOf,
  scale,
  tangentToward,
  type Vector,
} from '../geometry/vector';
import { pinMarker, type Arc, type Layer, type Scene } from './scene';

/** What the maker is working on. */
export type Focus = { readonly row: AuditRow } | { readonly pairIndex: number } | { readonly pin: Pin };

type Arrow = { readonly point: Vector; readonly move: Vector };

const arcsOf = ({ path }: AuditRow): Arc[] => path.slice(1).map((to, at) => [path[at].point, to.point]);

function pinsOf(focus: Focus, division: Division): readonly Pin[] {
  if ('row' in focus) return focus.row.pins;
  return 'pin' in focus ? [focus.pin] : division.oppositePairs[focus.pairIndex];
}

function highlightOf(focus: Focus | null, division: Division): Layer {
  if (!focus || 'pin' in focus) return { style: 'highlight' };
  if ('row' in focus) return { style: 'highlight', arcs: arcsOf(focus.row) };
  const { point } = pinsOf(focus, division)[0];
  const first = anyPerpendicular(point);
  return { style: 'highlight', circles: [first, cross(point, first)] };
}

function arrowsOf(finding: Finding, division: Division): (Arrow & { pin: Pin })[] {
  const arrow = (label: string, moveAt: (point: Vector) => Vector): Arrow & { pin: Pin } => {
    const pin = pinNamed(label, division);
    return { pin, point: pin.point, move: moveAt(pin.point) };
  };
  if (finding.kind === 'pin') return [arrow(finding.pin, () => finding.moveMm)];
  if (finding.kind === 'drift')
    return [arrow(finding.pin, (point) => scale(cross(NORTH, point), -finding.pastMm))];
  if (finding.kind !== 'ring') return [];
  return finding.pins.map((label) =>
    arrow(label, (point) => scale(tangentToward(point, poleOf(point)), -finding.awayMm)),
  );
}

/** Routes and segments share lines with edges, so the globe shows one set at a time. */
function showsEdges(focus: Focus | null, division: Division): boolean {
  if (!division.isCombination || !focus) return division.isCombination;
  if ('row' in focus) return focus.row.stage === 'centers';
  return pinsOf(focus, division).every((pin) => division.centers.includes(pin));
}

export function auditScene(
  division: Division,
  verdicts: readonly Verdict[],
  findings: readonly Finding[],
  focus: Focus | null,
): Scene {
  const isEdges = showsEdges(focus, division);
  const shown = verdicts.filter((verdict) => (verdict.row.stage === 'centers') === isEdges);
  const arcsWhere = (test: (verdict: Verdict) => boolean): Arc[] =>
    shown.filter(test).flatMap(({ row }) => arcsOf(row));
  const pins = isEdges ? division.centers : [...division.poles, ...division.obiPins];
  const arrows = findings
    .flatMap((finding) => arrowsOf(finding, division))
    .filter(({ pin }) => pins.includes(pin));
  return {
    layers: [
      { style: 'guide', circles: isEdges ? division.keptCircles : baseCirclesOf(division) },
      highlightOf(focus, division),
      { style: 'unmeasured', arcs: arcsWhere((verdict) => verdict.valueMm === null) },
      { style: 'pass', arcs: arcsWhere((verdict) => verdict.valueMm !== null && !verdict.isOutlier) },
      { style: 'fail', arcs: arcsWhere((verdict) => verdict.isOutlier) },
      { style: 'arrow', arrows },
    ],
    markers: pins.map((pin) => pinMarker(pin, focus ? pinsOf(focus, division) : [])),
  };
}

/** Where to look from so that the focus is plain to see. */
export function viewpointOf(focus: Focus, division: Division): Vector {
  if ('pin' in focus) return focus.pin.point;
  if ('row' in focus) {
    const [first, second, third] = focus.row.path;
    return third ? normalize(mix(second.point, 1, NORTH, 0.25)) : midpoint(first.point, second.point);
  }
  const [a] = pinsOf(focus, division);
  const aside = anyPerpendicular(a.point);
  return normalize(mix(a.point, 1, mix(aside, 1, cross(a.point, aside), -1), 0.7));
}

/** The place on the ball that a finding is about, if it has one. */
export function focusOf(finding: Finding, division: Division): Focus | null {
  if (finding.kind === 'reading') return { row: rowAt(division, finding.row, finding.index) };
  const [arrow] = arrowsOf(finding, division);
  return arrow ? { pin: arrow.pin } : null;
}
