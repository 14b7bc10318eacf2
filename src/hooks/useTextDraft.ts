import { useRef, useState } from 'react';
import { useWords } from '../context/WordsContext';
import type { Typed } from '../utils/project/typedInput';
import { describeInputProblem } from '../utils/words/inputProblem';

export type TextDraft = {
  readonly field: {
    readonly value: string;
    readonly onChangeText: (text: string) => void;
    readonly error: string | undefined;
  };
  readonly submit: () => void;
};

/** Text with a Save button. It stays, with the reason, when it is invalid or the save fails. */
export function useTextDraft(
  initial: string,
  read: (text: string) => Typed<string>,
  save: (value: string) => Promise<boolean>,
  onSaved: () => void,
): TextDraft {
  const [text, setText] = useState(initial);
  const [error, setError] = useState<string>();
  const words = useWords();
  const isSaving = useRef(false);

  async function submit(): Promise<void> {
    const typed = read(text);
    if (typed.problem !== undefined) return setError(describeInputProblem(typed.problem, words));
    if (isSaving.current) return;
    isSaving.current = true;
    const isSaved = await save(typed.value);
    isSaving.current = false;
    if (isSaved) onSaved();
    else setError(words.t('input.notSaved'));
  }

  const onChangeText = (typed: string): void => {
    setText(typed);
    setError(undefined);
  };
  return { field: { value: text, onChangeText, error }, submit };
}
