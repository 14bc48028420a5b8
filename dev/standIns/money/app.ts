/** A stand-in for Hyperswitch, as far as Tamis uses it. It starts nothing, and sends nothing itself. */
import express, { type Express } from 'express';
import { customerRoutes } from './customers';
import { answerRefusals, SwitchRefusal } from './errors';
import { pageRoutes } from './pages';
import { paymentRoutes } from './payments';
import { payoutRoutes } from './payouts';
import { catchUp, SWITCH_KEYS, type Switch } from './switch';

export function buildSwitchApp(at: Switch): Express {
  return express()
    .use(pageRoutes(at))
    .use(express.json(), async (request, _response, next) => {
      if (request.get('api-key') !== SWITCH_KEYS.apiKey) throw new SwitchRefusal('IR_01');
      await catchUp(at);
      next();
    })
    .use(customerRoutes(at), paymentRoutes(at), payoutRoutes(at))
    .use(answerRefusals);
}
