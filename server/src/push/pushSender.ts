import type { PushData } from '@exerta/domain/schemas/push';

export interface PushSender {
  /** Rejects when the push should be retried. */
  send(token: string, title: string, body: string, data: PushData): Promise<void>;
}
