/** The switch's routes for customers, and the cards and bank accounts that they have saved. */
import { Router } from 'express';
import { methodIdOf } from './bank';
import { SwitchRefusal } from './errors';
import { TOKEN_PREFIX } from './payments';
import { getRecord, insertRecord, listRecords, removeMethod } from './records';
import { bankAccountRequest, customerRequest } from './requests';
import type { Switch } from './switch';
import { nameOf, TEST_IBANS } from './testCards';

export function customerRoutes({ db }: Switch): Router {
  return Router()
    .post('/customers', async (request, response) => {
      const { customer_id: id } = customerRequest.parse(request.body);
      const added = await insertRecord(db, {
        kind: 'customer',
        id,
        ownerId: id,
        status: 'active',
        details: {},
      });
      if (!added) throw new SwitchRefusal('IR_12');
      response.json({ customer_id: id });
    })
    .get('/customers/:id/payment_methods', async (request, response) => {
      const customer = await getRecord(db, 'customer', request.params.id);
      const methods = (await listRecords(db, 'method', customer.id)).map(({ id, details }) => ({
        payment_method_id: id,
        payment_token: TOKEN_PREFIX + id,
        payment_method: details.card ? 'card' : 'bank_transfer',
        requires_cvv: false,
      }));
      response.json({ customer_payment_methods: methods });
    })
    .post('/payment_methods', async (request, response) => {
      const { customer_id: ownerId, bank_transfer: account } = bankAccountRequest.parse(
        request.body,
      );
      await getRecord(db, 'customer', ownerId);
      const id = methodIdOf(ownerId, account.iban);
      const details = { bank: nameOf(TEST_IBANS, account.iban) ?? 'pays' };
      await insertRecord(db, { kind: 'method', id, ownerId, status: 'active', details });
      response.json({ payment_method_id: id, customer_id: ownerId });
    })
    .delete('/payment_methods/:id', async (request, response) => {
      await removeMethod(db, request.params.id);
      response.json({ payment_method_id: request.params.id, deleted: true });
    });
}
