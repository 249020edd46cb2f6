import axios from 'axios';
import MockAdapter from 'axios-mock-adapter';

/** Answers the requests of every API client. A request without a handler gets 404. */
export const fakeApi = new MockAdapter(axios);

export function stubRecentWorkouts(workouts, precedingDay = null) {
  fakeApi.onGet('/workouts/recent').reply(200, { startDate: '2026-12-28', workouts, precedingDay });
}

beforeEach(() => {
  fakeApi.reset();
  stubRecentWorkouts([]);
});
