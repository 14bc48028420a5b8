/** Stores a result from the provider, then updates the match's funding and its payment. */
import type { Db } from '../../database/connection';
import { saveCard } from '../../database/queries/cards';
import { setHoldStatus, setHoldTerm } from '../../database/queries/holds';
import { noteError, setOperationStatus } from '../../database/queries/moneyOperations';
import { readMoneyFacts, setDeclined } from '../../database/queries/payments';
import { isUserDeleted } from '../../database/queries/users';
import type { HoldState, TransferState } from '../../ports/money';
import { findPendingOperation, isTransfer, type MoneyFacts } from '../../rules/money/facts';
import { getFunding } from '../../rules/money/paymentStatus';
import {
  getNextHoldStatus,
  getNextTransferStatus,
  getOperationStatus,
} from '../../rules/money/statusTransitions';
import type { Context } from '../context';
import { recordFunding } from '../matches/funding';
import { withLockedMatch } from '../matches/locking';
import type { ProviderResult } from './executeOperation';
import { enqueueMethodDeletions, enqueueMethodErasure } from './methodDeletion';
import { updatePayments } from './planPayments';

async function recordHold(
  ctx: Context,
  tx: Db,
  facts: MoneyFacts,
  id: string,
  reported: HoldState,
): Promise<void> {
  const hold = facts.holds.find((each) => each.id === id);
  if (!hold) return;
  const status = getNextHoldStatus(hold.status, reported.status);
  await setHoldStatus(
    tx,
    [id],
    status,
    status === 'waiting' && 'url' in reported ? reported.url : null,
  );

  const operation = findPendingOperation(facts);
  if (operation?.holdId === id && !isTransfer(operation)) {
    await setOperationStatus(tx, operation.id, getOperationStatus(operation.kind, status));
  }
  if (status === hold.status) return;

  const byPayer = hold.source !== 'renewal';
  if (status === 'held' && reported.status === 'held') {
    const { card, expiresAt } = reported;
    const isCardRemoved = hold.source === 'saved' && hold.cardId === null;
    if (card && isCardRemoved) await enqueueMethodDeletions(tx, [card.id]);
    else if (card && byPayer) await saveCard(tx, facts.payerId, card);
    await setHoldTerm(tx, id, {
      cardId: card?.id ?? hold.cardId,
      heldAt: ctx.clock.now(),
      expiresAt,
    });
  }
  // A card page can outlive its account, and the provider saves any card that is entered on it.
  const wasCardPageOpen = byPayer && !hold.term;
  if (wasCardPageOpen && (await isUserDeleted(tx, facts.payerId)))
    await enqueueMethodErasure(tx, facts.payerId);

  // A capture is refused long after the payer has left, unless they are settling it right now.
  const isPayerWaiting = byPayer && (!hold.term || facts.funding === 'capture_refused');
  if (status === 'refused' && isPayerWaiting) await setDeclined(tx, facts.matchId, true);
}

async function recordTransfer(
  tx: Db,
  facts: MoneyFacts,
  id: string,
  reported: TransferState,
): Promise<void> {
  const operation = facts.operations.find((each) => each.id === id);
  if (operation)
    await setOperationStatus(tx, id, getNextTransferStatus(operation.status, reported));
}

/** Records `outcome`, and returns true if that starts another operation. */
export function recordResult(
  ctx: Context,
  matchId: string,
  outcome: ProviderResult | Error | undefined,
  options: { afterPoll: boolean },
): Promise<boolean> {
  return withLockedMatch(ctx, matchId, null, async (tx) => {
    if (outcome instanceof Error) await noteError(tx, matchId, outcome.message);
    else if (outcome) {
      for (const facts of await readMoneyFacts(tx, [matchId])) {
        if ('hold' in outcome) await recordHold(ctx, tx, facts, outcome.id, outcome.hold);
        else await recordTransfer(tx, facts, outcome.id, outcome.transfer);
      }
    }

    for (const facts of await readMoneyFacts(tx, [matchId])) {
      const funding = getFunding(facts, ctx.clock.now().getTime());
      if (funding !== facts.funding) await recordFunding(ctx, tx, matchId, funding);
    }
    return (await updatePayments(ctx, tx, [matchId], options)).length > 0;
  });
}
