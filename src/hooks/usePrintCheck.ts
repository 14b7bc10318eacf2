import { useState } from 'react';
import { useWords } from '../context/WordsContext';
import { parseLength } from '../utils/length/parseLength';
import { MM_PER } from '../utils/length/units';
import { checkPrint } from '../utils/strip/printCheck';
import { describeInputProblem } from '../utils/words/inputProblem';
import { describePrintCheck, LINE_LENGTHS, type PrintVerdict } from '../utils/words/printCheck';
import { useOpenProject } from './useProject';

/** What the measured sheet says at its top right: nothing, the present correction or an earlier one. */
export const STAMPS = ['none', 'present', 'other'] as const;
type Stamp = (typeof STAMPS)[number];

export type PrintCheckForm = {
  readonly stamp: Stamp | null;
  readonly setStamp: (stamp: Stamp) => void;
  readonly text: string;
  readonly setText: (text: string) => void;
  readonly finishTyping: () => void;
  /** By Done or a fraction key. Until then the box, and not the result, must stay in sight. */
  readonly submit: (text: string) => void;
  readonly isSubmitted: boolean;
  readonly error: string | undefined;
  /** A reading that cannot be judged until the sheet is chosen. */
  readonly needsStamp: boolean;
  readonly verdict: PrintVerdict | null;
  /** The scale to offer in place of the present one. */
  readonly newScale: number | null;
};

/** A shorter text may still be on its way to a reading, and gets no error yet. */
const FULL_READING_LENGTH = 3;
/** A true reading in inches begins so, and alone that would fail the print. */
const RULER_WHOLE_INCHES = String(Math.floor(LINE_LENGTHS.rulerMm / MM_PER.in));

export function usePrintCheck(presentScale: number): PrintCheckForm {
  const project = useOpenProject(({ circumferenceMm, toleranceMm, paper }) => ({
    circumferenceMm,
    toleranceMm,
    paper,
  }));
  const words = useWords();
  const [text, setText] = useState('');
  const [isEntered, setEntered] = useState(false);
  const [isSubmitted, setSubmitted] = useState(false);
  // With a correction set there is no default, because a wrong guess would apply it twice.
  const [chosenStamp, setStamp] = useState<Stamp | null>(null);
  const stamp = presentScale === 1 ? 'none' : chosenStamp;

  const parsed = parseLength(text, words.unit);
  const sheet = { ...project, presentScale, stampedScale: stamp === 'present' ? presentScale : 1 };
  const awaitsFraction = !isEntered && words.unit === 'in' && text.trim() === RULER_WHOLE_INCHES;
  const check = parsed.kind === 'length' && !awaitsFraction ? checkPrint(parsed.valueMm, sheet) : null;
  const judged = stamp === 'none' || stamp === 'present' ? check : null;
  const problem =
    parsed.kind === 'invalid'
      ? describeInputProblem(parsed.problem, words)
      : words.t('strip.check.neitherLine', LINE_LENGTHS);
  return {
    stamp,
    setStamp,
    text,
    setText: (typed) => {
      setText(typed);
      setSubmitted(false);
      setEntered(typed.trim().length >= FULL_READING_LENGTH);
    },
    finishTyping: () => setEntered(true),
    submit: (whole) => {
      setText(whole);
      setEntered(true);
      setSubmitted(true);
    },
    isSubmitted,
    error: isEntered && parsed.kind !== 'empty' && !check ? problem : undefined,
    needsStamp: check !== null && stamp === null,
    verdict: judged && describePrintCheck(judged, sheet, words),
    newScale: judged?.remedy && 'scale' in judged.remedy ? judged.remedy.scale : null,
  };
}
