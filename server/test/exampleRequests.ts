import { randomUUID } from 'node:crypto';

import { buildSensorUpload } from '@exerta/domain/test/builders';
import { buildChallengeFields } from '@exerta/domain/test/challengeBuilders';

import { buildNewPost, createComment, createPost, insertFollow, uploadPhoto } from './feedFixtures';

const EMAIL = 'maya@example.com';
const PASSWORD = 'correct horse';

function buildFullUpload() {
  const upload = buildSensorUpload([{ durationSec: 60, effort: 80 }], {
    startedAt: '2027-01-05T08:00:00.000Z',
    title: 'Run',
    notes: 'Windy',
    planStepId: randomUUID(),
    estimatedEffort: 50,
    distanceM: 200,
    steps: 170,
    elevGainM: 4,
    laps: [{ index: 0, startT: 0, endT: 60 }],
    pauses: [{ t: 30, durationSec: 5 }],
    targets: [{ startT: 0, endT: 60, targetLow: 70, targetHigh: 85 }],
  });
  Object.assign(upload.samples[0], { lat: 52.52, lon: 13.4, altM: 34, steps: 3, distanceM: 3 });
  return upload;
}

function buildPlan() {
  const step = { id: randomUUID(), name: 'Squat', durationSec: 60, reps: 10 };
  return { title: 'Legs', steps: [{ ...step, targetLow: 50, targetHigh: 70 }] };
}

/** Builds a valid body, with every field, for each route that takes JSON. */
const BODY_BUILDERS = {
  'POST /auth/code': () => ({ email: `${randomUUID()}@example.com` }),
  'POST /auth/verify': async ({ server }) => {
    const email = `${randomUUID()}@example.com`;
    await server.anonymous.post('/auth/code', { email });
    return { email, code: server.mailer.getLatestCode(email), password: PASSWORD };
  },
  'POST /auth/password': () => ({ email: EMAIL, password: PASSWORD }),
  'PATCH /me': () => ({
    displayName: 'Maya',
    birthYear: 1990,
    sex: 'female',
    weightKg: 60,
    restingHr: 55,
    maxHr: 190,
    isCoach: true,
    units: 'imperial',
    timeZone: 'Europe/Berlin',
    pushToken: 'ios:device-token',
  }),
  'POST /workouts': buildFullUpload,
  'PATCH /workouts/{id}': () => ({ title: 'Run', notes: 'Windy' }),
  'POST /posts': async ({ user, ids }) =>
    buildNewPost({
      kind: 'workout',
      workoutId: ids.workouts,
      photoUrls: [await uploadPhoto(user)],
    }),
  'POST /posts/{id}/comments': () => ({ id: randomUUID(), text: 'Well done' }),
  'POST /reports': ({ ids }) => ({ postId: ids.posts, commentId: ids.comments, reason: 'spam' }),
  'POST /follows': ({ stranger }) => ({ followeeId: stranger.id }),
  'POST /blocks': ({ stranger }) => ({ blockedId: stranger.id }),
  'POST /nudges': ({ friend }) => ({ id: randomUUID(), toId: friend.id }),
  'POST /challenges': () => buildChallengeFields(),
  'PUT /admin/plans/{id}': buildPlan,
  'POST /admin/plans/{id}/grants': () => ({ email: EMAIL }),
};

/** Creates a user and one entity of each kind. `ids` is keyed by the kind's path segment. */
export async function createExampleData(server) {
  const user = await server.createTestUser({ isCoach: true });
  const friend = await server.createTestUser();
  const stranger = await server.createTestUser();
  await insertFollow(server, user, friend);
  await insertFollow(server, friend, user);
  const post = await createPost(user);
  const plan = (await server.admin.put(`/admin/plans/${randomUUID()}`, buildPlan())).json();
  await server.admin.post(`/admin/plans/${plan.id}/grants`, { email: user.email });
  const ids = {
    challenges: (await user.post('/challenges', buildChallengeFields())).json().id,
    comments: (await createComment(friend, post)).id,
    insights: '2026-12-28',
    plans: plan.id,
    posts: post.id,
    workouts: (await user.post('/workouts', buildFullUpload())).json().id,
  };
  return { server, user, friend, stranger, ids };
}

/** Returns valid input for `route`, such as `PATCH /workouts/{id}`. */
export async function buildExampleInput(data, route) {
  const parameters = [...route.matchAll(/(\w+)\/\{(\w+)\}/g)].map(([, kind, name]) => [
    name,
    data.ids[kind] ?? data.friend.id,
  ]);
  return {
    params: Object.fromEntries(parameters),
    query: {},
    body: await BODY_BUILDERS[route]?.(data),
  };
}

/** Calls `route` with the token that it needs. A Buffer `body` is sent as it is, any other as JSON. */
export function sendInput({ server, user }, route, { params, query, body, headers = {} }) {
  const [method, pathTemplate] = route.split(' ');
  const path = pathTemplate.replace(/\{(\w+)\}/g, (_match, name) => encodeValue(params[name]));
  const queryString = Object.entries(query)
    .flatMap(([name, values]) => [values].flat().map((value) => `${name}=${encodeValue(value)}`))
    .join('&');
  const client = path.startsWith('/admin/') ? server.admin : user;
  return client[method.toLowerCase()](
    `${path}?${queryString}`,
    Buffer.isBuffer(body) ? body : JSON.stringify(body),
    body === undefined ? headers : { 'content-type': 'application/json', ...headers },
  );
}

// Text that starts with % is already encoded, so that a test can send a malformed escape.
function encodeValue(value) {
  const text = typeof value === 'string' ? value : (JSON.stringify(value) ?? '');
  return text.startsWith('%') ? text : encodeURIComponent(text.toWellFormed());
}
