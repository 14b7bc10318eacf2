import { useState } from 'react';
import { useWords } from '../context/WordsContext';
import type { Step } from '../utils/divisions/definition';
import type { StepFocus } from '../utils/globe/stepScene';
import { isForOldSize, restoreOldTicks, settleOldTicks } from '../utils/project/checklistEdits';
import { setStep } from '../utils/project/edits';
import { useDivision, useOpenEdit, useOpenProject } from './useProject';

export type StepState = {
  readonly step: Step;
  readonly isDone: boolean;
  /** The size that it was ticked at, if the ball has another now. */
  readonly oldSizeMm: number | undefined;
};

export type Checklist = {
  readonly states: readonly StepState[];
  /** What the globe shows. Null once every step is done. */
  readonly focus: StepFocus | null;
  /** Whether the maker has ticked or looked at a step since the checklist opened. */
  readonly hasMovedOn: boolean;
  readonly show: (focus: StepFocus) => void;
  readonly tick: (step: Step, isDone: boolean) => void;
  readonly keepOldTicks: () => void;
  readonly dropOldTicks: () => void;
};

/** The last step that the maker ticked or looked at, and whether they asked to see it. */
type Place = StepFocus & { readonly isHeld: boolean };

/** Work goes on from the last tick, so that a step left out does not pull the list back to it. */
function focusFrom(place: Place | null, states: readonly StepState[]): StepFocus | null {
  if (place?.isHeld) return place;
  const start = place
    ? states.findIndex(({ step }) => step === place.step)
    : states.map(({ isDone }) => isDone).lastIndexOf(true) + 1;
  const next = [...states.slice(start), ...states].find(({ isDone }) => !isDone);
  return next ? { step: next.step, wrap: null } : null;
}

export function useChecklist(): Checklist {
  const { t } = useWords();
  const { steps } = useDivision();
  const ticks = useOpenProject((project) => project.checklist);
  const circumferenceMm = useOpenProject((project) => project.circumferenceMm);
  const edit = useOpenEdit();
  const [place, setPlace] = useState<Place | null>(null);
  const states = steps.map((step): StepState => {
    const tick = ticks.find(({ stepKey }) => stepKey === step.key);
    const oldSizeMm = tick && isForOldSize(tick, circumferenceMm) ? tick.circumferenceMm : undefined;
    return { step, isDone: tick?.done === true, oldSizeMm };
  });

  return {
    states,
    focus: focusFrom(place, states),
    hasMovedOn: place !== null,
    show: (focus) => setPlace({ ...focus, isHeld: true }),
    tick: (step, isDone) => {
      void edit(setStep(step.key, isDone));
      setPlace({ step, wrap: null, isHeld: false });
    },
    keepOldTicks: () => void edit(settleOldTicks(true)),
    dropOldTicks: () => {
      const count = states.filter(({ oldSizeMm }) => oldSizeMm !== undefined).length;
      setPlace(null);
      void edit(settleOldTicks(false), {
        message: t('steps.oldSize.unticked', { count }),
        undo: restoreOldTicks,
      });
    },
  };
}
