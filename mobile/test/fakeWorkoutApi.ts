import { buildWorkout } from '@exerta/domain/test/builders';
import { buildTimeline } from '@exerta/domain/workout/timeline';

import { fakeApi } from './fakeApi';

/** Answers the workout calls from `uploads`, newest first, and from what the app then uploads. */
export function stubWorkoutApi(uploads = []) {
  const workoutsById = new Map();

  function storeUpload(upload) {
    const workout = buildWorkout(upload);
    workoutsById.set(workout.id, workout);
    fakeApi.onGet(`/workouts/${workout.id}/summary`).reply(200, workout);
    fakeApi.onGet(`/workouts/${workout.id}`).reply(200, { ...workout, ...buildTimeline(upload) });
    return workout;
  }

  function listWorkouts({ type = undefined } = {}) {
    return [...workoutsById.values()].filter((workout) => !type || workout.type === type);
  }

  fakeApi.resetHandlers();
  uploads.forEach(storeUpload);
  fakeApi.onPost('/workouts').reply(({ data }) => [201, storeUpload(JSON.parse(data))]);
  fakeApi
    .onGet('/workouts')
    .reply(({ params }) => [200, { items: listWorkouts(params), nextCursor: null }]);
  fakeApi
    .onGet('/workouts/recent')
    .reply(() => [200, { startDate: '2026-12-28', workouts: listWorkouts(), precedingDay: null }]);
}

export function failAllRequests() {
  fakeApi.resetHandlers();
  fakeApi.onAny().networkError();
}

/** Returns the body of every `POST /workouts`, including those that failed. */
export function listUploads() {
  return fakeApi.history.post
    .filter(({ url }) => url === '/workouts')
    .map(({ data }) => JSON.parse(data));
}
