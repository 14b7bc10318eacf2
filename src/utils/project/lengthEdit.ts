import { parseLength } from '../length/parseLength';
import type { InputProblem, Typed } from './typedInput';

export type LengthField<T extends number | null> = {
  /** What is stored when the edit begins. */
  readonly saved: T;
  /** A value under half of this is probably the start of a longer one. */
  readonly expectedMm: number;
  readonly read: (text: string) => Typed<T>;
  /** Resolves to whether it was saved. `previous` is the value from before the edit. */
  readonly save: (value: T, previous: T) => Promise<boolean>;
};

export type EditOutcome =
  | { readonly kind: 'saved' | 'failed' | 'unfinished' }
  | { readonly kind: 'refused'; readonly problem: InputProblem };

/** One spell of typing in a length's box. Storage holds what was typed, if that is whole, or else what it held before. */
export type LengthEdit = {
  readonly change: (text: string) => void;
  /** The maker has stopped for now, or the app is going to the background. */
  readonly pause: () => Promise<EditOutcome>;
  /** The maker has left the box. */
  readonly finish: () => Promise<EditOutcome>;
};

export function beginLengthEdit<T extends number | null>(field: LengthField<T>): LengthEdit {
  const { saved: before, expectedMm, read, save } = field;
  let text = '';
  let stored = before;
  let lastWrite = Promise.resolve(true);

  const store = (value: T): Promise<boolean> =>
    (lastWrite = lastWrite.then(async () => {
      const isSaved = value === stored || (await save(value, before));
      if (isSaved) stored = value;
      return isSaved;
    }));

  function looksWhole(): boolean {
    const parsed = parseLength(text);
    return (
      parsed.kind === 'length' &&
      !parsed.isCutShort &&
      parsed.valueMm >= expectedMm / 2 &&
      !read(text).problem
    );
  }

  async function settle(isWhole: boolean): Promise<EditOutcome> {
    const typed = read(text);
    if (!typed.problem && isWhole) return { kind: (await store(typed.value)) ? 'saved' : 'failed' };
    await store(before);
    return typed.problem ? { kind: 'refused', problem: typed.problem } : { kind: 'unfinished' };
  }

  return {
    change: (typed) => {
      text = typed;
      if (!looksWhole()) void store(before);
    },
    pause: () => settle(looksWhole()),
    finish: () => settle(true),
  };
}
