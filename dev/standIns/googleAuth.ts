/** Google's token endpoint, with one service account that it knows. */
import { generateKeyPair, randomUUID } from 'node:crypto';
import { createServer } from 'node:http';
import { promisify } from 'node:util';
import express from 'express';
import { jwtVerify } from 'jose';
import { z } from 'zod';
import type { GoogleAccount } from '../../server/adapters/googleAuth';
import { listen } from '../network';

export interface GoogleAuthStandIn {
  account: GoogleAccount;
  /** Whether an Authorization header holds a live token for this scope. */
  grants(authorization: string | undefined, scope: string): boolean;
  revokeAll(): void;
  stop(): Promise<void>;
}

const CLIENT_EMAIL = 'server@tamis.test';

// An RSA key is slow to make, so one serves the whole process.
const keys = promisify(generateKeyPair)('rsa', { modulusLength: 2048 });

const tokenRequest = z.object({
  grant_type: z.literal('urn:ietf:params:oauth:grant-type:jwt-bearer'),
  assertion: z.string(),
});

export async function startGoogleAuth(): Promise<GoogleAuthStandIn> {
  const { publicKey, privateKey } = await keys;
  const scopes = new Map<string | undefined, unknown>();
  const app = express();
  const server = createServer(app);
  const tokenUrl = `http://127.0.0.1:${await listen(server)}/token`;

  app.post('/token', express.urlencoded(), async (request, response) => {
    try {
      const { payload } = await jwtVerify(tokenRequest.parse(request.body).assertion, publicKey, {
        issuer: CLIENT_EMAIL,
        audience: tokenUrl,
        maxTokenAge: '1 hour',
      });
      const token = randomUUID();
      scopes.set(`Bearer ${token}`, payload.scope);
      response.json({ access_token: token, expires_in: 3599, token_type: 'Bearer' });
    } catch {
      response.status(400).json({ error: 'invalid_grant' });
    }
  });

  return {
    account: {
      clientEmail: CLIENT_EMAIL,
      privateKey: privateKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
      tokenUrl,
    },
    grants: (authorization, scope) => scopes.get(authorization) === scope,
    revokeAll: () => scopes.clear(),
    stop: () => server[Symbol.asyncDispose](),
  };
}
