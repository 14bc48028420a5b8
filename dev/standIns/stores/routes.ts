/** The routes under /dev/stores, which create a sale and set its outcome. */
import { id, storable } from '@tamis/shared/api/fields';
import { STORE_PLATFORMS } from '@tamis/shared/constants/plans';
import cors from 'cors';
import express, { Router } from 'express';
import { z } from 'zod';
import { createLog } from '../../../server/log';
import { answerErrors } from '../../../server/middleware/errors';
import { parseInput } from '../../../server/rules/input';
import { Refusal } from '../../../server/rules/refusal';
import type { Config } from '../../../server/services/context';
import type { LocalApple } from './apple';
import { COURSES, getSaleId, type Sales } from './sales';

const testReceipt = z.object({ platform: z.enum(STORE_PLATFORMS), receipt: storable });
const order = testReceipt.extend({ accountId: id.optional(), course: z.enum(COURSES).optional() });

export function createStoreRoutes(sales: Sales, apple: LocalApple, config: Config): Router {
  return Router()
    .use(cors({ origin: config.corsOrigins }))
    .get('/sale', async (request, response) => {
      const { platform, receipt } = parseInput(testReceipt, request.query, 'en');
      response.json((await sales.find(platform, getSaleId(platform, receipt))) ?? null);
    })
    .post('/sale', express.json(), async (request, response) => {
      const { platform, receipt, accountId, course } = parseInput(order, request.body, 'en');
      const sold = await sales.sell(platform, receipt, { accountId });
      if (!sold) throw new Refusal('receipt_invalid');
      const sale = course ? await sales.setCourse(sold, course) : sold;

      if (course && platform === 'ios') {
        const type = course === 'refunded' ? 'REFUND' : 'DID_CHANGE_RENEWAL_STATUS';
        await fetch(`${config.publicUrl}/webhooks/app-store`, {
          method: 'POST',
          body: JSON.stringify(await apple.notificationFor(sale, type)),
        });
      }
      response.json(sale);
    })
    .use(answerErrors(createLog('error')));
}
