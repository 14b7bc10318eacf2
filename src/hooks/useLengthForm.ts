import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';
import { useForm, type FieldError, type UseFormReturn } from 'react-hook-form';
import { AppState, Keyboard } from 'react-native';
import { TypingContext } from '../context/OpenProjectContext';
import { memoize } from '../utils/collections';
import { beginLengthEdit, type LengthEdit, type LengthField } from '../utils/project/lengthEdit';

/** A pause this long saves a value that looks whole, so that the last row needs no Next. */
const PAUSE_MS = 900;

/** The text of each box that shows something other than its stored value. An error holds the text that it is about. */
type Drafts = Record<string, string | undefined>;

type Typing = {
  readonly name: string;
  readonly edit: LengthEdit;
  timer?: ReturnType<typeof setTimeout>;
};

/** Boxes for lengths that save themselves. One is typed in at a time. */
export type LengthForm = {
  readonly draftOf: (name: string) => string | undefined;
  readonly errorOf: (name: string) => FieldError | undefined;
  readonly subscribe: (name: string, onChange: () => void) => () => void;
  readonly type: <T extends number | null>(name: string, field: LengthField<T>, text: string) => void;
  readonly pause: () => void;
  readonly finish: () => void;
  /** Next: also tries each failed write again, since the focus has moved on from its box. */
  readonly submit: () => void;
  /** Drops the drafts and errors of one box, or of all. */
  readonly forget: (name?: string) => void;
};

function createLengthForm(form: UseFormReturn<Drafts>, setTyping: (isTyping: boolean) => void): LengthForm {
  const { subscribe, getValues, setValue, setError, clearErrors, getFieldState } = form;
  let typing: Typing | null = null;
  const failed = new Map<string, Typing>();
  // One subscription for the form, because the library goes through all of them for each digit.
  const listenersOf = memoize<string | undefined, Set<() => void>>(() => new Set());
  subscribe({
    formState: { values: true, errors: true },
    callback: ({ name }) => listenersOf(name).forEach((onChange) => onChange()),
  });

  function forget(name?: string): void {
    for (const box of name ? [name] : Object.keys(getValues())) {
      failed.delete(box);
      if (getValues(box) != null) setValue(box, undefined);
      if (getFieldState(box).error) clearErrors(box);
    }
  }

  async function settle(how: 'pause' | 'finish', spell = typing): Promise<void> {
    if (!spell) return;
    const { name, edit, timer } = spell;
    const text = getValues(name) ?? '';
    clearTimeout(timer);
    failed.delete(name);
    if (how === 'finish' && spell === typing) typing = null;
    const outcome = await edit[how]();
    setTyping(typing !== null);
    if (getValues(name) !== text) return;
    // Text that storage refused to write stays, so that Next can try again.
    if (outcome !== 'failed' && typing?.name !== name) forget(name);
    if (outcome === 'failed' && typing?.name !== name) failed.set(name, spell);
    if (outcome === 'failed' || outcome === 'refused') setError(name, { type: outcome, message: text });
  }

  return {
    draftOf: (name) => getValues(name),
    errorOf: (name) => getFieldState(name).error,
    subscribe: (name, onChange) => {
      listenersOf(name).add(onChange);
      return () => void listenersOf(name).delete(onChange);
    },
    type: (name, field, text) => {
      if (typing?.name !== name) void settle('finish');
      typing ??= { name, edit: beginLengthEdit(field) };
      failed.delete(name);
      setTyping(true);
      setValue(name, text);
      if (getFieldState(name).error) clearErrors(name);
      typing.edit.change(text);
      clearTimeout(typing.timer);
      typing.timer = setTimeout(() => settle('pause'), PAUSE_MS);
    },
    pause: () => void settle('pause'),
    finish: () => void settle('finish'),
    submit: () => [...failed.values(), typing].forEach((spell) => void settle('finish', spell)),
    forget,
  };
}

export function useLengthForm(): LengthForm {
  const form = useForm<Drafts>();
  const setTyping = useContext(TypingContext);
  const navigation = useNavigation();
  const [lengths] = useState(() => createLengthForm(form, setTyping));

  useEffect(() => {
    const appState = AppState.addEventListener('change', lengths.pause);
    // Android's Back hides the keyboard and leaves the box focused.
    const keyboard = Keyboard.addListener(
      'keyboardDidHide',
      () => AppState.currentState !== 'background' && lengths.finish(),
    );
    const stopBlur = navigation.addListener('blur', lengths.finish);
    // The project form may have set what an old error is about.
    const stopReturn = navigation.getParent()?.addListener('focus', () => lengths.forget());
    return () => {
      appState.remove();
      keyboard.remove();
      stopBlur();
      stopReturn?.();
      lengths.finish();
    };
  }, [lengths, navigation]);

  return lengths;
}
