/** Fills a new development database with the demo. A run that was cut short goes on where it stopped. */
import { DAY } from '@tamis/shared/constants/durations';
import { later } from '@tamis/shared/utils/time';
import { DateTime } from 'luxon';
import sql from 'sql-template-tag';
import { connect, type Db } from '../../server/database/connection';
import { hashSecret } from '../../server/rules/secrets';
import { advanceTimeTo } from '../server/advanceTime';
import { prepareDatabase } from '../server/database';
import { launchDevServer, type DevServer } from '../server/launch';
import { actAs, type Actor } from './actor';
import { insertCrowd } from './crowd';
import { insertPlayer } from './insertPlayer';
import { LOGINS, OPERATOR_TOKEN, type Login } from './logins';
import { insertPortraits, type PlayerPortrait } from './portraits/insert';
import { STORY, STORY_DAYS, type Stage } from './story';

interface Progress {
  today: Date;
  scenesBegun: number;
  finished: boolean;
}

async function begin(tx: Db): Promise<Progress> {
  const today = new Date();
  const portraits: PlayerPortrait[] = [];
  for (const login of Object.values(LOGINS)) {
    const id = await insertPlayer(tx, login, later(today, -STORY_DAYS * DAY));
    portraits.push({ id, portrait: login.portrait });
  }
  await insertPortraits(tx, portraits);
  await tx.run(sql`
    insert into operators (name, token_hash, created_at)
    values ('Demo operator', ${hashSecret(OPERATOR_TOKEN)}, ${today})`);
  return tx.one(sql`insert into dev.demo (today) values (${today}) returning *`);
}

export async function setStage({ ctx, clock }: DevServer, today: Date): Promise<Stage> {
  const actors = {} as Record<Login, Actor>;
  for (const [login, { email }] of Object.entries(LOGINS)) {
    const { id } = await ctx.db.one<{ id: string }>(
      sql`select id from users where email = ${email}`,
    );
    actors[login as Login] = await actAs(ctx, id);
  }
  const midnight = DateTime.fromJSDate(today, { zone: 'Europe/Paris' }).startOf('day');
  const at = (days: number, hours: number): Date => midnight.plus({ days, hours }).toJSDate();
  return { ...actors, at, waitUntil: (day, hour) => advanceTimeTo(ctx, clock, at(day, hour)) };
}

/** The story runs on a server of its own, whose clock starts months ago. */
async function tell(databaseUrl: string, { today, scenesBegun }: Progress): Promise<void> {
  const server = await launchDevServer({ databaseUrl, frozenAt: later(today, -STORY_DAYS * DAY) });
  const stage = await setStage(server, today);
  for (const scene of STORY.slice(scenesBegun)) {
    await server.ctx.db.run(sql`update dev.demo set scenes_begun = scenes_begun + 1`);
    await scene(stage);
  }
  await advanceTimeTo(server.ctx, server.clock, today);
  await server.stop();
}

async function finish(tx: Db): Promise<void> {
  await insertCrowd(tx, new Date());
  await tx.run(sql`delete from sessions`);
  await tx.run(sql`update dev.clock set ahead_ms = 0`);
  await tx.run(sql`update dev.demo set finished = true`);
}

export async function seedDemo(databaseUrl: string): Promise<void> {
  const db = connect(databaseUrl, console.error);
  await db.transaction(async (turn) => {
    await turn.run(sql`select pg_advisory_xact_lock(hashtext('tamis:demo'))`);
    await prepareDatabase(db);
    const progress =
      (await db.maybe<Progress>(sql`table dev.demo`)) ?? (await db.transaction(begin));
    if (progress.finished) return;
    console.log('Seeding the demo, once…');
    await tell(databaseUrl, progress);
    await db.transaction(finish);
  });
  await db.pool.end();
}
