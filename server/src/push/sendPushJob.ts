import { idSchema } from '@exerta/domain/schemas/common';
import { pushDataSchema } from '@exerta/domain/schemas/push';
import { eq } from 'drizzle-orm';
import { z } from 'zod';

import { users } from '../account/tables';
import type { Job } from '../jobs/queue';

const payloadSchema = z.object({
  userId: idSchema,
  title: z.string(),
  body: z.string(),
  data: pushDataSchema,
});

/** Reads the token when it runs, so a retry never reaches a phone that has since signed out. */
export const sendPushJob: Job<z.infer<typeof payloadSchema>> = {
  name: 'send_push',
  payloadSchema,
  async run({ db, pushSender }, { userId, title, body, data }) {
    const [user] = await db
      .select({ pushToken: users.pushToken })
      .from(users)
      .where(eq(users.id, userId));
    if (user?.pushToken) await pushSender.send(user.pushToken, title, body, data);
  },
};
