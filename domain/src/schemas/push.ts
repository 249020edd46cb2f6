import { z } from 'zod';

import { localDateSchema } from './common';

/** The data of a push notification, which tells the app what to open on a tap. */
export const pushDataSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('insight'), weekStart: localDateSchema }),
  z.object({ kind: z.literal('nudge') }),
]);
export type PushData = z.infer<typeof pushDataSchema>;
