import sql, { raw } from 'sql-template-tag';
import { describe, expect, test } from 'vitest';
import { withLockedMatch } from '../../../server/services/matches/locking';
import {
  holdPayout,
  listMoneyNeedingAttention,
  readMatchMoney,
  releasePayout,
  retryPayment,
} from '../../../server/services/money/operatorActions';
import { fileWorld } from '../../support/fileWorld';
import { matchIn, pair } from '../../support/matches';
import {
  BANK_DETAILS,
  IBANS,
  postForm,
  setUpPayouts,
  switchStatuses,
  walletLines,
} from '../../support/money';
import { pushInbox } from '../../support/pushes';

const world = fileWorld();

const soonIn = (state, players) =>
  matchIn(world, state, players, { startAt: world.in({ hours: 2 }) });
const payouts = async (id) => (await switchStatuses(world, id)).payouts;
const oversee = (action, id) =>
  withLockedMatch(world.ctx, id, null, (tx) => action(world.ctx, tx, id));
const attentionFor = async (id) =>
  (await listMoneyNeedingAttention(world.ctx)).items.find(({ matchId }) => matchId === id)?.reason;
const refund = async (id) =>
  (await world.operator()).post(`/admin/matches/${id}/refund`, { note: 'Agreed' });

async function completed(iban) {
  const players = await pair(world);
  if (iban) await setUpPayouts(players.slicer, iban);
  return { ...players, id: (await soonIn('completed', players)).id };
}

describe('payouts', () => {
  test('a payout waits for set-up, and is pushed both times', async () => {
    const players = await pair(world);
    const { slicer } = players;
    const pushes = await pushInbox(world, slicer);
    const { id } = await soonIn('completed', players);
    expect(await slicer.get('/wallet')).toMatchObject({
      payoutStatus: 'none',
      pendingCents: 850,
      paidCents: 0,
    });
    expect(await walletLines(slicer)).toEqual([
      'payout 850 pending awaiting_account',
      'commission 150 succeeded kept',
    ]);
    expect((await pushes()).map(({ title }) => title)).toContain('8.50\u00a0€ is waiting for you');

    await setUpPayouts(slicer);
    expect(await payouts(id)).toEqual(['success']);
    expect(await slicer.get('/wallet')).toMatchObject({
      payoutStatus: 'enabled',
      accountLast4: '2606',
      pendingCents: 0,
      paidCents: 850,
    });
    expect((await pushes())[0].title).toBe('8.50\u00a0€ paid out');
    expect((await readMatchMoney(world.db, id)).ledger).toMatchObject([
      { from: 'card', to: 'escrow', amountCents: 1000 },
      { from: 'escrow', to: 'payable', amountCents: 850 },
      { from: 'escrow', to: 'commission', amountCents: 150 },
      { from: 'payable', to: 'paid_out', amountCents: 850 },
    ]);
  });

  test('a late fee that is held for the operator is charged, and paid out only when released', async () => {
    const players = await pair(world);
    await setUpPayouts(players.slicer);
    const { id } = await soonIn('accepted', players);
    await oversee(holdPayout, id);
    await players.challenger.post(`/matches/${id}/cancel`, { expectedFeeCents: 1000 });
    expect(await switchStatuses(world, id)).toMatchObject({ payments: ['succeeded'], payouts: [] });
    expect(await attentionFor(id)).toBe('payout_held');

    await oversee(releasePayout, id);
    expect(await payouts(id)).toEqual(['success']);
  });

  test('a slow payout stays pending until the bank has it', async () => {
    const { slicer } = await completed(IBANS.slow);
    expect(await walletLines(slicer)).toContain('payout 850 pending sending');
    await world.advance({ hours: 25 });
    expect(await walletLines(slicer)).toContain('payout 850 succeeded paid');
  });

  test('a failed payout stays owed, and goes again on a retry or with new bank details', async () => {
    const { id, slicer } = await completed(IBANS.refuses);
    expect(await slicer.get('/wallet')).toMatchObject({ payoutRefused: true, pendingCents: 850 });
    expect(await attentionFor(id)).toBe('payout_refused');
    expect(await oversee(retryPayment, id)).toBe(true);
    expect(await payouts(id)).toEqual(['failed', 'failed']);

    await setUpPayouts(slicer);
    expect(await payouts(id)).toEqual(['failed', 'failed', 'success']);
    expect(await oversee(retryPayment, id)).toBe(false);
    expect(await slicer.get('/wallet')).toMatchObject({ payoutRefused: false, paidCents: 850 });
  });

  test('a payout that the bank sends back is owed again', async () => {
    const { id, slicer } = await completed(IBANS.returns);
    await world.advance({ days: 1 });
    expect(await payouts(id)).toEqual(['reversed']);
    await expect
      .poll(() => slicer.get('/wallet'), { timeout: 10_000 })
      .toMatchObject({ payoutRefused: true, pendingCents: 850, paidCents: 0 });
  });

  test('what a deleted player was owed goes to the operator', async () => {
    const { id, challenger, slicer } = await completed();
    await slicer.delete('/me');
    await world.advance();
    expect(await attentionFor(id)).toBe('payee_deleted');
    expect((await challenger.get('/wallet/transactions')).items[0].partner.displayName).toBe(
      'Deleted player',
    );
  });
});

