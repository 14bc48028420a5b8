/** The sales of the stand-in stores. A sale's state is derived from its `course` and the clock. */
import { hash } from 'node:crypto';
import { DAY } from '@tamis/shared/constants/durations';
import { PLAN_MONTHS, PLANS, PRODUCT_IDS, type StorePlatform } from '@tamis/shared/constants/plans';
import { later } from '@tamis/shared/utils/time';
import { DateTime } from 'luxon';
import sql from 'sql-template-tag';
import type { StandInOptions } from '../standIn';

/** The outcome of a sale. The first three values apply at the end of its period. */
export const COURSES = ['lapses', 'renews', 'renewal_fails', 'unpaid', 'refunded'] as const;
type Course = (typeof COURSES)[number];

const GRACE = 16 * DAY;
const BILLING_RETRY = 60 * DAY;

interface SaleRow {
  id: string;
  platform: StorePlatform;
  productId: string;
  months: number;
  accountId: string | null;
  expiresAt: Date;
  course: Course;
  acknowledged: boolean;
  sandbox: boolean;
  replaces: string | null;
}

export interface Sale extends SaleRow {
  standing: 'unpaid' | 'running' | 'grace' | 'retrying' | 'expired' | 'refunded';
  autoRenews: boolean;
  graceEndsAt: Date;
}

type Terms = Partial<Omit<SaleRow, 'id' | 'platform' | 'months' | 'acknowledged'>>;

export interface Sales {
  /** Sells `test:<plan>:<any id>`, once. Any other receipt sells nothing. */
  sell: (platform: StorePlatform, receipt: string, terms?: Terms) => Promise<Sale | undefined>;
  find: (platform: StorePlatform, id: string) => Promise<Sale | undefined>;
  setCourse: (sale: Sale, course: Course) => Promise<Sale>;
  acknowledge: (sale: Sale) => Promise<void>;
}

/** Sixteen digits, valid both as an Apple transaction id and as a Google purchase token. */
export function getSaleId(platform: StorePlatform, receipt: string): string {
  return String(2e15 + hash('sha256', platform + receipt, 'buffer').readUIntBE(0, 6));
}

function addMonths(start: Date, months: number): Date {
  return DateTime.fromJSDate(start, { zone: 'utc' }).plus({ months }).toJSDate();
}

function getSaleStanding({ course, expiresAt }: SaleRow, now: Date): Sale['standing'] {
  if (course === 'unpaid' || course === 'refunded') return course;
  if (now < expiresAt) return 'running';
  if (course !== 'renewal_fails' || now >= later(expiresAt, BILLING_RETRY)) return 'expired';
  return now < later(expiresAt, GRACE) ? 'grace' : 'retrying';
}

function getSaleAt(stored: SaleRow, now: Date): Sale {
  const row = { ...stored };
  while (row.course === 'renews' && row.expiresAt <= now)
    row.expiresAt = addMonths(row.expiresAt, row.months);
  const standing = getSaleStanding(row, now);
  const autoRenews = ['renews', 'renewal_fails'].includes(row.course) && standing !== 'expired';
  return { ...row, standing, autoRenews, graceEndsAt: later(row.expiresAt, GRACE) };
}

export function createSales({ db, clock }: StandInOptions): Sales {
  async function find(platform: StorePlatform, id: string): Promise<Sale | undefined> {
    const row = await db.maybe<SaleRow>(sql`
      select * from dev.store_sales where id = ${id} and platform = ${platform}`);
    return row && getSaleAt(row, clock.now());
  }

  return {
    find,
    async sell(platform, receipt, terms = {}) {
      const plan = PLANS.find((name) => receipt.startsWith(`test:${name}:`));
      if (!plan) return undefined;
      const { productId = PRODUCT_IDS[plan], course = 'lapses', sandbox = false } = terms;
      const [id, months] = [getSaleId(platform, receipt), PLAN_MONTHS[plan]];
      const { expiresAt = addMonths(clock.now(), months) } = terms;
      await db.run(sql`
        insert into dev.store_sales
        values (${id}, ${platform}, ${productId}, ${months}, ${terms.accountId},
                ${expiresAt}, ${course}, false, ${sandbox}, ${terms.replaces})
        on conflict do nothing`);
      return find(platform, id);
    },
    async setCourse(sale, course) {
      const now = clock.now();
      const expiresAt = course === 'refunded' ? now : sale.expiresAt;
      await db.run(sql`
        update dev.store_sales set course = ${course}, expires_at = ${expiresAt}
        where id = ${sale.id}`);
      return getSaleAt({ ...sale, course, expiresAt }, now);
    },
    async acknowledge({ id }) {
      await db.run(sql`update dev.store_sales set acknowledged = true where id = ${id}`);
    },
  };
}
