import type { PushData } from '@exerta/domain/schemas/push';

import type { PushSender } from '../src/push/pushSender';

export interface SentPush {
  token: string;
  title: string;
  body: string;
  data: PushData;
}

export class InMemoryPushSender implements PushSender {
  sentPushes: SentPush[] = [];

  async send(token: string, title: string, body: string, data: PushData): Promise<void> {
    this.sentPushes.push({ token, title, body, data });
  }
}
