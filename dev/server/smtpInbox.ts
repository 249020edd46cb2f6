import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';

import { SMTPServer } from 'smtp-server';

export interface SmtpInbox {
  url: string;
  close(): Promise<void>;
}

/** Starts a loopback SMTP server that reports the sign-in code of each mail it receives. */
export async function startSmtpInbox(
  onCode: (email: string, code: string) => void,
): Promise<SmtpInbox> {
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData(stream, session, callback) {
      text(stream).then((message) => {
        const code = message.match(/^Subject: .*?(\d{6})/m)?.[1];
        const [recipient] = session.envelope.rcptTo;
        if (code && recipient) onCode(recipient.address, code);
        callback();
      }, callback);
    },
  });
  const listener = server.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    close: () => new Promise((resolve) => server.close(() => resolve())),
  };
}
