import { useSyncExternalStore } from 'react';
import { useWords } from '../context/WordsContext';
import type { LengthField } from '../utils/project/lengthEdit';
import { unlessUnchanged, type InputProblem } from '../utils/project/typedInput';
import { describeRefusedText } from '../utils/words/inputProblem';
import type { LengthForm } from './useLengthForm';

export type LengthInput = {
  readonly error: string | undefined;
  /** The last text that was refused, and why. */
  readonly refusal: { readonly text: string; readonly problem: InputProblem } | null;
  /** What the box's text means at this moment: undefined if nothing, and null if it is an empty reading. */
  readonly readTyped: () => number | null | undefined;
  /** Ends the edit, or tries a failed write again. */
  readonly submit: () => void;
  readonly text: {
    readonly readText: () => string;
    readonly subscribe: (onChange: () => void) => () => void;
  };
  readonly props: {
    readonly onChangeText: (text: string) => void;
    readonly onBlur: () => void;
    readonly inputMode: 'decimal';
  };
};

/** One box of a `LengthForm`. A keystroke renders only what subscribes to the text. */
export function useLengthInput<T extends number | null>(
  form: LengthForm,
  name: string,
  given: Omit<LengthField<T>, 'unit'>,
): LengthInput {
  const words = useWords();
  const { t, length, unit } = words;
  const { saved } = given;
  const field = { ...given, unit, read: unlessUnchanged(saved, given.read) };
  const savedText = saved === null ? '' : length(saved, 'typed');
  const subscribe = (onChange: () => void): (() => void) => form.subscribe(name, onChange);

  const { type: trouble, message: text = '' } =
    useSyncExternalStore(subscribe, () => form.errorOf(name)) ?? {};
  const problem = trouble === 'refused' ? field.read(text, unit).problem : undefined;
  const reason =
    trouble === 'failed' ? t('input.notSaved') : problem && describeRefusedText(text, problem, words);

  const type = (next: string): void => form.type(name, field, next);
  return {
    error: reason && saved !== null ? t('input.kept', { problem: reason, saved: savedText }) : reason,
    refusal: problem ? { text, problem } : null,
    readTyped: () => {
      const draft = form.draftOf(name);
      const typed = draft === undefined ? { value: saved } : field.read(draft, unit);
      return typed.problem ? undefined : typed.value;
    },
    submit: form.submit,
    text: { subscribe, readText: () => form.draftOf(name) ?? savedText },
    props: { onChangeText: type, onBlur: form.finish, inputMode: 'decimal' },
  };
}
