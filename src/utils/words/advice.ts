import type { Assessment } from '../audit/assess';
import type { AuditStatus } from '../audit/evaluate';
import { movesOf, type Finding } from '../audit/findings';
import type { Readings } from '../audit/readings';
import { rowAt } from '../divisions/rows';
import { divisionOf } from '../divisions/table';
import { ambiguityText, hasBlanks, rereadingText, sectionNames } from './adviceMeasuring';
import { moveAdvice } from './adviceMoves';
import { twoSentences, type Advice, type AdviceText } from './adviceText';
import { rowName } from './names';
import type { Words } from './words';

export type Conclusion = { readonly text: string; readonly tone: 'pass' | 'caution' | 'neutral' };

function roundnessText(
  { spreadMm: spread, girths }: Finding & { kind: 'roundness' },
  readings: Readings,
  words: Words,
): AdviceText {
  const { t } = words;
  const nameOf = (index: number): string =>
    rowName(rowAt(divisionOf(readings.division), 'girth', index), words);
  const where = girths
    ? t('advice.roundness.which', { longest: nameOf(girths.longest), shortest: nameOf(girths.shortest) })
    : t('advice.roundness.slanted');
  const next = t(
    girths && hasBlanks('girth', readings) ? 'advice.roundness.confirm' : 'advice.roundness.reshape',
  );
  return {
    headline: t(girths ? 'advice.roundness.headline' : 'advice.roundness.slantedHeadline', { spread }),
    detail: twoSentences(where, next, words),
  };
}

function textOf(
  finding: Exclude<Finding, { kind: 'pin' | 'ring' | 'drift' }>,
  readings: Readings,
  words: Words,
): AdviceText {
  const { t } = words;
  switch (finding.kind) {
    case 'reading':
      return rereadingText(finding, readings, words);
    case 'ambiguous':
      return ambiguityText(finding, readings, words);
    case 'roundness':
      return roundnessText(finding, readings, words);
    case 'circumference':
      return {
        headline: t('advice.circumference.headline', { implied: finding.impliedMm }),
        detail: t('advice.circumference.detail', { entered: readings.circumferenceMm }),
      };
    case 'chords':
      return {
        headline: t('advice.chords.headline'),
        detail: t('advice.chords.detail', { sections: sectionNames(finding.rows, words) }),
      };
    case 'tape-zero':
      return {
        headline: t('advice.tapeZero.headline'),
        detail: t(finding.offsetMm > 0 ? 'advice.tapeZero.over' : 'advice.tapeZero.under', {
          length: Math.abs(finding.offsetMm),
        }),
      };
    case 'unexplained':
      return { headline: t('advice.unexplained.headline'), detail: t('advice.unexplained.detail') };
  }
}

/** A finding in bench words. */
export function adviceFor(finding: Finding, readings: Readings, status: AuditStatus, words: Words): Advice {
  if (finding.kind === 'pin' || finding.kind === 'ring' || finding.kind === 'drift')
    return moveAdvice(finding, readings, status, words);
  return { ...textOf(finding, readings, words), steps: [], isOptional: false };
}

/** The worst that the readings show, if they show anything that has to be dealt with. */
function troubleIn(
  { findings, pinBeyondTolerance: beyond, hasOutliers }: Assessment,
  { t }: Words,
): string | undefined {
  if (beyond) {
    const key = hasOutliers ? 'advice.conclusion.beyond' : 'advice.conclusion.beyondThoughPassing';
    return t(key, { pin: beyond.pin, length: beyond.offMm });
  }
  if (hasOutliers) return t('advice.conclusion.flagged');
  return findings.some((finding) => movesOf(finding).length === 0)
    ? t('advice.conclusion.faultThoughPassing')
    : undefined;
}

/** The lead of the summary and of the stage prompt, in one or two sentences. */
export function conclusionOf(assessment: Assessment, status: AuditStatus, words: Words): Conclusion {
  const { t } = words;
  const { findings, withinMm, isObiUnchecked } = assessment;
  const unchecked = isObiUnchecked ? t('advice.conclusion.obiUnchecked') : undefined;
  const within = withinMm === null ? undefined : t('advice.conclusion.within', { length: withinMm });
  const trouble = troubleIn(assessment, words);
  if (trouble) {
    const more = unchecked ?? (assessment.pinBeyondTolerance ? undefined : within);
    return { text: twoSentences(trouble, more, words), tone: 'caution' };
  }

  const isComplete = status === 'Complete';
  if (within) {
    const next = t(findings.length > 0 ? 'advice.conclusion.touchUp' : 'advice.conclusion.nothing');
    return { text: twoSentences(within, isComplete ? next : undefined, words), tone: 'pass' };
  }
  if (isComplete || findings.length > 0)
    return { text: twoSentences(t('advice.conclusion.passing'), unchecked, words), tone: 'neutral' };
  const waiting = t('advice.conclusion.waiting');
  const [first, second] = unchecked ? [waiting, unchecked] : [t('advice.conclusion.nothingSoFar'), waiting];
  return { text: twoSentences(first, second, words), tone: 'neutral' };
}
