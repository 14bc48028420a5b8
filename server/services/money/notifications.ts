/** Notifies both players when a stage of their payment changes. */
import { formatPrice } from '@tamis/shared/utils/money';
import type { Db } from '../../database/connection';
import { signal } from '../../database/queries/signals';
import { readDisplayNames } from '../../database/queries/users';
import { getNetCents, type MoneyFacts, type Stages } from '../../rules/money/facts';
import { MONEY_PUSHES } from '../../texts/money';
import type { Context } from '../context';
import { getDisplayName } from '../playerDisplay';
import { notify, type Notice } from '../push';

const STAGE_FIELDS = ['chargeStage', 'payoutStage', 'refundStage'] as const;

export async function notifyStageChanges(
  ctx: Context,
  tx: Db,
  plans: { facts: MoneyFacts; stages: Stages }[],
): Promise<void> {
  const changes = plans.flatMap(({ facts, stages }) =>
    STAGE_FIELDS.filter((field) => stages[field] !== facts[field]).map((field) => ({
      facts,
      stage: stages[field],
      userIds: [facts.payerId, facts.payeeId],
    })),
  );
  await signal(
    tx,
    changes.map(({ userIds }) => ({ type: 'changed', topic: 'wallet', userIds })),
  );

  const pushes = changes.flatMap((change) =>
    MONEY_PUSHES.filter(({ stage }) => stage === change.stage).map((push) => ({ ...change, push })),
  );
  if (pushes.length === 0) return;
  const names = await readDisplayNames(
    tx,
    pushes.flatMap(({ userIds }) => userIds),
  );

  const notices = pushes.map(({ facts, push }): Notice => {
    const [userId, partnerId, cents] =
      push.to === 'payer'
        ? [facts.payerId, facts.payeeId, facts.priceCents]
        : [facts.payeeId, facts.payerId, getNetCents(facts)];
    const partnerName = names.get(partnerId) ?? null;
    return {
      userId,
      mentionedUserId: partnerName === null ? null : partnerId,
      group: 'money',
      target:
        push.opens === 'match' ? { screen: 'match', matchId: facts.matchId } : { screen: 'wallet' },
      text: ({ locale }) =>
        push[locale]({
          name: getDisplayName(partnerName, locale),
          amount: formatPrice(cents, locale),
        }),
    };
  });
  await notify(ctx, tx, notices);
}
