import type { Finding } from '../audit/findings';
import { headingOf } from '../audit/heading';
import type { Readings } from '../audit/readings';
import { pairName, pinNamed } from '../divisions/pins';
import { rowAt } from '../divisions/rows';
import { divisionOf, type Division } from '../divisions/table';
import { magnitude, NORTH, poleOf } from '../geometry/vector';
import { toHalfMm } from '../length/decimal';
import { formatLength } from '../length/formatLength';

export type Advice = { readonly headline: string; readonly detail: string };

const MAX_OPTIONS_NAMED = 3;
const ROW_NOUNS = { girth: 'girth', height: 'height', pole: 'route', segment: 'segment', edge: 'edge' };

const about = (lengthMm: number): string => `about ${formatLength(Math.abs(lengthMm))}`;

function nameOf(finding: Finding, division: Division): string {
  switch (finding.kind) {
    case 'pin':
      return `${finding.pin} is misplaced`;
    case 'reading':
      return `${ROW_NOUNS[finding.row]} ${pairName(rowAt(division, finding.row, finding.index).pins)} was misread`;
    case 'circumference':
      return 'the circumference is off';
    case 'tape-zero':
      return 'the tape’s zero is off';
    case 'ring':
      return 'a whole ring of pins is off';
    default:
      return 'small errors add up along the obi';
  }
}

function ringAdvice(pins: readonly string[], awayMm: number, division: Division): Advice {
  const way = awayMm > 0 ? 'away from' : 'toward';
  if (pins.length === 10) {
    return {
      headline: `Move all ten ring pins ${about(awayMm)} ${way} their pole.`,
      detail: `${awayMm > 0 ? 'Pinning at C/6 puts them too close. ' : ''}Keep each on its line, then measure the edges again.`,
    };
  }
  const pole = poleOf(pinNamed(pins[0], division).point) === NORTH ? 'N' : 'S';
  return {
    headline: `Move ${pins.join(', ')} each ${about(awayMm)} ${way} ${pole}.`,
    detail: 'The whole ring is off by the same amount. Then measure its edges again.',
  };
}

/** A finding in bench words. */
export function adviceFor(finding: Finding, readings: Readings): Advice {
  const division = divisionOf(readings.division);
  switch (finding.kind) {
    case 'pin': {
      const heading = headingOf(pinNamed(finding.pin, division), finding.moveMm, division);
      return {
        headline: `Move ${finding.pin} ${about(magnitude(finding.moveMm))}, ${heading}.`,
        detail: `Then measure the rows that name ${finding.pin} again.`,
      };
    }
    case 'reading': {
      const name = pairName(rowAt(division, finding.row, finding.index).pins);
      const noun = ROW_NOUNS[finding.row];
      return {
        headline: `Measure ${name} again; the ${noun}s around it agree.`,
        detail: `No misplaced pin explains this ${noun}.`,
      };
    }
    case 'circumference':
      return {
        headline: `These readings fit a ${toHalfMm(finding.impliedMm)} mm ball.`,
        detail: `The project says ${readings.circumferenceMm} mm. Measure around the ball again.`,
      };
    case 'tape-zero':
      return {
        headline: 'Check where the tape’s zero is.',
        detail: `Every reading, long or short, is ${about(finding.offsetMm)} ${finding.offsetMm > 0 ? 'over' : 'under'}.`,
      };
    case 'ring':
      return ringAdvice(finding.pins, finding.awayMm, division);
    case 'drift':
      return {
        headline: `The errors add up: ${finding.pin} is ${about(finding.pastMm)} ${finding.pastMm > 0 ? 'past' : 'short of'} its place.`,
        detail: 'Set the obi pins again, each measured from E1 and not from its neighbour.',
      };
    case 'ambiguous': {
      const names = finding.options.map((option) =>
        option.map((part) => nameOf(part, division)).join(' and '),
      );
      const more = names.length > MAX_OPTIONS_NAMED ? ', or something else' : '';
      return {
        headline: 'More than one cause fits equally well.',
        detail: `Either ${names.slice(0, MAX_OPTIONS_NAMED).join(', or ')}${more}. Measure more before you move a pin.`,
      };
    }
    case 'unexplained':
      return {
        headline: 'No simple cause fits these readings.',
        detail: 'Measure the flagged rows again, and check that the ball is round.',
      };
  }
}
