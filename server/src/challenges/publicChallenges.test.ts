import { expect, it } from 'vitest';

import { createPublicChallenges } from './publicChallenges';
import {
  getEntry,
  listChallengeTitles,
  runScheduledJobs,
  saveWorkout,
} from '../../test/challenges';
import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();

async function listHardHours(user) {
  await runScheduledJobs(server);
  const { items } = (await user.get('/challenges')).json();
  return items.filter((challenge) => challenge.title === 'Hard hour');
}

it('offers weekly and monthly challenges on a new database', async () => {
  await runScheduledJobs(server);

  const titles = await listChallengeTitles(await server.createTestUser());

  expect(titles.sort()).toEqual([
    'Active month',
    'Brisk 300',
    'Get moving',
    'Hard hour',
    'Hard twenty',
    'Steady 150',
    'To the max',
  ]);
});

it('creates each challenge once when several instances run the job', async () => {
  await Promise.all(
    [1, 2, 3].map(() => createPublicChallenges(server.context.db, server.clock.now())),
  );

  expect(await listChallengeTitles(await server.createTestUser())).toHaveLength(7);
});

it.each([
  [
    'the first hour of a week at UTC+14',
    'Pacific/Kiritimati',
    '2027-01-10T10:00:00Z',
    '2027-01-10T10:00:00.000Z',
    '2027-01-17T10:00:00.000Z',
  ],
  [
    'the last hour of a week at UTC−8',
    'America/Los_Angeles',
    '2027-01-11T07:30:00Z',
    '2027-01-04T08:00:00.000Z',
    '2027-01-11T08:00:00.000Z',
  ],
  [
    'a week of 167 hours',
    'Europe/Berlin',
    '2027-03-24T12:00:00Z',
    '2027-03-21T23:00:00.000Z',
    '2027-03-28T22:00:00.000Z',
  ],
])('offers the user’s own Monday to Sunday in %s', async (_, timeZone, now, startsAt, endsAt) => {
  server.clock.setTime(now);

  const challenges = await listHardHours(await server.createTestUser({ timeZone }));

  expect(challenges).toMatchObject([{ startsAt, endsAt }]);
});

it('counts a workout on the local Sunday evening, which is Monday in UTC', async () => {
  const user = await server.createTestUser({ timeZone: 'America/Los_Angeles' });
  const [{ id }] = await listHardHours(user);
  await user.post(`/challenges/${id}/entries`);
  server.clock.setTime('2027-01-11T05:00:00Z');

  await saveWorkout(user, { startedAt: '2027-01-11T04:00:00Z' });

  expect((await getEntry(user, `/challenges/${id}`)).progressMin).toBe(30);
});

it('keeps the window of an entry when the user changes time zone', async () => {
  const user = await server.createTestUser({ timeZone: 'Europe/Berlin' });
  const [{ id }] = await listHardHours(user);
  await user.post(`/challenges/${id}/entries`);

  await user.patch('/me', { timeZone: 'Asia/Tokyo' });

  expect(await listHardHours(user)).toMatchObject([{ endsAt: '2027-01-10T23:00:00.000Z' }]);
});
