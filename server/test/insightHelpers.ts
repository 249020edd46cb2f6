import { buildManualUpload } from '@exerta/domain/test/builders';

import { enqueueDueInsights } from '../src/insights/jobs';

/** Sets the clock to `instant`, and runs the weekly job and the jobs that it enqueues. */
export async function runInsightJobsAt(server, instant: string) {
  server.clock.setTime(instant);
  await enqueueDueInsights(server.context.db, server.clock.now());
  await server.runDueJobs();
}

/** The default workout is a 30-minute manual run that earns 24 points. */
export async function saveWorkoutAt(user, startedAt: string, overrides = {}) {
  const response = await user.post('/workouts', buildManualUpload({ startedAt, ...overrides }));
  if (response.statusCode !== 201) throw new Error(`POST /workouts failed: ${response.body}`);
  return response.json();
}

export async function listInsights(user) {
  return (await user.get('/insights?limit=100')).json().items;
}

export async function listReportedWeeks(user) {
  return (await listInsights(user)).map((insight) => insight.weekStart);
}

export async function getInsight(user, weekStart: string) {
  return (await user.get(`/insights/${weekStart}`)).json();
}
