import { randomUUID } from 'node:crypto';

import { buildManualUpload } from '@exerta/domain/test/builders';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();

const PLAN_ID = '00000000-0000-4000-8000-0000000000a1';
const STEP_ID = '00000000-0000-4000-8000-0000000000b1';
const jog = { name: 'Jog', durationSec: 300, targetLow: 40, targetHigh: 55 };
const squats = { name: 'Squats', reps: 12, targetLow: 60, targetHigh: 75 };

function putPlan(fields = {}, planId = PLAN_ID) {
  return server.admin.put(`/admin/plans/${planId}`, { title: 'Base', steps: [jog], ...fields });
}

async function putSteps(steps) {
  return (await putPlan({ steps })).json().steps.map((step) => step.id);
}

function grantPlan(email, planId = PLAN_ID) {
  return server.admin.post(`/admin/plans/${planId}/grants`, { email });
}

async function createPlanOwner() {
  const user = await server.createTestUser();
  await putPlan({ steps: [{ ...jog, id: STEP_ID }] });
  await grantPlan(user.email);
  return user;
}

async function listTitles(user, query = '') {
  return (await user.get(`/plans${query}`)).json().items.map((plan) => plan.title);
}

describe('saving a plan', () => {
  it('answers 201 for a new plan and 200 for a replacement', async () => {
    expect((await putPlan()).statusCode).toBe(201);
    expect((await putPlan()).statusCode).toBe(200);
  });

  it('keeps the IDs of steps when another step is inserted before them', async () => {
    const [firstJogId, secondJogId] = await putSteps([jog, jog]);

    const stepIds = await putSteps([squats, jog, jog]);

    expect(stepIds.slice(1)).toEqual([firstJogId, secondJogId]);
  });

  it('does not reuse a stored ID that another step names', async () => {
    const [jogId] = await putSteps([jog]);

    const stepIds = await putSteps([jog, jog, { ...squats, id: jogId }]);

    expect(new Set(stepIds).size).toBe(3);
  });

  it('shows a replacement to those who own the plan', async () => {
    const user = await createPlanOwner();

    await putPlan({ title: 'Revised' });

    expect(await listTitles(user)).toEqual(['Revised']);
  });

  it.each([
    ['needs a title', { title: ' ' }],
    ['1 to 200 steps', { steps: [] }],
    ['1 to 200 steps', { steps: Array(201).fill(jog) }],
    ['needs a name', { steps: [{ ...jog, name: '' }] }],
    ['1 second to 24 hours', { steps: [{ ...jog, durationSec: 0 }] }],
    ['1 to 1,000 reps', { steps: [{ ...squats, reps: 1.5 }] }],
    ['cannot start above its end', { steps: [{ ...jog, targetLow: 56 }] }],
    ['not valid', { steps: [{ ...jog, targetHigh: 101 }] }],
    ['not valid', { steps: [null] }],
    ['the same ID', { steps: Array(2).fill({ ...jog, id: STEP_ID }) }],
  ])('rejects an invalid plan with a message that says "%s"', async (expectedText, fields) => {
    const response = await putPlan(fields);

    expect(response.statusCode).toBe(400);
    expect(response.json().message).toContain(expectedText);
  });

  it('accepts a step name that was cut in the middle of an emoji', async () => {
    const response = await putPlan({ steps: [{ ...jog, name: 'Jog 🏃'.slice(0, -1) }] });

    expect(response.statusCode).toBe(201);
  });

  it('refuses the token of a user', async () => {
    const user = await server.createTestUser();

    const response = await user.put(`/admin/plans/${PLAN_ID}`, { title: 'Mine', steps: [jog] });

    expect(response.statusCode).toBe(401);
  });
});

describe('granting a plan', () => {
  it('reaches an address that signs up later, in any letter case', async () => {
    await putPlan();
    await grantPlan(' Lee@Example.com ');

    const user = await server.createTestUser({ email: 'lee@example.com' });

    expect(await listTitles(user)).toEqual(['Base']);
  });

  it('stores a repeated grant once', async () => {
    const user = await createPlanOwner();

    expect((await grantPlan(user.email)).statusCode).toBe(200);
    expect(await listTitles(user)).toEqual(['Base']);
  });

  it('answers 404 for an unknown plan', async () => {
    expect((await grantPlan('lee@example.com')).statusCode).toBe(404);
  });

  it('refuses the token of a user', async () => {
    const user = await server.createTestUser();
    await putPlan();

    const response = await user.post(`/admin/plans/${PLAN_ID}/grants`, { email: user.email });

    expect(response.statusCode).toBe(401);
  });
});

describe('reading plans', () => {
  it('returns an owned plan with its steps', async () => {
    const user = await createPlanOwner();

    expect((await user.get(`/plans/${PLAN_ID}`)).json()).toEqual({
      id: PLAN_ID,
      title: 'Base',
      steps: [{ ...jog, id: STEP_ID, reps: null }],
    });
  });

  it('hides a plan from a user who does not own it', async () => {
    await createPlanOwner();
    const otherUser = await server.createTestUser();

    expect(await listTitles(otherUser)).toEqual([]);
    expect((await otherUser.get(`/plans/${PLAN_ID}`)).statusCode).toBe(404);
  });

  it('pages from the latest grant to the earliest', async () => {
    const user = await createPlanOwner();
    const laterPlanId = randomUUID();
    server.clock.advanceTime(1000);
    await putPlan({ title: 'Later' }, laterPlanId);
    await grantPlan(user.email, laterPlanId);

    const { items, nextCursor } = (await user.get('/plans?limit=1')).json();

    expect(items).toMatchObject([{ title: 'Later' }]);
    expect(await listTitles(user, `?cursor=${nextCursor}`)).toEqual(['Base']);
  });
});

describe('the planStepId of a workout', () => {
  async function saveWithStep(user, planStepId) {
    return (await user.post('/workouts', buildManualUpload({ planStepId }))).json().planStepId;
  }

  it('is stored for a step of an owned plan', async () => {
    expect(await saveWithStep(await createPlanOwner(), STEP_ID)).toBe(STEP_ID);
  });

  it('is null for an unknown step', async () => {
    expect(await saveWithStep(await createPlanOwner(), randomUUID())).toBeNull();
  });

  it('is null for a step of a plan that only another user owns', async () => {
    await createPlanOwner();

    expect(await saveWithStep(await server.createTestUser(), STEP_ID)).toBeNull();
  });
});
