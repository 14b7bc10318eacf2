import * as fc from 'fast-check';
import { wrap } from './textWidth';

test('English breaks at spaces, and never at a no-break space', () => {
  expect(wrap('pin E2\u00A0at\u00A040 then', 1, 4)).toEqual(['pin', 'E2\u00A0at\u00A040', 'then']);
});

test('Japanese breaks between characters, but not before a full stop', () => {
  expect(wrap('赤道に打つ。次へ', 1, 5)).toEqual(['赤道に打', 'つ。次へ']);
});

test('wrapping loses nothing but spaces', () => {
  const texts = fc.string({ unit: fc.constantFrom(...'ab 菊。「」🌸,'), maxLength: 60 });
  fc.assert(
    fc.property(texts, fc.integer({ min: 1, max: 30 }), (text, width) => {
      expect(wrap(text, 1, width).join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
    }),
  );
});
