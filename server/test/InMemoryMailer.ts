import type { Mail, Mailer } from '../src/mail/mailer';

export class InMemoryMailer implements Mailer {
  sentMails: Mail[] = [];

  async sendMail(mail: Mail): Promise<void> {
    this.sentMails.push(mail);
  }

  getLatestCode(email: string): string {
    const code = this.sentMails.findLast(({ to }) => to === email)?.subject.match(/\d{6}/)?.[0];
    if (code === undefined) throw new Error(`No code was sent to ${email}`);
    return code;
  }
}
