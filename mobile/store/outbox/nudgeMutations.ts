import type { LocalDate } from '@exerta/domain/localDate';
import type { Nudge, NudgeCreate } from '@exerta/domain/schemas/nudge';
import type { PublicUser } from '@exerta/domain/schemas/publicUser';
import { randomUUID } from 'expo-crypto';

import { getStatusCode } from '@/api/errors';
import { sendNudge, SENT_NUDGES_KEY } from '@/api/nudges';
import { getDeviceDate } from '@/helper/dates';

import type { Account } from '../account';
import type { Mutation } from './mutations';
import type { OutboxItem } from './Outbox';

export interface NudgeMutation extends NudgeCreate {
  resource: 'nudge';
  /** The nudge expires when this date ends on the phone. */
  localDate: LocalDate;
}

export type NudgeStatus = 'available' | 'pending' | 'failed' | 'sent';

/** A sender has at most one nudge per key. */
type NudgeKey = Pick<Nudge, 'toId' | 'localDate'>;

export function getNudgeStatus(
  key: NudgeKey,
  sentNudges: NudgeKey[],
  outboxItems: OutboxItem<Mutation>[],
): NudgeStatus {
  function hasKey({ toId, localDate }: NudgeKey): boolean {
    return toId === key.toId && localDate === key.localDate;
  }

  if (sentNudges.some(hasKey)) return 'sent';
  const item = outboxItems.find(
    ({ mutation }) => mutation.resource === 'nudge' && hasKey(mutation),
  );
  if (!item) return 'available';
  return item.failureMessage === null ? 'pending' : 'failed';
}

/** Does nothing when `receiver` has already been nudged today. */
export async function enqueueNudge(
  { outbox, queryClient, services }: Account,
  receiver: PublicUser,
): Promise<void> {
  const key = { toId: receiver.id, localDate: getDeviceDate(services.clock.now()) };
  const sentNudges = queryClient.getQueryData<NudgeKey[]>(SENT_NUDGES_KEY) ?? [];
  if (getNudgeStatus(key, sentNudges, outbox.items) !== 'available') return;

  const id = randomUUID();
  await outbox.enqueueMutation({
    mutation: { resource: 'nudge', id, ...key },
    description: `Nudge to ${receiver.displayName}`,
    entityId: id,
    isCreate: true,
    parentIds: [],
  });
}

/** Resolves without a request for an expired nudge, which removes it from the outbox. */
export async function sendNudgeMutation(
  { api, queryClient, services }: Account,
  { id, toId, localDate }: NudgeMutation,
): Promise<void> {
  if (localDate < getDeviceDate(services.clock.now())) return;
  await sendNudge(api, { id, toId }).catch((error: unknown) => {
    // 409 means that today's nudge was sent from another phone.
    if (getStatusCode(error) !== 409) throw error;
  });
  await queryClient.cancelQueries({ queryKey: SENT_NUDGES_KEY });
  queryClient.setQueryData<NudgeKey[]>(SENT_NUDGES_KEY, (nudges = []) => [
    ...nudges,
    { toId, localDate },
  ]);
}
