/** Compares the stored data with the acknowledged writes and with the switch's own records. */
import assert from 'node:assert/strict';
import sql from 'sql-template-tag';
import { listRecords } from '../../dev/standIns/money/records';

const EXPECTED_SWITCH_RECORDS = {
  paid: ['payment 1000 succeeded', 'payout 850 success'],
  released: ['payment 1000 cancelled'],
  held: ['payment 1000 requires_capture'],
};

async function verifyState({ id, expected, challenger }) {
  const { state } = await challenger.get(`/matches/${id}`);
  assert.deepEqual({ id, state }, { id, state: expected.state });
}

async function verifyMessages({ id, expected, slicer, messages }) {
  const { items } = await slicer.get(`/matches/${id}/messages`);
  const expectedCount = messages.length + expected.systemMessageCount;
  assert.deepEqual(
    items.map(({ seq }) => seq),
    Array.from({ length: expectedCount }, (_, index) => index + 1),
  );
  assert.deepEqual(
    items.filter(({ kind }) => kind === 'text'),
    messages.map(({ type, ...message }) => message),
  );
}

async function verifySwitchRecords({ switchDb }, matches) {
  const recordsByMatch = {};
  for (const kind of ['payment', 'payout', 'refund']) {
    for (const { details, status } of await listRecords(switchDb, kind)) {
      recordsByMatch[details.metadata.match_id] ??= [];
      recordsByMatch[details.metadata.match_id].push(`${kind} ${details.amount} ${status}`);
    }
  }
  assert.deepEqual(
    recordsByMatch,
    Object.fromEntries(
      matches.map(({ id, expected }) => [id, EXPECTED_SWITCH_RECORDS[expected.payment]]),
    ),
  );
}

async function verifyTotals({ db }, matchCount, paidCount) {
  const totals = await db.one(sql`
    select (select count(*) from matches) as match_count,
           sum(amount_cents) filter (where from_account = 'card') as charged_cents,
           sum(amount_cents) filter (where to_account = 'commission') as commission_cents,
           sum(amount_cents) filter (where to_account = 'paid_out') as paid_out_cents
    from ledger`);
  assert.deepEqual(totals, {
    matchCount,
    chargedCents: paidCount * 1000,
    commissionCents: paidCount * 150,
    paidOutCents: paidCount * 850,
  });
}

/** Returns the counts of what was verified. */
export async function verifyData(cluster, { matches, crossServerDeliveries }) {
  const paidCount = matches.filter(({ expected }) => expected.payment === 'paid').length;
  for (const match of matches) {
    await verifyState(match);
    await verifyMessages(match);
  }
  await verifySwitchRecords(cluster, matches);
  await verifyTotals(cluster, matches.length, paidCount);

  return {
    matches: matches.length,
    paidMatches: paidCount,
    messages: matches.flatMap(({ messages }) => messages).length,
    crossServerMessages: crossServerDeliveries.length,
  };
}
