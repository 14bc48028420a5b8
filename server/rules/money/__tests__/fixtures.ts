/** Builders for the payment facts of a 10 € match. */

export const createFacts = (overrides) => ({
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
  ...overrides,
});

export const hold = (id, status, overrides) => ({
  id,
  status,
  source: 'new',
  createdAt: 0,
  term: null,
  ...overrides,
});

export const operation = (kind, status, overrides) => ({
  kind,
  status,
  holdId: 'a',
  createdAt: 0,
  ...overrides,
});
