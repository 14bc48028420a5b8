/** Notifies a player of an operator's decision by push, and by mail since pushes can be muted. */
import type { Db } from '../../database/connection';
import { findAddressee } from '../../database/queries/operatorPlayers';
import { enqueue } from '../../database/queries/queue';
import { wordDecision, wordDecisionMail, type Decision } from '../../texts/operator';
import type { Context } from '../context';
import { notify } from '../push';

export async function notifyDecision(
  ctx: Context,
  tx: Db,
  userId: string,
  decision: Decision,
): Promise<void> {
  await notify(ctx, tx, [
    {
      userId,
      mentionedUserId: null,
      group: 'reminders',
      target: { screen: 'settings' },
      text: ({ locale }) => wordDecision(decision, locale),
    },
  ]);
  await enqueue(tx, [{ task: 'decisionMail', payload: { userId, decision }, maxAttempts: 12 }]);
}

export async function mailDecision(
  ctx: Context,
  { userId, decision }: { userId: string; decision: Decision },
): Promise<void> {
  const user = await findAddressee(ctx.db, userId);
  if (!user?.email) return;
  const words = wordDecisionMail(decision, user.locale, ctx.config.company.supportEmail);
  await ctx.ports.mail.send({ to: user.email, ...words });
}
