import { buildManualUpload } from '@exerta/domain/test/builders';
import { beforeEach, describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();

let user;
beforeEach(async () => {
  user = await server.createTestUser();
});

async function saveWorkoutsOn(dates, fields = {}) {
  const uploads = dates.map((date) =>
    buildManualUpload({ startedAt: `${date}T08:00:00Z`, ...fields }),
  );
  for (const upload of uploads) await user.post('/workouts', upload);
  return uploads.map((upload) => upload.id);
}

async function listDates(url) {
  return (await user.get(url)).json().items.map((workout) => workout.localDate);
}

async function getStreak() {
  return (await user.get('/me')).json().streak;
}

describe('GET /workouts', () => {
  it('lists the newest workout first', async () => {
    await saveWorkoutsOn(['2027-01-02', '2027-01-05', '2027-01-03']);

    expect(await listDates('/workouts')).toEqual(['2027-01-05', '2027-01-03', '2027-01-02']);
  });

  it('pages through workouts with the same start without repeating or skipping one', async () => {
    const expectedIds = await saveWorkoutsOn(['2027-01-05', '2027-01-05', '2027-01-05']);

    const firstPage = (await user.get('/workouts?limit=2')).json();
    const lastPage = (await user.get(`/workouts?limit=2&cursor=${firstPage.nextCursor}`)).json();

    const listedIds = [...firstPage.items, ...lastPage.items].map((workout) => workout.id);
    expect(listedIds.sort()).toEqual(expectedIds.sort());
    expect(lastPage.nextCursor).toBeNull();
  });

  it('filters by type', async () => {
    await saveWorkoutsOn(['2027-01-04'], { type: 'hiit' });
    await saveWorkoutsOn(['2027-01-05']);

    expect(await listDates('/workouts?type=hiit')).toEqual(['2027-01-04']);
  });

  it('filters by an inclusive date range', async () => {
    await saveWorkoutsOn(['2027-01-02', '2027-01-03', '2027-01-04']);

    expect(await listDates('/workouts?startDate=2027-01-03&endDate=2027-01-03')).toEqual([
      '2027-01-03',
    ]);
  });

  it('rejects a malformed cursor', async () => {
    expect((await user.get('/workouts?cursor=abc')).statusCode).toBe(400);
  });
});

describe('GET /workouts/recent', () => {
  it('splits the history at Monday of last week', async () => {
    await saveWorkoutsOn(['2026-12-26', '2026-12-27', '2026-12-28']);

    expect((await user.get('/workouts/recent')).json()).toMatchObject({
      startDate: '2026-12-28',
      workouts: [{ localDate: '2026-12-28' }],
      precedingDay: { localDate: '2026-12-27', streakLength: 2 },
    });
  });
});

describe('the streak', () => {
  it('stays alive on the day after the last workout', async () => {
    await saveWorkoutsOn(['2027-01-04', '2027-01-05']);

    expect(await getStreak()).toEqual({ current: 2, best: 2, lastDay: '2027-01-05' });
  });

  it('restarts after a missed day and keeps the best', async () => {
    await saveWorkoutsOn(['2027-01-03', '2027-01-04', '2027-01-06']);

    expect(await getStreak()).toMatchObject({ current: 1, best: 2 });
  });

  it('joins two streaks when the day between them syncs late', async () => {
    await saveWorkoutsOn(['2027-01-03', '2027-01-05', '2027-01-06', '2027-01-04']);

    expect(await getStreak()).toMatchObject({ current: 4, best: 4 });
  });

  it('splits when the only workout of a day is deleted', async () => {
    const ids = await saveWorkoutsOn(['2027-01-04', '2027-01-05', '2027-01-06']);

    await user.delete(`/workouts/${ids[1]}`);

    expect(await getStreak()).toMatchObject({ current: 1, best: 1 });
  });
});
