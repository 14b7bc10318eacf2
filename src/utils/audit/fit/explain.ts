import { maxBy, sum } from '../../collections';
import type { Evidence } from '../evidence';
import { perfectBall, surveyOf, type Ball, type Survey } from '../model/ball';
import { ballCauses } from '../model/ballCauses';
import type { Cause, Term } from '../model/cause';
import { ORDINARY, readingVarianceOf, ROUGH, scatterOf, SHAKY, type Hand } from '../model/hands';
import { pinCauses } from '../model/pinCauses';
import { addSparse, sparseDot, type Sparse } from '../model/sparse';
import { tapeCauses } from '../model/tapeCauses';
import { blamelessFit, toggled, type Fit } from './fit';
import { effectOfTerm, problemNear, type Problem } from './problem';
import { descend, search } from './search';
import { weightsOf, type Weights } from './weights';

/** The slopes are taken afresh while they miss a row by more than this, which is lost in a reading's scatter. */
const BEND_MM = 0.4;
/** Enough for a pin that is off by a whole segment. */
const MAX_PASSES = 5;
/** So many pins are blamed that the maker's hand may be a simpler story. */
const PINS_TO_SUSPECT_HAND = 5;

/** The likeliest story of a ball. */
export type Explanation = {
  readonly fit: Fit;
  readonly hand: Hand;
  /** The best estimate of the ball, slips and everyday scatter together. */
  readonly ball: Ball;
};

export const causesOf = ({ fit }: Explanation): Cause[] => fit.blamed.map(({ cause }) => cause);

export const isBlamed = (explanation: Explanation, kind: Cause['kind']): boolean =>
  causesOf(explanation).some((cause) => cause.kind === kind);

function withShifts(ball: Ball, terms: readonly Term[], effects: readonly Sparse[], fit: Fit): Ball {
  const shifted = [...ball];
  terms.forEach((term, at) => {
    if ('shift' in term) addSparse(shifted, term.shift, sparseDot(effects[at], fit.misfit));
  });
  return shifted;
}

/** The ball as the blamed causes alone would leave it. */
const slipsOf = (fit: Fit, { division }: Evidence): Ball =>
  fit.blamed.reduce<Ball>(
    (ball, { cause, effects }) => withShifts(ball, cause.terms, effects, fit),
    perfectBall(division),
  );

function blaming(causes: readonly Cause[], start: Fit): Fit {
  return start.problem.suspects.filter(({ cause }) => causes.includes(cause)).reduce(toggled, start);
}

/** A pin that is far off bends its rows, so the problem is set up again around it until the slopes hold. */
function settled(start: Fit, causes: readonly Cause[], evidence: Evidence): Fit {
  let fit = start;
  for (let pass = 1; pass < MAX_PASSES && fit.blamed.length > 0; pass++) {
    const ball = slipsOf(fit, evidence);
    const survey = surveyOf(ball, evidence);
    if (bendOf(fit.problem, ball, survey, evidence) < BEND_MM) break;
    const blamed = fit.blamed.map(({ cause }) => cause);
    const problem = problemNear(ball, survey, causes, evidence);
    fit = descend(blaming(blamed, blamelessFit(problem, fit.weights)));
  }
  return fit;
}

/** How far the problem's straight lines miss the true rows of a ball. */
function bendOf(problem: Problem, ball: Ball, truth: Survey, { observations }: Evidence): number {
  const misses = observations.map(({ deviationMm }, at) => deviationMm - truth.deviationsMm[at]);
  addSparse(misses, problem.deviations, -1);
  ball.forEach(
    (amountMm, slot) => amountMm !== 0 && addSparse(misses, problem.survey.slopes[slot], amountMm),
  );
  return Math.max(...misses.map(Math.abs));
}

/** Whether the readings are farther from the fitted ball than this hand would leave them. */
function isLoose({ fit, hand }: Explanation, evidence: Evidence): boolean {
  const strays = fit.blamed.filter(({ cause }) => cause.kind === 'reading');
  const expected = sum(
    fit.problem.suspects.map(({ cause, effects, firstPair }) =>
      cause.kind === 'reading' ? fit.overlaps[firstPair] / effects[0].by[0] ** 2 : 0,
    ),
  );
  return strays.length > 1 || sum(fit.misfit.map((value) => value ** 2)) > 1.2 * expected;
}

export function explain(evidence: Evidence): Explanation {
  const causes = [...pinCauses(evidence), ...ballCauses(evidence), ...tapeCauses(evidence)];
  const perfect = perfectBall(evidence.division);
  const survey = surveyOf(perfect, evidence);
  const problem = problemNear(perfect, survey, causes, evidence);

  const explainBy = (hand: Hand, find: (weights: Weights) => Fit): Explanation => {
    const scatter = scatterOf(hand, evidence);
    const effects = scatter.map((term) => effectOfTerm(term, survey));
    const weights = weightsOf(evidence.observations.length, readingVarianceOf(hand, evidence), effects);
    const fit = settled(find(weights), causes, evidence);
    return { fit, hand, ball: withShifts(slipsOf(fit, evidence), scatter, effects, fit) };
  };

  const usual = explainBy(ORDINARY, (weights) => search(blamelessFit(problem, weights)));
  const others = [
    ...(isLoose(usual, evidence) ? [SHAKY] : []),
    ...(usual.fit.blamed.length >= PINS_TO_SUSPECT_HAND ? [ROUGH] : []),
  ].map((hand) => explainBy(hand, (weights) => descend(blamelessFit(usual.fit.problem, weights))));
  return maxBy([usual, ...others], ({ fit, hand }) => -(fit.cost + hand.charge));
}
