/** The switch's routes for payouts. */
import { DAY } from '@tamis/shared/constants/durations';
import { later } from '@tamis/shared/utils/time';
import { Router } from 'express';
import { SwitchRefusal } from './errors';
import { getRecord, insertRecord, type StatusSchedule } from './records';
import { payoutRequest } from './requests';
import { announce, show, type Switch } from './switch';
import type { TestIban } from './testCards';

function courseAt(bank: TestIban, now: Date): StatusSchedule {
  const dueAt = later(now, DAY);
  return {
    pays: { status: 'success' },
    slow: { status: 'initiated', nextStatus: 'success', dueAt },
    refuses: { status: 'failed' },
    returns: { status: 'success', nextStatus: 'reversed', dueAt },
  }[bank];
}

export function payoutRoutes(at: Switch): Router {
  return Router()
    .post('/payouts/create', async (request, response) => {
      const body = payoutRequest.parse(request.body);
      const { payout_id: id, customer_id: ownerId, amount, metadata } = body;
      const method = await getRecord(at.db, 'method', body.payout_method_id);
      if (method.ownerId !== ownerId || !method.details.bank) throw new SwitchRefusal('HE_02');

      const course = courseAt(method.details.bank, at.clock.now());
      const details = { amount, metadata };
      const payout = await insertRecord<'payout'>(at.db, {
        kind: 'payout',
        id,
        ownerId,
        details,
        ...course,
      });
      if (!payout) throw new SwitchRefusal('HE_01');
      response.json(await announce(at, payout));
    })
    .get('/payouts/:id', async (request, response) => {
      response.json(show(at, await getRecord(at.db, 'payout', request.params.id)));
    });
}
