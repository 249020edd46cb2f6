import { z } from 'zod';

/** The simulation state that the development server holds and the development app mirrors. */
export const devStateSchema = z.object({
  clockOffsetMs: z.number(),
  isOffline: z.boolean(),
});
export type DevState = z.infer<typeof devStateSchema>;
