import { useController } from 'react-hook-form';
import { useWords } from '../context/WordsContext';
import type { LengthField } from '../utils/project/lengthEdit';
import type { LengthForm } from './useLengthForm';

export type LengthInput = {
  readonly error: string | undefined;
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
  field: LengthField<T>,
): LengthInput {
  const { t, length } = useWords();
  const box = useController({ control: form.control, name });
  const draft = box.field.value ?? null;
  const problem = box.fieldState.error?.message;
  const { saved } = field;
  const typed = draft === null ? null : field.read(draft);
  const savedText = saved === null ? '' : length(saved, 'typed');
  const type = (text: string): void => form.type(name, field, text);
  return {
    error: problem && saved !== null ? t('input.kept', { problem, saved: savedText }) : problem,
    isUnsaved: typed !== null && (typed.problem !== undefined || typed.value !== saved),
    submit: () => {
      if (draft !== null && problem) type(draft);
      form.finish();
    },
    props: { value: draft ?? savedText, onChangeText: type, onBlur: form.finish, inputMode: 'decimal' },
  };
}
