import type { AuditStatus } from '../audit/evaluate';
import { movesOf, type Finding } from '../audit/findings';
import type { Readings } from '../audit/readings';
import { maxBy } from '../collections';
import { pinNamed } from '../divisions/pins';
import { divisionOf } from '../divisions/table';
import { magnitude } from '../geometry/vector';
import { lengthOf } from '../length/share';
import { amountOf, stepsFor } from './adviceSteps';
import { twoSentences, type Advice, type AdviceText } from './adviceText';
import { joined, pinWithColor } from './names';
import type { Words } from './words';

type MoveFinding = Extract<Finding, { kind: 'pin' | 'ring' | 'drift' }>;

/** A ring is put down to the C/6 rule if its error is within this share of that rule's. */
const LIKE_TRADITIONAL = 0.3;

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
  const steps = stepsFor(moves, readings, words);
  return { ...textOf(finding, isOptional, readings, words), steps, isOptional };
}
