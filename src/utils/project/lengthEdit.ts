import { parseLength } from '../length/parseLength';
import type { Unit } from '../length/units';
import type { Typed } from './typedInput';

export type LengthField<T extends number | null> = {
  /** What is stored when the edit begins. */
  readonly saved: T;
  /** A value under half of this is probably the start of a longer one. */
  readonly expectedMm: number;
  readonly unit: Unit;
  readonly read: (text: string, unit: Unit) => Typed<T>;
  /** Resolves to whether it was saved. `previous` is the value from before the edit. */
  readonly save: (value: T, previous: T) => Promise<boolean>;
};

export type EditOutcome = 'saved' | 'failed' | 'unfinished' | 'refused';

/** One spell of typing in a length's box. Storage holds what was typed, if that is whole, or else what it held before. */
export type LengthEdit = {
  readonly change: (text: string) => void;
  /** The maker has stopped for now, or the app is going to the background. */
  readonly pause: () => Promise<EditOutcome>;
  /** The maker has left the box. */
  readonly finish: () => Promise<EditOutcome>;
};

export function beginLengthEdit<T extends number | null>(field: LengthField<T>): LengthEdit {
  const { saved: before, expectedMm, unit, read, save } = field;
  let text = '';
  let stored = before;
  let hasSettled = false;
  let lastWrite = Promise.resolve(true);

  const store = (value: T): Promise<boolean> =>
    (lastWrite = lastWrite.then(async () => {
      const isSaved = value === stored || (await save(value, before));
      if (isSaved) stored = value;
      return isSaved;
    }));

  function looksWhole(): boolean {
    const parsed = parseLength(text, unit);
    return (
      parsed.kind === 'length' &&
      !parsed.isCutShort &&
      parsed.valueMm >= expectedMm / 2 &&
      !read(text, unit).problem
    );
  }

  async function settle(isWhole: boolean): Promise<EditOutcome> {
    hasSettled = true;
    const typed = read(text, unit);
    if (!typed.problem && isWhole) return (await store(typed.value)) ? 'saved' : 'failed';
    await store(before);
    return typed.problem ? 'refused' : 'unfinished';
  }

  return {
    change: (typed) => {
      text = typed;
      if (hasSettled && !looksWhole()) void store(before);
    },
    pause: () => settle(looksWhole()),
    finish: () => settle(true),
  };
}
