import { addDense, sparseDot, type Sparse } from '../model/sparse';
import type { Problem, Suspect } from './problem';
import type { Weights } from './weights';

// The deviations d are taken as Gaussian, and each blamed cause adds eeᵀ to their covariance K for each of its
// effects e. With W = K⁻¹, a fit keeps just enough of W to tell quickly what blaming any other cause would gain.

/** W less `weighed`·`weighed`ᵀ / `divisor`. */
type Correction = { readonly weighed: readonly number[]; readonly divisor: number };

export type Fit = {
  readonly problem: Problem;
  readonly weights: Weights;
  readonly blamed: readonly Suspect[];
  /** dᵀWd + ln det K + the charges: −2 ln of how likely this story is. Lower is better. */
  readonly cost: number;
  readonly corrections: readonly Correction[];
  /** Wd. */
  readonly misfit: readonly number[];
  /** eᵀWd for each effect. For a blamed cause this is the amount of that term. */
  readonly pulls: readonly number[];
  /** eᵀWf for each of the problem's pairs. */
  readonly overlaps: readonly number[];
};

export function blamelessFit(problem: Problem, weights: Weights): Fit {
  const { deviations, effects, pairs } = problem;
  const misfit = weights.weigh(deviations);
  return {
    problem,
    weights,
    blamed: [],
    cost: sparseDot(deviations, misfit) + weights.logDeterminant,
    corrections: [],
    misfit,
    pulls: effects.map((effect) => sparseDot(effect, misfit)),
    overlaps: pairs[0].map((later, at) => weights.overlap(effects[later], effects[pairs[1][at]])),
  };
}

function weighedBy({ weights, corrections }: Fit, effect: Sparse): number[] {
  const result = weights.weigh(effect).slice();
  for (const { weighed, divisor } of corrections)
    addDense(result, weighed, -sparseDot(effect, weighed) / divisor);
  return result;
}

/** Adds eeᵀ to K, or with `sign` −1 takes it away, by the Sherman–Morrison formula. */
function withEffect(fit: Fit, effect: Sparse, sign: number): Fit {
  const { effects, pairs } = fit.problem;
  const [later, earlier] = pairs;
  const weighed = weighedBy(fit, effect);
  const divisor = sign + sparseDot(effect, weighed);
  const pull = sparseDot(effect, fit.misfit);
  const shared = effects.map((other) => sparseDot(other, weighed));
  const [misfit, pulls, overlaps] = [fit.misfit.slice(), fit.pulls.slice(), fit.overlaps.slice()];
  addDense(misfit, weighed, -pull / divisor);
  addDense(pulls, shared, -pull / divisor);
  for (let at = overlaps.length - 1; at >= 0; at--)
    overlaps[at] -= (shared[later[at]] * shared[earlier[at]]) / divisor;
  const cost = fit.cost + Math.log(Math.abs(divisor)) - pull ** 2 / divisor;
  return { ...fit, cost, corrections: [...fit.corrections, { weighed, divisor }], misfit, pulls, overlaps };
}

/** Blames the suspect, or clears it if it is blamed. */
export function toggled(fit: Fit, suspect: Suspect): Fit {
  const sign = fit.blamed.includes(suspect) ? -1 : 1;
  const next = suspect.effects.reduce((so, effect) => withEffect(so, effect, sign), fit);
  const blamed = sign > 0 ? [...fit.blamed, suspect] : fit.blamed.filter((other) => other !== suspect);
  return { ...next, blamed, cost: next.cost + sign * suspect.cause.charge };
}

/** What `toggled` would add to the cost. It takes the same steps, but only among the suspect's own terms. */
export function costOfToggling(fit: Fit, suspect: Suspect): number {
  const { cause, effects, firstTerm, firstPair } = suspect;
  const sign = fit.blamed.includes(suspect) ? -1 : 1;
  const count = effects.length;
  const pulls = fit.pulls.slice(firstTerm, firstTerm + count);
  const overlaps = fit.overlaps.slice(firstPair, firstPair + (count * (count + 1)) / 2);
  let cost = sign * cause.charge;
  for (let term = count - 1; term >= 0; term--) {
    const row = (term * (term + 1)) / 2;
    const divisor = sign + overlaps[row + term];
    cost += Math.log(sign * divisor) - (pulls[term] * pulls[term]) / divisor;
    for (let i = 0, pair = 0; i < term; i++) {
      const factor = overlaps[row + i] / divisor;
      pulls[i] -= factor * pulls[term];
      for (let j = 0; j <= i; j++) overlaps[pair++] -= factor * overlaps[row + j];
    }
  }
  return cost;
}

/** The amount of a suspect's first term, in typical sizes, as it is or as it would be once blamed. */
export const amountOf = (fit: Fit, suspect: Suspect): number =>
  fit.pulls[suspect.firstTerm] / (fit.blamed.includes(suspect) ? 1 : 1 + fit.overlaps[suspect.firstPair]);
