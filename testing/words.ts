import type { Unit } from '../src/utils/length/units';
import { createWords, type Words } from '../src/utils/words/words';

export const englishIn = (unit: Unit): Words => createWords({ unit });
export const english = englishIn('mm');
