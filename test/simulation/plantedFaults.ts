/** Deliberate bugs, which the simulation must detect. */
import { randomUUID } from 'node:crypto';

export const PLANTED_FAULTS = {
  /** Retries an unresolved payout under a new id, instead of reading it by its own. */
  freshIdOnRetry: {
    overrideAdapter(adapter) {
      const sentIds = new Set();
      return {
        readPayout: async () => null,
        payOut(order) {
          const id = sentIds.has(order.id) ? randomUUID() : order.id;
          sentIds.add(order.id);
          return adapter.payOut({ ...order, id });
        },
      };
    },
  },

  releaseNotSent: {
    overrideAdapter: () => ({ release: async () => ({ status: 'ended' }) }),
  },

  centLostInLedger: {
    sql: `
      create function subtract_cent() returns trigger language plpgsql
        as 'begin new.amount_cents = new.amount_cents - 1; return new; end';
      create trigger subtract_cent before insert on ledger
        for each row when (new.to_account = 'payable') execute function subtract_cent()`,
  },
};
