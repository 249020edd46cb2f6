import fc from 'fast-check';
import { expect, it } from 'vitest';

import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();

async function createUsers(displayNames) {
  for (const displayName of displayNames) await server.createTestUser({ displayName });
}

async function requestSearch(parameters) {
  const viewer = await server.createTestUser({ displayName: null });
  return viewer.get(`/users?${new URLSearchParams(parameters)}`);
}

async function searchNames(query, parameters = {}) {
  const response = await requestSearch({ query, ...parameters });
  return response.json().items.map((item) => item.displayName);
}

it.each([
  ['zo', 'Zoë Müller'],
  ['MULLER', 'Zoë Müller'],
  ['Zoé', 'Zoe Muller'],
  ['zoe\u0308', 'Zoë Müller'],
  ['  zoe   mul ', 'Zoë Müller'],
  ['muller zoe', 'Zoë Müller'],
  ['zo\0e', 'Zoë Müller'],
  ['mary smith', 'Mary Ann Smith'],
  ['marie', 'Anne-Marie Roy'],
  ["o'brien", 'Liam O’Brien'],
  ['"fast"', 'Eddie "Fast" Lane'],
  ['<b>', '<b>Bold</b>'],
  ['%', '100% Effort'],
  ['％', '100% Effort'],
  ['_', 'trail_fox'],
  ['\\', 'Up\\Down'],
  ['＼', 'Up\\Down'],
  ['🏃', 'Kim🏃'],
  ['حداد', 'نورا حداد'],
  ['小明', '王小明'],
  ['иван', 'Иван Петров'],
])('finds by %j only %j', async (query, displayName) => {
  await createUsers([displayName, 'Priya Nair']);

  expect(await searchNames(query)).toEqual([displayName]);
});

it.each(['', '   ', '\0', '\u0301', 'priya smith', 'priya %', 'priya ＿'])(
  'finds nobody by %j',
  async (query) => {
    await createUsers(['Priya Nair']);

    expect(await searchNames(query)).toEqual([]);
  },
);

it('lists an exact word before longer ones', async () => {
  await createUsers(['Samuel Roy', 'Sam Reyes', 'Aiko Samura', 'Sam']);

  expect(await searchNames('sam')).toEqual(['Sam', 'Sam Reyes', 'Samuel Roy', 'Aiko Samura']);
});

it('lists a person once when several words of the name match', async () => {
  await createUsers(['Maya Maya Mann']);

  expect(await searchNames('ma')).toEqual(['Maya Maya Mann']);
});

it('continues on the next page', async () => {
  await createUsers(['Sam A', 'Sam B', 'Sam C']);
  const { nextCursor } = (await requestSearch({ query: 'sam', limit: 2 })).json();

  expect(await searchNames('sam', { cursor: nextCursor })).toEqual(['Sam C']);
});

it('follows a change of name', async () => {
  const user = await server.createTestUser({ displayName: 'Priya Nair' });

  await user.patch('/me', { displayName: 'Priya Lind' });

  expect(await searchNames('lind')).toEqual(['Priya Lind']);
  expect(await searchNames('nair')).toEqual([]);
});

it('does not list an unfinished profile', async () => {
  await server.createTestUser({ displayName: 'Priya Nair', weightKg: null });

  expect(await searchNames('priya')).toEqual([]);
});

it('names the limit when a search is too long', async () => {
  const response = await requestSearch({ query: 'a'.repeat(51) });

  expect(response.statusCode).toBe(400);
  expect(response.json().message).toBe('A search can have at most 50 characters.');
});

it('finds any name by its own text', async () => {
  const user = await server.createTestUser();
  const surnames = fc.string({ unit: 'grapheme', maxLength: 10 });

  await fc.assert(
    fc.asyncProperty(surnames, async (surname) => {
      const { displayName } = (await user.patch('/me', { displayName: `Jo ${surname}` })).json();

      expect(await searchNames(displayName)).toEqual([displayName]);
    }),
    // These characters normalize to text with spaces, or to many times their length.
    { numRuns: 30, examples: [['O´Brien'], ['ﷺ'.repeat(47)], ['㌖'.repeat(47)]] },
  );
});
