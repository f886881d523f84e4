import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';
import { MAIL_URL } from './environment';

interface Mail {
  id: string;
  subject: string;
  to: { address: string }[];
}

export const createEmail = (): string =>
  `${randomUUID().slice(0, 8)}@example.com`;

const findMail = async (email: string): Promise<Mail | undefined> => {
  const mails: Mail[] = await (await fetch(`${MAIL_URL}/api/email`)).json();
  return mails.find(mail => mail.to[0].address === email);
};

/** Waits for a sign-in code and deletes its mail, so that the next call waits for a new one. */
export const receiveSignInCode = async (email: string): Promise<string> => {
  await expect.poll(() => findMail(email)).toBeDefined();
  const mail = (await findMail(email))!;
  await fetch(`${MAIL_URL}/api/email/${mail.id}`, { method: 'DELETE' });
  return mail.subject.match(/\d{6}/)![0];
};
