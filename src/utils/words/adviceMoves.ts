import type { AuditStatus } from '../audit/evaluate';
import { stageOf } from '../audit/evidence';
import { movesOf, type Finding, type Move } from '../audit/findings';
import { headingOf } from '../audit/heading';
import type { Readings } from '../audit/readings';
import { maxBy } from '../collections';
import { pinNamed } from '../divisions/pins';
import { divisionOf } from '../divisions/table';
import { magnitude } from '../geometry/vector';
import { lengthOf } from '../length/share';
import { twoSentences, type Advice, type AdviceText } from './adviceText';
import { joined, pinWithColor } from './names';
import type { Words } from './words';

type MoveFinding = Extract<Finding, { kind: 'pin' | 'ring' | 'drift' }>;

/** A ring is put down to the C/6 rule if its error is within this share of that rule's. */
const LIKE_TRADITIONAL = 0.3;

function amountOf(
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

function ringText(
  { moves, awayMm }: MoveFinding & { kind: 'ring' },
  pins: string,
  readings: Readings,
  words: Words,
): AdviceText {
  const { t } = words;
  const division = divisionOf(readings.division);
  const { obiPins, edgeShare, rulesOfThumb } = division;
  const length = Math.abs(awayMm);
  const detail = t('advice.ring.detail', { pins });
  if (obiPins.includes(pinNamed(moves[0].pin, division)))
    return { headline: t(awayMm > 0 ? 'advice.ring.obiHigh' : 'advice.ring.obiLow', { length }), detail };

  const headline = t(awayMm > 0 ? 'advice.ring.near' : 'advice.ring.far', { length, count: moves.length });
  if (!edgeShare || !rulesOfThumb) return { headline, detail };
  const shortMm = lengthOf(edgeShare, readings.circumferenceMm)
    .minus(lengthOf(rulesOfThumb.traditional, readings.circumferenceMm))
    .toNumber();
  const isTraditional = Math.abs(awayMm / shortMm - 1) < LIKE_TRADITIONAL;
  return {
    headline,
    detail: isTraditional ? twoSentences(t('advice.ring.traditional'), detail, words) : detail,
  };
}

function textOf(finding: MoveFinding, isOptional: boolean, readings: Readings, words: Words): AdviceText {
  const { t } = words;
  const moves = movesOf(finding);
  const division = divisionOf(readings.division);
  const pins = joined(
    moves.map(({ pin }) => pinWithColor(pinNamed(pin, division), words)),
    words,
  );
  const longest = amountOf(
    maxBy(moves, ({ moveMm }) => magnitude(moveMm)),
    readings,
    words,
  );
  if (isOptional) {
    const count = moves.length;
    return {
      headline:
        count > 1
          ? t('advice.optional.several', { count, length: longest.length })
          : t('advice.optional.pin', longest),
      detail: t('advice.optional.detail', { count, pins }),
    };
  }
  if (finding.kind === 'ring') return ringText(finding, pins, readings, words);
  if (finding.kind === 'drift')
    return { headline: t('advice.drift.headline', longest), detail: t('advice.drift.detail', { pins }) };
  if (!finding.followers)
    return { headline: t('advice.pin.headline', longest), detail: t('advice.pin.detail', { pins }) };
  return {
    headline: t('advice.south.headline', amountOf(finding, readings, words)),
    detail: t(`advice.south.${moves.length > 1 ? 'followedFar' : finding.followers}`, { pins }),
  };
}

export function moveAdvice(
  finding: MoveFinding,
  readings: Readings,
  status: AuditStatus,
  words: Words,
): Advice {
  const moves = movesOf(finding);
  const isOptional =
    status === 'Complete' && moves.every(({ moveMm }) => magnitude(moveMm) <= readings.toleranceMm);
  const steps = moves.map((move) => {
    // A lone move has its amount in the headline.
    const amount =
      moves.length > 1 ? words.t('advice.step.amount', amountOf(move, readings, words)) : undefined;
    return { pin: move.pin, text: twoSentences(byTape(move, words), amount, words) };
  });
  return { ...textOf(finding, isOptional, readings, words), steps, isOptional };
}
