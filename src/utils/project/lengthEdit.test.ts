import * as fc from 'fast-check';
import { beginLengthEdit } from './lengthEdit';
import { readReading } from './typedInput';

/** A route of a 400 mm ball that holds `saved`. A step is text as the box then shows it, or one of two signals. */
async function play(saved, steps, isWriteOk = () => true) {
  let stored = saved;
  const save = async (value) => isWriteOk() && ((stored = value), true);
  const edit = beginLengthEdit({ saved, expectedMm: 200, unit: 'mm', read: readReading, save });
  let outcome;
  for (const step of steps)
    outcome = await (['pause', 'finish'].includes(step) ? edit[step]() : edit.change(step));
  await new Promise(setImmediate);
  return [stored, outcome];
}

test.each([
  [204, ['199', 'pause'], 199, 'saved'],
  [204, ['199', 'pause', '1995'], 204, undefined],
  [204, ['199', 'pause', '1995', 'finish'], 204, 'refused'],
  [100, ['', 'pause'], 100, 'unfinished'],
  [100, ['', 'pause', '1005', 'finish'], 100, 'refused'],
  [100, ['', 'finish'], null, 'saved'],
  [null, ['20', 'pause'], null, 'unfinished'],
  [null, ['20', 'finish'], 20, 'saved'],
  [null, ['200', 'pause', '200，', 'pause'], null, 'unfinished'],
  [null, ['200、', 'pause'], null, 'unfinished'],
])('a row that holds %s, after %j, holds %s', async (saved, steps, stored, outcome) => {
  expect(await play(saved, steps)).toEqual([stored, outcome]);
});

test('a write that failed in a pause is tried again at the end', async () => {
  const results = [false, true];
  expect(await play(204, ['199', 'pause', 'finish'], () => results.shift())).toEqual([199, 'saved']);
});

test('no pause changes what an edit ends in', async () => {
  const texts = fc.array(fc.tuple(fc.stringMatching(/^[0-2]\d{0,3}[.,x]?\d?$|^$/), fc.boolean()), {
    minLength: 1,
  });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(null, 204), texts, async (saved, typing) => {
      const steps = typing.flatMap(([text, pauses]) => (pauses ? [text, 'pause'] : [text]));
      expect(await play(saved, [...steps, 'finish'])).toEqual(
        await play(saved, [typing.at(-1)[0], 'finish']),
      );
    }),
  );
});
