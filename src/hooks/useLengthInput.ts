import { useContext, useRef } from 'react';
import { useController, useForm } from 'react-hook-form';
import { TypingContext } from '../context/OpenProjectContext';
import { useWords } from '../context/WordsContext';
import type { Typed } from '../utils/project/typedInput';
import { describeInputProblem } from '../utils/words/inputProblem';
import { useLatest } from './useLatest';
import { useOnLeave } from './useOnLeave';

/** A pause this long saves a value that looks finished, so that the last row needs no Next. */
const PAUSE_MS = 900;

type Options<T> = {
  readonly saved: T;
  readonly read: (text: string) => Typed<T>;
  readonly save: (value: T) => Promise<boolean>;
  /** False for a value that is probably the start of a longer one. */
  readonly looksFinished?: (value: T) => boolean;
};

export type LengthInput = {
  readonly error: string | undefined;
  /** The text is not what is saved, so a verdict on the saved value would mislead. */
  readonly isUnsaved: boolean;
  readonly finish: () => void;
  readonly props: {
    value: string;
    onChangeText: (text: string) => void;
    onBlur: () => void;
    inputMode: 'decimal';
  };
};

/** A length that saves itself. While it is typed it is only a draft, and nothing else renders. */
export function useLengthInput<T extends number | null>(options: Options<T>): LengthInput {
  const { saved, read } = options;
  const words = useWords();
  const latest = useLatest(options);
  const { control, getValues, setError, clearErrors } = useForm<{ draft: string | null }>({
    defaultValues: { draft: null },
  });
  const { field, fieldState } = useController({ control, name: 'draft' });
  const tellHub = useContext(TypingContext);
  const pause = useRef<{ timer?: ReturnType<typeof setTimeout>; isOpen: boolean }>({ isOpen: false });

  /** Resolves to whether the text is now the saved value. */
  async function settle(text: string): Promise<boolean> {
    const typed = read(text);
    if (typed.problem !== undefined) {
      setError('draft', { message: describeInputProblem(typed.problem, words) });
      return false;
    }
    const isSaved = typed.value === latest.current.saved || (await latest.current.save(typed.value));
    if (!isSaved) setError('draft', { message: 'This value is not saved.' });
    return isSaved;
  }

  function finish(): void {
    if (!pause.current.isOpen) return;
    clearTimeout(pause.current.timer);
    pause.current.isOpen = false;
    tellHub(false);
    const text = getValues('draft') ?? '';
    void settle(text).then(
      (isSaved) => isSaved && !pause.current.isOpen && getValues('draft') === text && field.onChange(null),
    );
  }

  function onChangeText(text: string): void {
    field.onChange(text);
    if (fieldState.error) clearErrors('draft');
    if (!pause.current.isOpen) tellHub(true);
    clearTimeout(pause.current.timer);
    const typed = read(text);
    const isHalfTyped =
      /[.,．。]$/.test(text) ||
      (typed.problem === undefined && options.looksFinished?.(typed.value) === false);
    pause.current = {
      isOpen: true,
      timer: isHalfTyped ? undefined : setTimeout(() => settle(text), PAUSE_MS),
    };
  }

  useOnLeave(finish);

  const draft = field.value === null ? null : read(field.value);
  return {
    error: fieldState.error?.message,
    isUnsaved: draft !== null && (draft.problem !== undefined || draft.value !== saved),
    finish,
    props: { value: field.value ?? String(saved ?? ''), onChangeText, onBlur: finish, inputMode: 'decimal' },
  };
}
