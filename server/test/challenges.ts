import { buildManualUpload } from '@exerta/domain/test/builders';
import { buildChallengeFields } from '@exerta/domain/test/challengeBuilders';

import { enqueueScheduledJobs } from '../src/jobs/worker';

/** Returns the URL of the new challenge. */
export async function createChallenge(user, overrides = {}) {
  const response = await user.post('/challenges', buildChallengeFields(overrides));
  return `/challenges/${response.json().id}`;
}

export async function createJoinedChallenge(user, overrides = {}) {
  const challengeUrl = await createChallenge(user, overrides);
  await user.post(`${challengeUrl}/entries`);
  return challengeUrl;
}

export async function getEntry(user, challengeUrl) {
  return (await user.get(challengeUrl)).json().entry;
}

export async function listChallengeTitles(user, queryString = '') {
  const response = await user.get(`/challenges${queryString}`);
  return response.json().items.map((challenge) => challenge.title);
}

/** The default lasts 30 minutes at effort 80, from 08:00 UTC on Wednesday 6 January. */
export async function saveWorkout(user, overrides = {}) {
  return (await user.post('/workouts', buildManualUpload(overrides))).json();
}

export async function runScheduledJobs(server) {
  await enqueueScheduledJobs(server.context.db);
  await server.runDueJobs();
}
