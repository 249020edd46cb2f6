import { isNull } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';

import { challenges } from './tables';
import {
  createJoinedChallenge,
  listChallengeTitles,
  runScheduledJobs,
  saveWorkout,
} from '../../test/challenges';
import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();
let creator;
let follower;
let stranger;
let challengeUrl;
let entriesUrl;

beforeEach(async () => {
  creator = await server.createTestUser({ displayName: 'Creator' });
  follower = await server.createTestUser({ displayName: 'Follower' });
  stranger = await server.createTestUser();
  await follower.post('/follows', { followeeId: creator.id });
  challengeUrl = await createJoinedChallenge(creator);
  entriesUrl = `${challengeUrl}/entries`;
});

async function requestEachRoute(client) {
  return {
    listedCount: (await client.get('/challenges')).json().items?.length,
    detail: (await client.get(challengeUrl)).statusCode,
    entries: (await client.get(entriesUrl)).statusCode,
    join: (await client.post(entriesUrl)).statusCode,
  };
}

async function listParticipantNames(user, queryString = '') {
  const response = await user.get(entriesUrl + queryString);
  return response.json().items.map((participant) => participant.user.displayName);
}

describe('a user’s challenge', () => {
  const HIDDEN = { listedCount: 0, detail: 404, entries: 404, join: 404 };

  it('is visible to its creator', async () => {
    expect(await requestEachRoute(creator)).toEqual({
      listedCount: 1,
      detail: 200,
      entries: 200,
      join: 200,
    });
  });

  it('is visible to a follower', async () => {
    expect(await requestEachRoute(follower)).toEqual({
      listedCount: 1,
      detail: 200,
      entries: 200,
      join: 201,
    });
  });

  it('is hidden from a non-follower, even one whom the creator follows', async () => {
    await creator.post('/follows', { followeeId: stranger.id });

    expect(await requestEachRoute(stranger)).toEqual(HIDDEN);
  });

  it('is hidden from a blocked user', async () => {
    await creator.post('/blocks', { blockedId: follower.id });

    expect(await requestEachRoute(follower)).toEqual(HIDDEN);
  });

  it('needs a token', async () => {
    expect(await requestEachRoute(server.anonymous)).toEqual({
      detail: 401,
      entries: 401,
      join: 401,
    });
  });

  it('cannot be deleted by a follower', async () => {
    expect((await follower.delete(challengeUrl)).statusCode).toBe(404);
  });
});

describe('after a follower has joined', () => {
  beforeEach(async () => {
    await follower.post(entriesUrl);
    await saveWorkout(follower);
  });

  it('ranks the viewer and the people they follow by progress', async () => {
    expect(await listParticipantNames(follower)).toEqual(['Follower', 'Creator']);
  });

  it('hides the progress of a participant whom the viewer does not follow', async () => {
    expect(await listParticipantNames(creator)).toEqual(['Creator']);
  });

  it('continues the participants after the cursor', async () => {
    const { nextCursor } = (await follower.get(`${entriesUrl}?limit=1`)).json();

    expect(await listParticipantNames(follower, `?cursor=${nextCursor}`)).toEqual(['Creator']);
  });

  it('refuses to delete the challenge', async () => {
    expect((await creator.delete(challengeUrl)).statusCode).toBe(409);
  });

  it('keeps the challenge after an unfollow', async () => {
    await follower.delete(`/follows/${creator.id}`);

    expect(await listChallengeTitles(follower)).toEqual(['Hard twenty']);
  });

  it('keeps the entry but hides the creator after a block', async () => {
    await creator.post('/blocks', { blockedId: follower.id });

    const challenge = (await follower.get(challengeUrl)).json();

    expect(challenge).toMatchObject({ creator: null, entry: { progressMin: 30 } });
    expect(await listParticipantNames(follower)).toEqual(['Follower']);
  });

  describe('and the creator’s account was deleted', () => {
    beforeEach(async () => {
      await creator.delete('/me');
    });

    it('keeps the follower’s result', async () => {
      await runScheduledJobs(server);

      expect((await follower.get(challengeUrl)).json()).toMatchObject({
        creator: null,
        entry: { completedAt: '2027-01-06T08:30:00.000Z' },
      });
    });

    it('does not make the challenge public', async () => {
      expect((await stranger.get(challengeUrl)).statusCode).toBe(404);
      expect(await listChallengeTitles(stranger)).toEqual([]);
    });

    it('deletes the challenge after its last participant has left', async () => {
      await follower.delete(entriesUrl);

      await runScheduledJobs(server);

      expect(await server.context.db.$count(challenges, isNull(challenges.recurrenceKey))).toBe(0);
    });
  });
});
