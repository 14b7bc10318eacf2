import type { Unit } from '../src/utils/length/units';
import { ja } from '../src/utils/words/ja';
import { createWords, ENGLISH, type Words } from '../src/utils/words/words';

export const englishIn = (unit: Unit): Words => createWords(ENGLISH, unit);
export const english = englishIn('mm');

export const japaneseIn = (unit: Unit): Words => createWords({ language: 'ja', translation: ja }, unit);
export const japanese = japaneseIn('mm');
