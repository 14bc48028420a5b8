/** Computes the difference between the facts and the ledger, so no transfer is recorded twice. */
import {
  getNetCents,
  listCapturedHolds,
  listSucceeded,
  type MoneyFacts,
  type Transfer,
} from './facts';

export function listMissingTransfers(facts: MoneyFacts): Transfer[] {
  const captures = listCapturedHolds(facts).length;
  const earned = facts.goal === 'pay' && captures > 0;
  const payable = earned ? getNetCents(facts) : 0;
  const paidOut = listSucceeded(facts, 'payout').length * getNetCents(facts);

  const totals: Transfer[] = [
    { from: 'card', to: 'escrow', amountCents: captures * facts.priceCents },
    { from: 'escrow', to: 'payable', amountCents: payable },
    { from: 'escrow', to: 'commission', amountCents: earned ? facts.commissionCents : 0 },
    { from: 'platform', to: 'payable', amountCents: Math.max(0, paidOut - payable) },
    { from: 'payable', to: 'paid_out', amountCents: paidOut },
  ];
  return totals
    .map(({ from, to, amountCents }) => ({
      from,
      to,
      amountCents: facts.ledger
        .filter((booked) => booked.from === from && booked.to === to)
        .reduce((rest, booked) => rest - booked.amountCents, amountCents),
    }))
    .filter(({ amountCents }) => amountCents !== 0);
}