describe('refunds', () => {
  test('before the payout, nothing is ever paid out', async () => {
    const { id, challenger, slicer } = await completed();
    await refund(id);
    await setUpPayouts(slicer);
    expect(await switchStatuses(world, id)).toMatchObject({ payouts: [], refunds: ['succeeded'] });
    expect(await walletLines(challenger)).toEqual([
      'refund 1000 succeeded refunded',
      'charge 1000 succeeded charged',
    ]);
    expect(await walletLines(slicer)).toEqual([
      'payout 850 failed withdrawn',
      'commission 150 failed withdrawn',
    ]);
    expect(await slicer.get('/wallet')).toMatchObject({ pendingCents: 0, paidCents: 0 });
  });

  test('after it, the Slicer keeps what they were paid', async () => {
    const { id, slicer } = await completed(IBANS.pays);
    await Promise.all([refund(id), refund(id)]);
    expect(await switchStatuses(world, id)).toMatchObject({
      payouts: ['success'],
      refunds: ['succeeded'],
    });
    expect(await slicer.get('/wallet')).toMatchObject({ pendingCents: 0, paidCents: 850 });
  });
});

describe('the payout page', () => {
  async function openLink(sketch) {
    const player = await world.player(sketch);
    return { player, ...(await player.post('/wallet/payout-link')) };
  }

  test('takes an IBAN as people type it, once, and stores it nowhere', async () => {
    const { player, url } = await openLink();
    expect((await player.get('/wallet')).payoutStatus).toBe('pending');
    const typed = {
      ...BANK_DETAILS,
      iban: ' iban : fr14 2004\u00a01010-0505 0001 3m02 606 ',
      country: 'fr',
    };
    expect((await postForm(url, typed)).status).toBe(200);
    expect((await postForm(url, typed)).status).toBe(410);
    expect((await player.get('/wallet')).accountLast4).toBe('2606');

    for (const table of ['payout_accounts', 'dev.switch_records']) {
      const rows = await world.db.many(sql`table ${raw(table)}`);
      expect(JSON.stringify(rows)).not.toMatch(/3M02/i);
    }
  });

  test('shows each fault beside its field, in the player’s language, with what was typed as text', async () => {
    const { url } = await openLink({ locale: 'fr' });
    const answer = await postForm(url, {
      ...BANK_DETAILS,
      holder: '"><b>Al</b>',
      iban: 'FR00 1234',
      city: ' ',
    });
    const page = await answer.text();
    expect(answer.status).toBe(400);
    expect(page).toMatch(/id="iban-fault"[^<]*Cet IBAN n’est pas valide/);
    expect(page).toMatch(/id="city-fault"[^<]*Renseignez ce champ/);
    expect(page).toContain('value="&quot;&gt;&lt;b&gt;Al&lt;/b&gt;"');

    const abroad = await postForm(url, { ...BANK_DETAILS, iban: 'BR1800360305000010009795493C1' });
    expect(await abroad.text()).toContain('zone SEPA');
  });

  test('lasts 30 minutes', async () => {
    const { player, url } = await openLink();
    await world.advance({ minutes: 30 });
    expect((await fetch(url)).status).toBe(410);
    expect((await player.get('/wallet')).payoutStatus).toBe('none');
  });
});

describe('history', () => {
  test('pages hold every line once, newest first', async () => {
    const players = await pair(world);
    for (let count = 0; count < 10; count++) await soonIn('completed', players);
    await world.advance({ minutes: 1 });
    await soonIn('proposed', {
      challenger: players.slicer,
      slicer: await world.player({ levels: { tennis: '15/2' } }),
    });

    const first = await players.slicer.get('/wallet/transactions');
    const second = await players.slicer.get(`/wallet/transactions?cursor=${first.nextCursor}`);
    expect([...first.items, ...second.items].map(({ type }) => type)).toEqual([
      'charge',
      ...Array(10).fill(['payout', 'commission']).flat(),
    ]);
    expect(second.nextCursor).toBeNull();
  });

  test('months and years begin on the player’s own clock, and a statement suits their spreadsheet', async () => {
    await world.clock.moveTo(new Date('2027-12-31T17:30:00Z'));
    const players = await pair(world, { displayName: '=1+1;Zoé' }, { locale: 'fr' });
    await soonIn('completed', players);
    const { id } = await soonIn('completed', players);
    await soonIn('proposed', players);

    const { months, years } = await players.slicer.get('/wallet/earnings');
    expect(years).toEqual([2028, 2027]);
    expect(months.slice(-3)).toEqual([
      { month: '2027-11', amountCents: 0 },
      { month: '2027-12', amountCents: 850 },
      { month: '2028-01', amountCents: 850 },
    ]);

    expect((await players.slicer.get('/wallet/statements/2028')).split('\r\n')).toEqual([
      'Date;Type;Statut;Reçu (€);Payé (€);Commission (€);Sport;Partenaire;Date du match;Référence',
      `2028-01-01;Versement;En attente;"8,50";;;Tennis;"'=1+1;Zoé";2027-12-31;${id}`,
      `2028-01-01;Commission;Effectué;;;"1,50";Tennis;"'=1+1;Zoé";2027-12-31;${id}`,
      '',
    ]);
    expect(
      (await players.challenger.get('/wallet/statements/2028')).split('\r\n').slice(1),
    ).toEqual([`2028-01-01,Payment,Done,,10.00,,Tennis,Bruno,2027-12-31,${id}`, '']);
  });
});
