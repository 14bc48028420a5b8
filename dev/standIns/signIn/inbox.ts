/** Received mails and texts. They are kept in the database, so that every process sees them all. */
import { Router } from 'express';
import sql, { empty } from 'sql-template-tag';
import type { Db } from '../../../server/database/connection';

const CHANNELS = ['mail', 'sms'] as const;
type Channel = (typeof CHANNELS)[number];

export interface Received {
  to: string;
  subject: string;
  text: string;
}

export async function keepInInbox(db: Db, channel: Channel, message: Received): Promise<void> {
  await db.run(sql`
    insert into dev.inbox (channel, recipient, subject, text)
    values (${channel}, ${message.to}, ${message.subject}, ${message.text})`);
}

/** Newest first: all that one recipient got, or the latest 50 of everyone's. */
export function readInbox(db: Db, channel: Channel, to?: string): Promise<Received[]> {
  return db.many(sql`
    select recipient as "to", subject, text from dev.inbox
    where channel = ${channel} ${to ? sql`and recipient = ${to}` : empty}
    order by id desc limit ${to ? null : 50}`);
}

/** A `+` typed into a browser's address bar arrives as a space. */
function recipientOf(typed: string): string {
  return typed
    .replace(/^ (?=\d+$)/, '+')
    .trim()
    .replaceAll(' ', '+')
    .toLowerCase();
}

export function inboxRoutes(db: Db): Router {
  const router = Router();
  for (const channel of CHANNELS) {
    router.get(`/${channel}`, async ({ query: { to } }, response) => {
      response.json(await readInbox(db, channel, typeof to === 'string' ? recipientOf(to) : ''));
    });
  }
  return router;
}
