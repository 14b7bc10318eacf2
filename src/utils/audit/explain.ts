import type { Division } from '../divisions/table';
import { TURN } from '../geometry/vector';
import { causeModelOf, type Cause } from './causes';
import { bestFits, type Fit } from './fit';
import { weightingOf } from './weighting';

export type Evidence = {
  readonly division: Division;
  readonly circumferenceMm: number;
  readonly toleranceMm: number;
  /** One for each audit row, unrounded. */
  readonly deviations: readonly (number | null)[];
  readonly outlierRows: readonly number[];
};

export type Fault = { readonly cause: Cause; readonly amounts: readonly number[] };

/** With fewer readings than this for each cause, any ball at all could be "explained". */
const READINGS_PER_CAUSE = 4;
/** A tape's zero is worth checking whatever the tolerance. */
const NOTABLE_TAPE_OFFSET_MM = 1;

/** Allows a maker about twice the scatter that the weights assume. */
const fitsWell = (fit: Fit, measured: number): boolean => fit.chiSquare <= 4 * measured + 10;

const sizeOf = (fault: Fault): number => Math.hypot(...fault.amounts);

export const effectOn = (row: number, { cause, amounts }: Fault): number =>
  cause.effects.reduce((total, effect, at) => total + effect[row] * amounts[at], 0);

/** A fault within the tolerance is left alone, unless it is what makes a row fail. */
function matters(fault: Fault, { outlierRows, toleranceMm }: Evidence): boolean {
  if (sizeOf(fault) > (fault.cause.kind === 'tape-zero' ? NOTABLE_TAPE_OFFSET_MM : toleranceMm)) return true;
  return outlierRows.some((row) => Math.abs(effectOn(row, fault)) > toleranceMm / 2);
}

/** A pin d off also bends its rows by up to d²/2R, which a linear fit would take for a small second fault. */
function withoutEchoes(faults: readonly Fault[], circumferenceMm: number): Fault[] {
  const farthest = Math.max(0, ...faults.filter((fault) => fault.cause.kind === 'pin').map(sizeOf));
  const echoMm = Math.min(farthest, farthest ** 2 / (2 * (circumferenceMm / TURN)));
  return faults.filter((fault) => sizeOf(fault) >= echoMm);
}

/** The best explanation and those that tie with it. There is none when nothing simple fits. */
export function explain(evidence: Evidence): Fault[][] {
  const { division, deviations } = evidence;
  const missingRows = [...deviations.keys()].filter((row) => deviations[row] === null);
  const measured = deviations.length - missingRows.length;
  if (measured === 0) return [];
  const { causes } = causeModelOf(division);
  const suspects = [...causes.keys()].filter((cause) =>
    causes[cause].needsAnyOf.some((row) => deviations[row] !== null),
  );
  const maxCauses = Math.max(1, Math.floor(measured / READINGS_PER_CAUSE));
  const filled = deviations.map((deviation) => deviation ?? 0);
  return bestFits(weightingOf(division, missingRows), filled, suspects, maxCauses)
    .filter((fit) => fitsWell(fit, measured))
    .map((fit) => [...fit.amounts].map(([cause, amounts]) => ({ cause: causes[cause], amounts })))
    .map((faults) =>
      withoutEchoes(faults, evidence.circumferenceMm).filter((fault) => matters(fault, evidence)),
    );
}
