import { characterCount, firstCharacters } from '../text';
import { MAX_NAME_CHARACTERS } from './limits';

/** The name with its suffix, shortened to fit, and numbered if that is taken too. */
export function copyName(name: string, suffix: string, takenNames: Iterable<string> = []): string {
  const taken = new Set(takenNames);
  for (let number = 1; ; number++) {
    const ending = number === 1 ? suffix : `${suffix} ${number}`;
    const copy = firstCharacters(name, MAX_NAME_CHARACTERS - characterCount(ending)).trimEnd() + ending;
    if (!taken.has(copy)) return copy;
  }
}
