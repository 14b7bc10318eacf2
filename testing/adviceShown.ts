import { assess } from '../src/utils/audit/assess';
import { evaluateAudit } from '../src/utils/audit/evaluate';
import type { Finding } from '../src/utils/audit/findings';
import type { Readings } from '../src/utils/audit/readings';
import { adviceFor, conclusionOf } from '../src/utils/words/advice';
import type { Words } from '../src/utils/words/words';
import { english } from './words';

type Shown = { findings: readonly Finding[]; summary: string; tone: string; cards: string[] };

/** What the audit says of these readings once every pair is confirmed. A card is its headline, steps and detail. */
export function adviceShown(readings: Readings, words: Words = english): Shown {
  const assessment = assess(readings);
  const { status } = evaluateAudit(readings, Array(6).fill(true));
  const { text: summary, tone } = conclusionOf(assessment, status, words);
  const cards = assessment.findings.map((finding) => {
    const { headline, steps, detail } = adviceFor(finding, readings, status, words);
    return [headline, ...steps.map(({ text }) => text), detail].join('\n');
  });
  return { findings: assessment.findings, summary, tone, cards };
}
