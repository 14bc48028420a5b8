/** An SMS gateway of the usual kind: a key in a header, and one POST for each text. */
import { createServer } from 'node:http';
import express from 'express';
import { z } from 'zod';
import type { SmsOptions } from '../../../server/adapters/httpSms';
import { listen } from '../../network';
import type { Received } from './inbox';

const AUTHORIZATION = 'Bearer stand-in';
const message = z.object({ recipient: z.e164(), content: z.string() });

export interface SmsGateway {
  /** What the adapter needs to reach it. */
  options: SmsOptions;
  stop: () => void;
}

export async function startSmsGateway(
  receive: (text: Received) => Promise<void>,
): Promise<SmsGateway> {
  const app = express()
    .use(express.json(), express.urlencoded())
    .post('/messages', async (request, response) => {
      if (request.get('Authorization') !== AUTHORIZATION) return response.sendStatus(401);
      const { data } = message.safeParse(request.body);
      if (!data) return response.sendStatus(400);
      await receive({ to: data.recipient, subject: 'SMS', text: data.content });
      return response.sendStatus(202);
    });
  const server = createServer(app);

  return {
    options: {
      url: `http://127.0.0.1:${await listen(server)}/messages`,
      headers: { Authorization: AUTHORIZATION },
      format: 'json',
      template: '{"recipient": "{to}", "content": "{text}"}',
      countries: ['FR', 'BE', 'CH', 'LU', 'MC', 'GF', 'GP', 'MQ', 'RE', 'YT'],
    },
    stop: () => server.close().closeAllConnections(),
  };
}
