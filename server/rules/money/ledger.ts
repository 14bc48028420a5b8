/** What the ledger lacks. It is a difference from the facts, so no event can be booked twice. */
import { netCents, succeeded, takings, type MoneyFacts, type Transfer } from './facts';

export function transfersDue(facts: MoneyFacts): Transfer[] {
  const captures = takings(facts).length;
  const earned = facts.goal === 'pay' && captures > 0;
  const payable = earned ? netCents(facts) : 0;
  const paidOut = succeeded(facts, 'payout').length * netCents(facts);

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
