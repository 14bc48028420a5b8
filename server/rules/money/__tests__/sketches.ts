/** Facts about a 10 € match, with whatever a test changes. */

export const factsWith = (sketch) => ({
  goal: 'hold',
  funding: 'none',
  priceCents: 1000,
  commissionCents: 150,
  payee: 'ready',
  payoutHeld: false,
  chargeStage: null,
  payoutStage: null,
  refundStage: null,
  holds: [],
  operations: [],
  ledger: [],
  ...sketch,
});

export const hold = (id, status, rest) => ({
  id,
  status,
  source: 'new',
  createdAt: 0,
  term: null,
  ...rest,
});

export const operation = (kind, status, rest) => ({
  kind,
  status,
  holdId: 'a',
  createdAt: 0,
  ...rest,
});
