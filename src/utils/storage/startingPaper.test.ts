import { faultyStore } from '../../../testing/faultyStore';
import { createMemoryStore } from '../../../testing/memoryStore';
import { loadStartingPaper, rememberPaper } from './startingPaper';

test('the region decides until a paper has been chosen', async () => {
  const store = createMemoryStore();
  const papers = () =>
    Promise.all(['US', 'CA', 'MX', 'JP', 'GB', null].map((region) => loadStartingPaper(store, region)));
  expect(await papers()).toEqual(['letter', 'letter', 'letter', 'a4', 'a4', 'a4']);
  await rememberPaper(store, 'a4');
  expect(new Set(await papers())).toEqual(new Set(['a4']));
});

test.each([
  ['damaged', async () => 'a3'],
  ['unreadable', () => Promise.reject(new Error('No access'))],
])('a choice that is %s counts as none', async (_, get) => {
  expect(await loadStartingPaper({ ...createMemoryStore(), get }, 'US')).toBe('letter');
});

test('a choice that fails to save leaves the earlier one, also in the iOS cache', async () => {
  const store = faultyStore(new Map(), 1, 'fails but caches');
  await rememberPaper(store, 'a4');
  await expect(rememberPaper(store, 'letter')).rejects.toThrow('refused');
  expect(await loadStartingPaper(store, 'US')).toBe('a4');
});
