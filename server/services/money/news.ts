/** Tells both players when a match's money reaches another stage. */
import { formatPrice } from '@tamis/shared/utils/money';
import type { Db } from '../../database/connection';
import { readNames } from '../../database/queries/payments';
import { signal } from '../../database/queries/signals';
import { netCents, type MoneyFacts, type Stages } from '../../rules/money/facts';
import { MONEY_PUSHES } from '../../texts/money';
import type { Context } from '../context';
import { getDisplayName } from '../playerDisplay';
import { notify, type Notice } from '../push';

const LINES = ['chargeStage', 'payoutStage', 'refundStage'] as const;

export async function announceStages(
  ctx: Context,
  tx: Db,
  plans: { facts: MoneyFacts; stages: Stages }[],
): Promise<void> {
  const changes = plans.flatMap(({ facts, stages }) =>
    LINES.filter((line) => stages[line] !== facts[line]).map((line) => ({
      facts,
      stage: stages[line],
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
  const names = await readNames(
    tx,
    pushes.flatMap(({ userIds }) => userIds),
  );

  const notices = pushes.map(({ facts, push }): Notice => {
    const [userId, partnerId, cents] =
      push.to === 'payer'
        ? [facts.payerId, facts.payeeId, facts.priceCents]
        : [facts.payeeId, facts.payerId, netCents(facts)];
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
