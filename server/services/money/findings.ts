/** Puts what the provider says on record, and draws the consequences for the match. */
import type { Db } from '../../database/connection';
import { saveCard } from '../../database/queries/cards';
import { setHoldStatus, setHoldTerm } from '../../database/queries/holds';
import { noteError, setOperationStatus } from '../../database/queries/moneyOperations';
import { readMoneyFacts, setDeclined } from '../../database/queries/payments';
import type { HoldState, TransferState } from '../../ports/money';
import { isTransfer, unresolved, type MoneyFacts } from '../../rules/money/facts';
import { holdStatusAfter, outcomeOf, transferStatusAfter } from '../../rules/money/findings';
import { fundingOf } from '../../rules/money/standing';
import type { Context } from '../context';
import { recordFunding, withMatch } from '../matches/life';
import type { Finding } from './calls';
import { forgetAtProvider } from './cards';
import { updateBooks } from './plan';

async function recordHold(
  ctx: Context,
  tx: Db,
  facts: MoneyFacts,
  id: string,
  seen: HoldState,
): Promise<void> {
  const hold = facts.holds.find((each) => each.id === id);
  if (!hold) return;
  const status = holdStatusAfter(hold.status, seen.status);
  await setHoldStatus(tx, [id], status, status === 'waiting' && 'url' in seen ? seen.url : null);

  const operation = unresolved(facts);
  if (operation?.holdId === id && !isTransfer(operation)) {
    await setOperationStatus(tx, operation.id, outcomeOf(operation.kind, status));
  }
  if (status === hold.status) return;

  const byPayer = hold.source !== 'renewal';
  if (status === 'held' && seen.status === 'held') {
    const { card, expiresAt } = seen;
    const isCardRemoved = hold.source === 'saved' && hold.cardId === null;
    if (card && isCardRemoved) await forgetAtProvider(tx, [card.id]);
    else if (card && byPayer) await saveCard(tx, facts.payerId, card);
    await setHoldTerm(tx, id, {
      cardId: card?.id ?? hold.cardId,
      heldAt: ctx.clock.now(),
      expiresAt,
    });
  }
  // A capture is refused long after the payer has left, unless they are settling it right now.
  const payerWaits = byPayer && (!hold.term || facts.funding === 'capture_refused');
  if (status === 'refused' && payerWaits) await setDeclined(tx, facts.matchId, true);
}

async function recordTransfer(
  tx: Db,
  facts: MoneyFacts,
  id: string,
  seen: TransferState,
): Promise<void> {
  const operation = facts.operations.find((each) => each.id === id);
  if (operation) await setOperationStatus(tx, id, transferStatusAfter(operation.status, seen));
}

/** Records `outcome`, and returns true if that starts another operation. */
export function conclude(
  ctx: Context,
  matchId: string,
  outcome: Finding | Error | undefined,
  options: { afterPoll: boolean },
): Promise<boolean> {
  return withMatch(ctx, matchId, null, async (tx) => {
    if (outcome instanceof Error) await noteError(tx, matchId, outcome.message);
    else if (outcome) {
      for (const facts of await readMoneyFacts(tx, [matchId])) {
        if ('hold' in outcome) await recordHold(ctx, tx, facts, outcome.id, outcome.hold);
        else await recordTransfer(tx, facts, outcome.id, outcome.transfer);
      }
    }

    for (const facts of await readMoneyFacts(tx, [matchId])) {
      const funding = fundingOf(facts, ctx.clock.now().getTime());
      if (funding !== facts.funding) await recordFunding(ctx, tx, matchId, funding);
    }
    return (await updateBooks(ctx, tx, [matchId], options)).length > 0;
  });
}
