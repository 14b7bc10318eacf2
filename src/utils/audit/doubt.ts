import { ROW_KINDS, type AuditRow, type Pin } from '../divisions/definition';
import { isPerpendicular, NORTH } from '../geometry/vector';
import { rowsToCome, type Evidence } from './evidence';
import type { Finding, Suspicion } from './findings';
import type { Fit } from './fit/fit';
import type { Suspect } from './fit/problem';
import { rivalWithout } from './fit/search';
import type { Cause } from './model/cause';

/** A story is a serious rival unless it costs this much more, which makes it a seventh as likely. */
const RIVAL_MARGIN = 4;

export const pinSuspicion = ({ label }: Pin): Suspicion => ({ kind: 'pin', pin: label });

export function suspicionOf(cause: Cause): Suspicion {
  if (cause.kind === 'pin' || cause.kind === 'carried') return pinSuspicion(cause.pin);
  const isObi = cause.kind === 'ring' && cause.pins.every(({ point }) => isPerpendicular(point, NORTH));
  return { kind: isObi ? 'obi-height' : cause.kind };
}

const isSame = (a: Suspicion, b: Suspicion): boolean => JSON.stringify(a) === JSON.stringify(b);

/** What else could have done what this blamed cause is thought to have done. Empty if nothing comes close. */
export function rivalsOf(fit: Fit, suspect: Suspect): Suspicion[] {
  const rival = rivalWithout(fit, suspect);
  if (rival.cost > fit.cost + RIVAL_MARGIN) return [];
  return rival.blamed
    .filter((other) => !fit.blamed.includes(other))
    .map(({ cause }) => suspicionOf(cause))
    .filter((other) => !isSame(other, suspicionOf(suspect.cause)));
}

/** The next rows in the order of work: the rest of the first required section that has blanks, or else the optional ones. */
export function rowsThatTell(evidence: Evidence): AuditRow[] {
  const rows = rowsToCome(evidence);
  const required = rows.find((row) => row.isRequired);
  const lastRead = evidence.observations[evidence.observations.length - 1].row;
  const isAhead = (row: AuditRow): boolean => ROW_KINDS.indexOf(row.kind) >= ROW_KINDS.indexOf(lastRead.kind);
  const next = required && (rows.find(isAhead) ?? required);
  return next ? rows.filter(({ kind }) => kind === next.kind) : rows;
}

/** A combination has no height rows, so once its base is read only the edges can tell of its obi. */
export function rowsThatTellOfObi(evidence: Evidence): readonly AuditRow[] {
  const rows = rowsThatTell(evidence);
  return rows.length > 0 ? rows : evidence.blankRows;
}

export const ambiguity = (suspects: readonly Suspicion[], measure: readonly AuditRow[]): Finding => ({
  kind: 'ambiguous',
  suspects: suspects.filter((suspect, at) => suspects.findIndex((other) => isSame(other, suspect)) === at),
  measure: [...new Set(measure)].map(({ kind, index }) => ({ row: kind, index })),
});

const WHOLE_BALL: readonly Cause['kind'][] = [
  'circumference',
  'roundness',
  'tape-zero',
  'chords',
  'obi-height',
];

/** Says what to measure when a slip that concerns the whole ball is suspected, but blank rows could still overturn it. */
export function doubtAboutBall(fit: Fit, evidence: Evidence): Finding | undefined {
  const isObiBlamed = fit.blamed.some(({ cause }) => cause.kind === 'obi-height');
  const measure = isObiBlamed ? rowsThatTellOfObi(evidence) : rowsThatTell(evidence);
  if (measure.length === 0) return undefined;
  for (const suspect of fit.blamed.filter(({ cause }) => WHOLE_BALL.includes(cause.kind))) {
    const suspects = [suspicionOf(suspect.cause), ...rivalsOf(fit, suspect)];
    // No row says whether an unseen obi is high or low, and only a girth tells it from a ball that is slim there.
    const isUnseen = suspects.some(({ kind }) => kind === 'obi-height');
    const maySlim = isUnseen && measure.some(({ kind }) => kind === 'girth');
    if (isUnseen || suspects.length > 1)
      return ambiguity(maySlim ? [{ kind: 'roundness' }, ...suspects] : suspects, measure);
  }
  return undefined;
}
