import type { PushData } from '@exerta/domain/schemas/push';

import type { Unsubscribe } from './subscription';

/** Only the phone's settings can change `denied`. */
export type PushPermission = 'granted' | 'undetermined' | 'denied';

export type PushListener = (data: PushData) => void;

export interface Notifier {
  getPermission(): Promise<PushPermission>;

  /** Asks for permission unless it is granted. Returns the push token, or null without one. */
  register(): Promise<string | null>;

  /** Calls `listener` for each push that arrives while the app is open. */
  onReceive(listener: PushListener): Unsubscribe;

  /** Calls `listener` once for each tapped push, starting with one that launched the app. */
  onTap(listener: PushListener): Unsubscribe;
}
