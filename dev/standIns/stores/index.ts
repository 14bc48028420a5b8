/** A local App Store and Google Play, with the real adapters pointed at them. */
import { createServer } from 'node:http';
import type { StorePlatform } from '@tamis/shared/constants/plans';
import express, { Router } from 'express';
import { createAppStore } from '../../../server/adapters/appStore';
import {
  createPlayStore,
  PLAY_SCOPE,
  type PlayStoreOptions,
} from '../../../server/adapters/playStore';
import type { Store, StorePorts } from '../../../server/ports/stores';
import { listen } from '../../network';
import { startGoogleAuth } from '../googleAuth';
import type { StandIn, StandInOptions } from '../standIn';
import { createLocalApple, type LocalApple } from './apple';
import { localGoogleApi, PACKAGE_NAME } from './google';
import { createStoreRoutes } from './routes';
import { createSales, type Sales } from './sales';

interface StoreStandIns extends StandIn<StorePorts> {
  sales: Sales;
  apple: LocalApple;
  google: { options: PlayStoreOptions; revokeTokens: () => void };
  /** Calls whose path matches get this status, or no answer. With no trouble, the stores mend. */
  disturb: (trouble?: { answer: number | 'silence'; path?: RegExp }) => void;
}

export async function startStoreStandIns(around: StandInOptions): Promise<StoreStandIns> {
  const sales = createSales(around);
  const googleAuth = await startGoogleAuth();
  let trouble: Parameters<StoreStandIns['disturb']>[0];

  const app = express();
  const server = createServer(app);
  const url = `http://127.0.0.1:${await listen(server)}`;
  const apple = createLocalApple(sales, around.clock, url);
  const play = { packageName: PACKAGE_NAME, serviceAccount: googleAuth.account, apiUrl: url };
  app.use((request, response, next) => {
    if (!trouble || trouble.path?.test(request.path) === false) next();
    else if (trouble.answer !== 'silence') response.sendStatus(trouble.answer);
  });
  app.use(apple.api);
  app.use(localGoogleApi(sales, (header) => googleAuth.grants(header, PLAY_SCOPE)));

  /** Turns a test receipt into a sale, and hands the adapter what a phone would have got for it. */
  function takingTestReceipts<Real extends Store>(platform: StorePlatform, store: Real): Real {
    return {
      ...store,
      async readReceipt(receipt) {
        const sale = await sales.sell(platform, receipt);
        if (!sale) return store.readReceipt(receipt);
        return store.readReceipt(platform === 'ios' ? await apple.receiptFor(sale) : sale.id);
      },
    };
  }

  return {
    ports: {
      stores: {
        ios: takingTestReceipts('ios', createAppStore(apple.options)),
        android: takingTestReceipts('android', createPlayStore(play)),
      },
    },
    routes: Router().use('/stores', createStoreRoutes(sales, apple, around.config)),
    sales,
    apple,
    google: { options: play, revokeTokens: () => googleAuth.revokeAll() },
    disturb: (next) => void (trouble = next),
    async stop() {
      server.close().closeAllConnections();
      await googleAuth.stop();
    },
  };
}
