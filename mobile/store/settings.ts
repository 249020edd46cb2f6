import { ACTIVITY_TYPES } from '@exerta/domain/activity';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { AccountStorage } from './AccountStorage';

export const STRIDE_M_RANGE = { min: 0.3, max: 2.5 } as const;

const strideSchema = z.number().min(STRIDE_M_RANGE.min).max(STRIDE_M_RANGE.max);

/** One account's choices on this phone. Each field has a default, so a new field needs no migration. */
const settingsSchema = z.object({
  isAudioEnabled: z.boolean().catch(true),
  /** `amount` counts minutes, or kilometers or miles according to the user's units. */
  promptInterval: z
    .object({ basis: z.enum(['time', 'distance']), amount: z.number().positive() })
    .nullable()
    .catch({ basis: 'time', amount: 5 }),
  hasZonePrompts: z.boolean().catch(true),
  runningStrideM: strideSchema.catch(1.05),
  walkingStrideM: strideSchema.catch(0.75),
  pairedMonitor: z.object({ id: z.string(), name: z.string() }).nullable().catch(null),
  /** What Start workout preselects. */
  lastActivity: z
    .object({ type: z.enum(ACTIVITY_TYPES), indoor: z.boolean() })
    .catch({ type: 'run', indoor: false }),
  hasSeenPushPrompt: z.boolean().catch(false),
  /** Null until the account's badges have loaded once on this phone. */
  seenBadgeCodes: z.array(z.string()).nullable().catch(null),
});
export type Settings = z.infer<typeof settingsSchema>;

export type SettingsStore = StoreApi<{
  settings: Settings;
  updateSettings: (update: Partial<Settings>) => Promise<void>;
}>;

export async function loadSettingsStore(storage: AccountStorage): Promise<SettingsStore> {
  const storedSettings = settingsSchema.parse((await storage.readJson('settings')) ?? {});
  return createStore((setState, getState) => ({
    settings: storedSettings,
    updateSettings(update) {
      const settings = { ...getState().settings, ...update };
      setState({ settings });
      return storage.writeJson('settings', settings);
    },
  }));
}
