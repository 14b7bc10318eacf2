import { createWords } from '../src/utils/words/words';

export const english = createWords({ unit: 'mm' });
