import { stageOf } from '../audit/evidence';
import type { Move } from '../audit/findings';
import { headingOf } from '../audit/heading';
import type { Readings } from '../audit/readings';
import { pinNamed } from '../divisions/pins';
import { divisionOf } from '../divisions/table';
import { magnitude } from '../geometry/vector';
import { twoSentences, type Advice } from './adviceText';
import { joined } from './names';
import type { Words } from './words';

export function amountOf(
  move: Move,
  readings: Readings,
  { t }: Words,
): { pin: string; length: number; heading: string } {
  const division = divisionOf(readings.division);
  const heading = headingOf(pinNamed(move.pin, division), move.moveMm, division, stageOf(readings));
  return {
    pin: move.pin,
    length: magnitude(move.moveMm),
    heading:
      heading.kind === 'toward'
        ? t('advice.heading.toward', heading)
        : t(`advice.heading.${heading.kind}`, heading),
  };
}

function byTape({ pin, target }: Move, { t, length: shown }: Words): string {
  const { from, lengthMm: length } = target.tapes[0];
  if (target.by !== 'two-pins') return t(`advice.step.${target.by}`, { pin, length, from });
  const { from: other, lengthMm: otherLength } = target.tapes[1];
  return shown(length) === shown(otherLength)
    ? t('advice.step.equal', { pin, length, from, other })
    : t('advice.step.unequal', { pin, length, from, other, otherLength });
}

function areAlike({ target: a }: Move, { target: b }: Move): boolean {
  const [[first], [second]] = [a.tapes, b.tapes];
  return (
    a.by === 'line' && b.by === 'line' && first.from === second.from && first.lengthMm === second.lengthMm
  );
}

/** In order, with neighbours that slide along their lines to one length put together. */
function runsOf(moves: readonly Move[]): Move[][] {
  const runs: Move[][] = [];
  for (const move of moves) {
    const run = runs.at(-1);
    if (run && areAlike(run[0], move)) run.push(move);
    else runs.push([move]);
  }
  return runs;
}

function stepFor(
  run: readonly Move[],
  hasOthers: boolean,
  readings: Readings,
  words: Words,
): Advice['steps'][number] {
  const [move] = run;
  const pins = run.map(({ pin }) => pin);
  if (run.length > 1) {
    const { from, lengthMm: length } = move.target.tapes[0];
    return { pins, text: words.t('advice.step.lines', { pins: joined(pins, words), length, from }) };
  }
  // A lone move has its amount in the headline.
  const amount = hasOthers ? words.t('advice.step.amount', amountOf(move, readings, words)) : undefined;
  return { pins, text: twoSentences(byTape(move, words), amount, words) };
}

/** The moves in order, as tape lengths. */
export const stepsFor = (moves: readonly Move[], readings: Readings, words: Words): Advice['steps'] =>
  runsOf(moves).map((run) => stepFor(run, moves.length > 1, readings, words));
