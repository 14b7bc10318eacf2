import type { Cause } from '../model/cause';
import { amountOf, costOfToggling, toggled, type Fit } from './fit';
import type { Suspect } from './problem';

/** Bounds the time spent on readings that make no sense. A real ball is explained in far fewer steps. */
const MAX_STEPS = 24;
/** Smaller gains are float noise, and could make the search go round in circles. */
const LEAST_GAIN = 1e-3;
/** Where more causes than this are blamed, swapping one for another hardly changes the estimate. */
const MOST_CAUSES_TO_SWAP = 3;

/** Together these two could mimic almost any error that grows with length, so they are never both blamed. */
const EXCLUDES: Partial<Record<Cause['kind'], Cause['kind']>> = {
  circumference: 'tape-zero',
  'tape-zero': 'circumference',
};

function makesSense(fit: Fit, suspect: Suspect): boolean {
  const { kind, within } = suspect.cause;
  if (fit.blamed.some(({ cause }) => cause.kind === EXCLUDES[kind])) return false;
  return !within || (amountOf(fit, suspect) >= within[0] && amountOf(fit, suspect) <= within[1]);
}

function bestToggle(fit: Fit, barred: readonly Suspect[]): Suspect | undefined {
  let best: Suspect | undefined;
  let bestCost = -LEAST_GAIN;
  for (const suspect of fit.problem.suspects) {
    const cost = costOfToggling(fit, suspect);
    if (!(cost < bestCost) || barred.includes(suspect)) continue;
    if (!fit.blamed.includes(suspect) && !makesSense(fit, suspect)) continue;
    best = suspect;
    bestCost = cost;
  }
  return best;
}

/** Blames or clears one cause at a time, for as long as that lowers the cost. */
export function descend(start: Fit, barred: readonly Suspect[] = []): Fit {
  let fit = start;
  for (let step = 0; step < MAX_STEPS; step++) {
    const suspect = bestToggle(fit, barred);
    if (!suspect) break;
    fit = toggled(fit, suspect);
  }
  return fit;
}

/** The best story that does without one of the blamed causes. */
export const rivalWithout = (fit: Fit, suspect: Suspect): Fit => descend(toggled(fit, suspect), [suspect]);

/** Descends, then tries doing without each cause in turn, since the first to be blamed may have been a lucky guess. */
export function search(start: Fit): Fit {
  const first = descend(start);
  const doubted = first.blamed.length > MOST_CAUSES_TO_SWAP ? first.blamed.slice(0, 1) : first.blamed;
  return doubted.reduce((best, suspect) => {
    if (!best.blamed.includes(suspect)) return best;
    const rival = rivalWithout(best, suspect);
    return rival.cost < best.cost ? rival : best;
  }, first);
}
