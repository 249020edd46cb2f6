import { z } from 'zod';

import { idSchema } from './common';

/** The only account fields that other users receive. */
export const publicUserSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  isCoach: z.boolean(),
});
export type PublicUser = z.infer<typeof publicUserSchema>;
