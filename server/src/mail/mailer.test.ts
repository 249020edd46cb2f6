import { once } from 'node:events';

import { SMTPServer } from 'smtp-server';
import { beforeEach, expect, it, vi } from 'vitest';

import { createSmtpMailer } from './mailer';
import { setUpTestServer } from '../../test/testServer';

const server = setUpTestServer();

let isSmtpDown;
beforeEach(async () => {
  isSmtpDown = true;
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _session, callback) => stream.on('end', callback).resume(),
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  listener.on('connection', (socket) => isSmtpDown && socket.destroy());
  await once(listener, 'listening');
  const mailer = createSmtpMailer({
    ...server.context.config,
    SMTP_URL: `smtp://127.0.0.1:${listener.address().port}`,
  });
  vi.spyOn(server.mailer, 'sendMail').mockImplementation((mail) => mailer.sendMail(mail));
  return () => listener.close();
});

function requestCode() {
  return server.anonymous.post('/auth/code', { email: 'maya@example.com' });
}

it('explains that the email was not sent while SMTP is down', async () => {
  const response = await requestCode();

  expect([response.statusCode, response.json().message]).toEqual([
    503,
    'We could not send the email. Check the address and try again in a moment.',
  ]);
});

it('sends a code when SMTP is back, however many requests failed', async () => {
  for (let count = 0; count < 5; count += 1) await requestCode();

  isSmtpDown = false;

  expect((await requestCode()).statusCode).toBe(204);
});
