import type { Evidence } from '../evidence';
import { effectOf, type Ball, type Survey } from '../model/ball';
import type { Cause, Term } from '../model/cause';
import { addSparse, sparseOf, type Sparse } from '../model/sparse';

/** A cause with the effect of each of its terms on the filled rows. */
export type Suspect = {
  readonly cause: Cause;
  readonly effects: readonly Sparse[];
  /** Where its terms start among those of all suspects, and where its pairs of terms do. */
  readonly firstTerm: number;
  readonly firstPair: number;
};

/** The audit as a linear problem, which holds near one ball. */
export type Problem = {
  readonly survey: Survey;
  /** The readings' deviations, less the part that the slopes cannot follow. */
  readonly deviations: Sparse;
  readonly suspects: readonly Suspect[];
  /** Those of all suspects, in order. */
  readonly effects: readonly Sparse[];
  /** Each suspect's terms taken two at a time, as indices into `effects`: (0,0), (1,0), (1,1), (2,0) and so on. */
  readonly pairs: readonly [later: readonly number[], earlier: readonly number[]];
};

export const effectOfTerm = (term: Term, survey: Survey): Sparse =>
  'error' in term ? term.error : effectOf(term.shift, survey);

export function problemNear(
  ball: Ball,
  survey: Survey,
  causes: readonly Cause[],
  evidence: Evidence,
): Problem {
  const deviations = evidence.observations.map(
    ({ deviationMm }, at) => deviationMm - survey.deviationsMm[at],
  );
  ball.forEach((amountMm, slot) => amountMm !== 0 && addSparse(deviations, survey.slopes[slot], amountMm));

  const suspects: Suspect[] = [];
  const effects: Sparse[] = [];
  const pairs: [number[], number[]] = [[], []];
  for (const cause of causes) {
    const own = cause.terms.map((term) => effectOfTerm(term, survey));
    if (own.every(({ at }) => at.length === 0)) continue;
    const firstTerm = effects.length;
    suspects.push({ cause, effects: own, firstTerm, firstPair: pairs[0].length });
    for (let later = 0; later < own.length; later++) {
      effects.push(own[later]);
      for (let earlier = 0; earlier <= later; earlier++) {
        pairs[0].push(firstTerm + later);
        pairs[1].push(firstTerm + earlier);
      }
    }
  }
  return { survey, deviations: sparseOf(deviations), suspects, effects, pairs };
}
