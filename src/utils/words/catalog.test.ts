import { readFileSync } from 'node:fs';
import { leftInEnglish } from '../../../testing/leftInEnglish';
import { en } from './en';
import { ja } from './ja';

const entriesOf = (part, path = []) =>
  typeof part === 'string'
    ? [[path.join('.'), part]]
    : Object.entries(part).flatMap(([key, inner]) => entriesOf(inner, [...path, key]));

const PLACEHOLDER = /\{\{.*?\}\}/g;
const placeholdersOf = (entries) =>
  Object.fromEntries(entries.map(([key, text]) => [key, [...new Set(text.match(PLACEHOLDER))].sort()]));

const japanese = entriesOf(ja);

test('Japanese has every key of English and no other, each with the same placeholders in the same styles', () => {
  const uncounted = entriesOf(en)
    .filter(([key]) => !key.endsWith('_one'))
    .map(([key, text]) => [key.replace(/_other$/, ''), text]);
  expect(placeholdersOf(japanese)).toEqual(placeholdersOf(uncounted));
});

test('no Japanese text has English in it, but for the literals of a backup file', () => {
  const left = japanese.flatMap(([key, text]) =>
    leftInEnglish(text.replace(PLACEHOLDER, '0')).map((word) => `${key}: ${word}`),
  );
  expect(
    left.filter((entry) => !/^(refusal|storage\.failure)\..*: (true|false|id|T|Z)$/.test(entry)),
  ).toEqual([]);
});

test('the obi is 赤道 wherever English names it, and 帯 only as the palette’s slot', () => {
  const texts = Object.fromEntries(japanese);
  const aboutObi = entriesOf(en).filter(([, text]) => /\bobi\b/i.test(text.replace(PLACEHOLDER, '')));
  expect(aboutObi.map(([key]) => key).filter((key) => !texts[key].includes('赤道'))).toEqual([
    'palette.slot.obi',
  ]);
  expect(japanese.filter(([, text]) => text.includes('帯'))).toEqual([['palette.slot.obi', '帯']]);
});

test('the Japanese guide calls each control what the app calls it', () => {
  const labels = readFileSync('docs/guide.ja.md', 'utf8').match(/\*\*.+?\*\*/g);
  expect(labels.filter((label) => !japanese.some(([, text]) => label === `**${text}**`))).toEqual([]);
});
