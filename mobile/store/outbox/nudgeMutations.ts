import type { LocalDate } from '@exerta/domain/localDate';
import type { Nudge, NudgeCreate } from '@exerta/domain/schemas/nudge';
import type { PublicUser } from '@exerta/domain/schemas/publicUser';
import { randomUUID } from 'expo-crypto';

import { sendNudge, SENT_NUDGES_KEY } from '@/api/nudges';
import { getDeviceDate } from '@/helper/dates';

import type { Account } from '../account';

export interface NudgeMutation extends NudgeCreate {
  resource: 'nudge';
  /** The nudge expires when this date ends on the phone. */
  localDate: LocalDate;
}

export function enqueueNudge({ outbox, services }: Account, receiver: PublicUser): Promise<void> {
  const id = randomUUID();
  const localDate = getDeviceDate(services.clock.now());
  return outbox.enqueueMutation({
    mutation: { resource: 'nudge', id, toId: receiver.id, localDate },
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
  const nudge = await sendNudge(api, { id, toId });
  await queryClient.cancelQueries({ queryKey: SENT_NUDGES_KEY });
  queryClient.setQueryData<Nudge[]>(SENT_NUDGES_KEY, (nudges = []) => [...nudges, nudge]);
}
