import type { Evidence } from '../evidence';
import { perfectBall, surveyOf, type Ball, type Survey } from '../model/ball';
import { ballCauses } from '../model/ballCauses';
import type { Cause, Term } from '../model/cause';
import { ORDINARY, readingVarianceOf, scatterOf, type Hand } from '../model/hands';
import { pinCauses } from '../model/pinCauses';
import { addSparse, sparseDot, withoutBelow, type Sparse } from '../model/sparse';
import { tapeCauses } from '../model/tapeCauses';
import { blamelessFit, toggled, type Fit } from './fit';
import { OTHER_HANDS } from './otherHands';
import { effectOfTerm, problemNear, type Problem } from './problem';
import { descend, search } from './search';
import { weightsOf, type Weights } from './weights';

/** The slopes are taken afresh while they miss the rows by more than this in all, which is lost in their scatter. */
const BEND_MM = 0.7;
/** Enough for a pin that is off by a whole segment. */
const MAX_PASSES = 5;
/** Everyday scatter that changes a row by less is left out. Size and shape then touch only the long rows, which is much faster. */
const FAINT_MM = 0.14;
/** Reading a row again does no harm and a long move may, so the pin has to be clearly the likelier story. */
const FAR_PIN_MARGIN = 2;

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

/** A pin far along its line stretches its segments in a way that no slope shows, so a lone height is tried as that too. */
function withFarPin(fit: Fit, causes: readonly Cause[], evidence: Evidence): Fit {
  const stray = fit.blamed.find(({ cause }) => cause.kind === 'reading' && cause.row.kind === 'height');
  if (stray?.cause.kind !== 'reading') return fit;
  const { pins } = stray.cause.row;
  const far = fit.problem.suspects.find(({ cause }) => cause.kind === 'pin' && cause.pin === pins[1]);
  if (!far || fit.blamed.includes(far)) return fit;
  const rival = settled(toggled(toggled(fit, stray), far), causes, evidence);
  return rival.cost + FAR_PIN_MARGIN < fit.cost ? rival : fit;
}

/** How far the problem's straight lines miss the true rows of a ball. */
function bendOf(problem: Problem, ball: Ball, truth: Survey, { observations }: Evidence): number {
  const misses = observations.map(({ deviationMm }, at) => deviationMm - truth.deviationsMm[at]);
  addSparse(misses, problem.deviations, -1);
  ball.forEach(
    (amountMm, slot) => amountMm !== 0 && addSparse(misses, problem.survey.slopes[slot], amountMm),
  );
  return Math.hypot(...misses);
}

export function explain(evidence: Evidence): Explanation {
  const causes = [...pinCauses(evidence), ...ballCauses(evidence), ...tapeCauses(evidence)];
  const perfect = perfectBall(evidence.division);
  const survey = surveyOf(perfect, evidence);
  const problem = problemNear(perfect, survey, causes, evidence);

  const explainBy = (hand: Hand, find: (weights: Weights) => Fit): Explanation => {
    const scatter = scatterOf(hand, evidence);
    const effects = scatter.map((term) => withoutBelow(FAINT_MM, effectOfTerm(term, survey)));
    const weights = weightsOf(evidence.observations.length, readingVarianceOf(hand, evidence), effects);
    const fit = withFarPin(settled(find(weights), causes, evidence), causes, evidence);
    return { fit, hand, ball: withShifts(slipsOf(fit, evidence), scatter, effects, fit) };
  };

  const usual = explainBy(ORDINARY, (weights) => search(blamelessFit(problem, weights)));
  // Each hand takes a fit of its own, so it is tried only where the best story so far points to it.
  return OTHER_HANDS.reduce((best, { hand, isWorthTrying }) => {
    if (!isWorthTrying(best.fit)) return best;
    const rival = explainBy(hand, (weights) => descend(blamelessFit(best.fit.problem, weights)));
    return rival.fit.cost + hand.charge < best.fit.cost + best.hand.charge ? rival : best;
  }, usual);
}
