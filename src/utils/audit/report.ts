import type { AuditRow } from '../divisions/definition';
import { TURN } from '../geometry/vector';
import { methodFinding, roundnessFinding, sizeFinding } from './ballFindings';
import { ambiguity, doubtAboutBall, pinSuspicion, rowsThatTell, rowsThatTellOfObi } from './doubt';
import { isHeightRead, type Evidence, type Observation } from './evidence';
import type { Finding, Rereading, Suspicion } from './findings';
import { causesOf, isBlamed, type Explanation } from './fit/explain';
import { SIZE } from './model/ball';
import { rowsAwaited } from './plan/choose';
import { moveFindings } from './plan/group';
import type { Offsets } from './plan/offsets';
import { planMoves, type MovePlan } from './plan/plan';

/** `offsets` is left out when something has to be put right before pins can be judged. */
export type Report = { readonly findings: readonly Finding[]; readonly offsets?: Offsets };

/** More stray readings than this are no longer single slips, and the rest cannot be trusted either. */
const MOST_STRAYS = 3;
/** Beyond a diameter taken for the circumference, and short of centimetres taken for millimetres. */
const OUT_OF_SCALE = 5;

const rereading = ({ kind, index }: AuditRow, reason: Rereading): Finding => ({
  kind: 'reading',
  row: kind,
  index,
  reason,
});

/** Readings typed in another unit agree with each other, so a fit would take them for a ball of another size. */
export function wrongScale({ observations, earlier }: Evidence): Finding[] {
  const filled = [...observations, ...earlier];
  const outOfScale = filled.filter(
    ({ valueMm, expectedMm }) => Math.max(valueMm / expectedMm, expectedMm / valueMm) > OUT_OF_SCALE,
  );
  const isHabit = outOfScale.length > Math.min(MOST_STRAYS, filled.length / 2);
  return isHabit ? outOfScale.slice(0, MOST_STRAYS).map(({ row }) => rereading(row, 'scale')) : [];
}

/** `unsure` are flagged rows that nothing explains as yet, and whose pins have other rows to be read. */
function waitingFindings(
  { waiting, suspicions }: MovePlan,
  unsure: readonly Observation[],
  evidence: Evidence,
): Finding[] {
  const unsurePins = unsure
    .flatMap(({ row }) => row.pins)
    .filter((pin) => pin !== evidence.division.poles[0]);
  const pins = [...waiting, ...unsurePins];
  if (pins.length === 0) return [];
  const suspects: Suspicion[] = [
    ...(unsure.length > 0 ? [{ kind: 'reading' as const }] : []),
    ...suspicions,
    ...unsurePins.map(pinSuspicion),
  ];
  const awaited = pins.flatMap((pin) => rowsAwaited(pin, evidence));
  return [ambiguity(suspects, awaited.length > 0 ? awaited : rowsThatTell(evidence))];
}

/** Segments need not add up to the circumference until the height of their pins is known. */
function disagreement(flagged: readonly Observation[], evidence: Evidence): Finding {
  const mayBeObi = flagged.some(({ row }) => row.kind === 'segment' && !isHeightRead(row.pins[0], evidence));
  return mayBeObi
    ? ambiguity([{ kind: 'reading' }, { kind: 'obi-height' }], rowsThatTellOfObi(evidence))
    : { kind: 'unexplained' };
}

/** Gives every flagged row a way forward: a move of one of its pins, more rows to read, or a second reading. */
function reportOnPins(
  explanation: Explanation,
  flagged: readonly Observation[],
  circumferenceMm: number,
  evidence: Evidence,
): Report {
  const plan = planMoves(explanation, flagged, evidence);
  const suspected = [...plan.pins, ...plan.waiting];
  const unmet = flagged.filter(({ row }) => !row.pins.some((pin) => suspected.includes(pin)));
  const unsure = unmet.filter(({ row }) =>
    row.pins.some((pin) => pin !== evidence.division.poles[0] && rowsAwaited(pin, evidence).length > 0),
  );
  const leftOver = unmet.filter((observation) => !unsure.includes(observation));
  const rereadings =
    explanation.hand.name === 'shaky' && leftOver.length > 0
      ? [disagreement(leftOver, evidence)]
      : leftOver.map(({ row }) => rereading(row, 'borderline'));
  const moves = moveFindings({ ...plan, radiusMm: circumferenceMm / TURN }, causesOf(explanation), evidence);
  return {
    findings: [...moves, ...waitingFindings(plan, unsure, evidence), ...rereadings],
    offsets: plan.offsets,
  };
}

/** Turns the story of a ball into advice. The tape comes before the ball, and the ball before its pins. */
export function report(explanation: Explanation, evidence: Evidence): Report {
  const misread = causesOf(explanation).flatMap((cause) => (cause.kind === 'reading' ? [cause.row] : []));
  const outliers = evidence.observations.filter(({ isOutlier }) => isOutlier);
  const strays = outliers
    .filter(({ row }) => misread.includes(row))
    .map(({ row }) => rereading(row, 'stray'));
  if (strays.length > MOST_STRAYS) return { findings: [{ kind: 'unexplained' }] };

  const size = sizeFinding(explanation, evidence);
  const obstacle = methodFinding(explanation) ?? roundnessFinding(explanation, evidence);
  // A girth that is in doubt cannot be quoted for the ball's shape.
  const isGirthInDoubt = outliers.some(({ row }) => row.kind === 'girth' && misread.includes(row));
  if (obstacle?.kind === 'roundness' && isGirthInDoubt) return { findings: strays };
  const concernsBall =
    size || obstacle || isBlamed(explanation, 'obi-height') || isBlamed(explanation, 'chords');
  const doubt = concernsBall && doubtAboutBall(explanation.fit, evidence);
  if (doubt) return { findings: [...strays, doubt] };
  if (obstacle) return { findings: [...strays, obstacle] };

  const extraMm = size ? explanation.ball[SIZE] : 0;
  const staysFlagged = ({ row, isOutlier, deviationMm, limitMm }: Observation): boolean =>
    isOutlier && Math.abs(deviationMm - (extraMm * row.share[0]) / row.share[1]) > limitMm;
  const flagged = outliers.filter((outlier) => staysFlagged(outlier) && !misread.includes(outlier.row));
  const earlier = evidence.earlier.filter(staysFlagged).map(({ row }) => rereading(row, 'earlier'));
  const { findings, offsets } = reportOnPins(
    explanation,
    flagged,
    size?.impliedMm ?? evidence.circumferenceMm,
    evidence,
  );
  return { findings: [...strays, ...(size ? [size] : []), ...findings, ...earlier], offsets };
}
