/** A player gives their bank details at a one-time link. The IBAN goes to the provider alone. */
import type { BankForm } from '@tamis/shared/api/money';
import { MINUTE } from '@tamis/shared/constants/durations';
import { later } from '@tamis/shared/utils/time';
import { dismissFailures } from '../../database/queries/moneyOperations';
import { lockUnpaidMatches } from '../../database/queries/payments';
import {
  deletePayoutAccount,
  deletePayoutLink,
  findPayoutLink,
  insertPayoutAccount,
  savePayoutLink,
  type PayoutAccount,
  type PayoutLink,
} from '../../database/queries/payoutAccounts';
import { signal } from '../../database/queries/signals';
import { lockUsers } from '../../database/queries/users';
import { readBankForm, type BankFaults } from '../../rules/money/bankForm';
import { hashSecret, newSecret } from '../../rules/secrets';
import type { Caller } from '../callers';
import type { Context } from '../context';
import { enqueueMethodDeletions } from './methodDeletion';
import { planPayments } from './planPayments';
import { assertReturnsToApp } from './returnUrl';

const LINK_LIFE = 30 * MINUTE;

export type SetUp =
  | { status: 'gone' }
  | { status: 'open'; link: PayoutLink; form?: BankForm; faults?: BankFaults; unreachable?: true }
  | { status: 'done'; link: PayoutLink; last4: string };

export async function createPayoutLink(
  ctx: Context,
  caller: Caller,
  returnUrl?: string,
): Promise<{ url: string }> {
  assertReturnsToApp(ctx, returnUrl);
  const token = newSecret();
  const link = { userId: caller.id, locale: caller.locale, returnUrl: returnUrl ?? null };
  await savePayoutLink(ctx.db, link, hashSecret(token), later(ctx.clock.now(), LINK_LIFE));
  return { url: `${ctx.config.publicUrl}/payouts/${token}` };
}

export async function openPayoutLink(ctx: Context, token: string): Promise<SetUp> {
  const link = await findPayoutLink(ctx.db, hashSecret(token), ctx.clock.now());
  return link ? { status: 'open', link } : { status: 'gone' };
}

/** Spends the link, and sends every payout that waited for these details or failed on the old ones. */
function enablePayouts(
  ctx: Context,
  token: string,
  link: PayoutLink,
  account: PayoutAccount,
): Promise<SetUp> {
  const { userId } = link;
  return ctx.db.transaction(async (tx) => {
    await lockUsers(tx, [userId]);
    if (!(await findPayoutLink(tx, hashSecret(token), ctx.clock.now()))) {
      await enqueueMethodDeletions(tx, [account.providerAccountId]);
      return { status: 'gone' };
    }
    const matchIds = await lockUnpaidMatches(tx, userId);
    const replaced = await deletePayoutAccount(tx, userId);

    await deletePayoutLink(tx, userId);
    await insertPayoutAccount(tx, userId, account);
    await enqueueMethodDeletions(
      tx,
      replaced.filter((id) => id !== account.providerAccountId),
    );
    await dismissFailures(tx, matchIds, ['payout']);
    await planPayments(ctx, tx, matchIds);
    await signal(tx, [{ type: 'changed', topic: 'wallet', userIds: [userId] }]);
    return { status: 'done', link, last4: account.last4 };
  });
}

export async function submitBankForm(ctx: Context, token: string, form: BankForm): Promise<SetUp> {
  const opened = await openPayoutLink(ctx, token);
  if (opened.status !== 'open') return opened;
  const { iban, holder, faults } = readBankForm(form);
  if (Object.keys(faults).length > 0) return { ...opened, form, faults };

  let providerAccountId: string | null;
  try {
    providerAccountId = await ctx.ports.payments.saveBankAccount(opened.link.userId, iban, holder);
  } catch (error) {
    ctx.log.warn({ err: error }, 'payment provider gave no answer');
    return { ...opened, form, unreachable: true };
  }
  if (!providerAccountId) return { ...opened, form, faults: { iban: 'refused' } };
  return enablePayouts(ctx, token, opened.link, {
    providerAccountId,
    last4: iban.slice(-4),
    holder,
  });
}
