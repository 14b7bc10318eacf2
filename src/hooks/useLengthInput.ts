import { useController } from 'react-hook-form';
import { useWords } from '../context/WordsContext';
import type { LengthField } from '../utils/project/lengthEdit';
import { unlessUnchanged, type InputProblem } from '../utils/project/typedInput';
import { describeRefusedText } from '../utils/words/inputProblem';
import type { LengthForm } from './useLengthForm';

export type LengthInput = {
  readonly error: string | undefined;
  /** The last text that was refused, and why. */
  readonly refusal: { readonly text: string; readonly problem: InputProblem } | null;
  /** What the box's text means, or null while it means nothing. */
  readonly typedMm: number | null;
  /** The text is not what is stored, so a verdict on the stored value would mislead. */
  readonly isUnsaved: boolean;
  /** Ends the edit, or tries a failed write again. */
  readonly submit: () => void;
  readonly props: {
    readonly value: string;
    readonly onChangeText: (text: string) => void;
    readonly onBlur: () => void;
    readonly inputMode: 'decimal';
  };
};

/** One box of a `LengthForm`. A keystroke renders only the component that calls this. */
export function useLengthInput<T extends number | null>(
  form: LengthForm,
  name: string,
  given: Omit<LengthField<T>, 'unit'>,
): LengthInput {
  const words = useWords();
  const { t, length, unit } = words;
  const { saved } = given;
  const field = { ...given, unit, read: unlessUnchanged(saved, given.read) };
  const box = useController({ control: form.control, name });
  const draft = box.field.value ?? null;
  const typed = draft === null ? { value: saved } : field.read(draft, unit);
  const savedText = saved === null ? '' : length(saved, 'typed');

  const { type: trouble, message: text = '' } = box.fieldState.error ?? {};
  const problem = trouble === 'refused' ? field.read(text, unit).problem : undefined;
  const reason =
    trouble === 'failed' ? t('input.notSaved') : problem && describeRefusedText(text, problem, words);

  const type = (next: string): void => form.type(name, field, next);
  return {
    error: reason && saved !== null ? t('input.kept', { problem: reason, saved: savedText }) : reason,
    refusal: problem ? { text, problem } : null,
    typedMm: typed.problem ? null : typed.value,
    isUnsaved: typed.problem !== undefined || typed.value !== saved,
    submit: form.submit,
    props: { value: draft ?? savedText, onChangeText: type, onBlur: form.finish, inputMode: 'decimal' },
  };
}
