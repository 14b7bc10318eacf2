import type { Verdict } from '../audit/evaluate';
import { movesOf, type Finding } from '../audit/findings';
import type { AuditRow, Pin } from '../divisions/definition';
import { pinNamed } from '../divisions/pins';
import { rowAt } from '../divisions/rows';
import type { Division } from '../divisions/table';
import { baseCirclesOf } from '../divisions/wraps';
import { anyPerpendicular, cross, mix, normalize, type Vector } from '../geometry/vector';
import { arcsAlong, markersOf, type Arc, type Layer, type Scene } from './scene';
import { viewpointOfPath } from './viewpoints';

/** What the maker is working on. */
export type Focus = { readonly row: AuditRow } | { readonly pairIndex: number } | { readonly pin: Pin };

function pinsOf(focus: Focus, division: Division): readonly Pin[] {
  if ('row' in focus) return [...focus.row.pins, ...focus.row.over];
  return 'pin' in focus ? [focus.pin] : division.oppositePairs[focus.pairIndex];
}

function highlightOf(focus: Focus | null, division: Division): Layer {
  if (!focus || 'pin' in focus) return { style: 'highlight' };
  if ('row' in focus) return { style: 'highlight', arcs: arcsAlong(focus.row.path) };
  const { point } = pinsOf(focus, division)[0];
  const first = anyPerpendicular(point);
  return { style: 'highlight', circles: [first, cross(point, first)] };
}

/** Routes and segments share lines with edges, so the globe shows one stage at a time. */
function stageShown(
  focus: Focus | null,
  verdicts: readonly Verdict[],
  division: Division,
): AuditRow['stage'] {
  if (focus && 'row' in focus) return focus.row.stage;
  if (!division.isCombination) return 'base';
  if (focus)
    return pinsOf(focus, division).every((pin) => division.centers.includes(pin)) ? 'centers' : 'base';
  const outliers = verdicts.filter(({ isOutlier }) => isOutlier);
  const telling = outliers.length > 0 ? outliers : verdicts.filter(({ valueMm }) => valueMm !== null);
  return telling.some(({ row }) => row.stage === 'centers') ? 'centers' : 'base';
}

/** Rows lie on each other, so outliers go on top, and a short one on top of a long one. */
function verdictLayers(
  verdicts: readonly Verdict[],
  stage: AuditRow['stage'],
  pins: readonly Pin[],
): Layer[] {
  const arcsOf = (chosen: readonly Verdict[]): Arc[] => chosen.flatMap(({ row }) => arcsAlong(row.path));
  const own = verdicts.filter(({ row, isOutlier }) => row.stage === stage && !isOutlier);
  const outliers = verdicts.filter(
    ({ row, isOutlier }) => isOutlier && row.pins.every((pin) => pins.includes(pin)),
  );
  // A passed girth would paint the routes and segments under it as measured.
  const isLoop = ({ row }: Verdict): boolean => row.pins.length === 0;
  const isLong = ({ row }: Verdict): boolean => row.path.length > 2;
  return [
    {
      style: 'unmeasured',
      arcs: arcsOf(own.filter(({ row, valueMm }) => row.isRequired && valueMm === null)),
    },
    { style: 'pass', arcs: arcsOf(own.filter((verdict) => verdict.valueMm !== null && !isLoop(verdict))) },
    { style: 'longFail', arcs: arcsOf(outliers.filter(isLong)) },
    { style: 'fail', arcs: arcsOf(outliers.filter((verdict) => !isLong(verdict))) },
  ];
}

export function auditScene(
  division: Division,
  verdicts: readonly Verdict[],
  findings: readonly Finding[],
  focus: Focus | null,
): Scene {
  const stage = stageShown(focus, verdicts, division);
  const pins = stage === 'centers' ? division.centers : [...division.poles, ...division.obiPins];
  const arrows = findings
    .flatMap(movesOf)
    .flatMap(({ pin, moveMm }) =>
      pins.filter(({ label }) => label === pin).map(({ point }) => ({ point, move: moveMm })),
    );
  return {
    layers: [
      { style: 'guide', circles: stage === 'centers' ? division.keptCircles : baseCirclesOf(division) },
      highlightOf(focus, division),
      ...verdictLayers(verdicts, stage, pins),
      { style: 'arrow', arrows },
    ],
    markers: markersOf(pins, division, { highlighted: focus ? pinsOf(focus, division) : [] }),
    tags: [],
  };
}

/** Where to look from so that the focus is plain to see. */
export function viewpointOf(focus: Focus, division: Division): Vector {
  if ('pin' in focus) return focus.pin.point;
  if ('row' in focus) return viewpointOfPath(focus.row.path);
  const [a] = pinsOf(focus, division);
  const aside = anyPerpendicular(a.point);
  return normalize(mix(a.point, 1, mix(aside, 1, cross(a.point, aside), -1), 0.7));
}

/** The place on the ball that a finding is about, if it has one. */
export function focusOf(finding: Finding, division: Division): Focus | null {
  if (finding.kind === 'reading') return { row: rowAt(division, finding.row, finding.index) };
  const [move] = movesOf(finding);
  return move ? { pin: pinNamed(move.pin, division) } : null;
}
