/** The kinds of value that a setting can hold. */
import { createPrivateKey, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';

function readAs<Value>(expected: string, read: (text: string) => Value): z.ZodType<Value, string> {
  return z.string().transform((text, { issues }) => {
    try {
      return read(text);
    } catch {
      issues.push({ code: 'custom', message: `must be ${expected}`, input: text });
      return z.NEVER;
    }
  });
}

const splitList = (text: string): string[] =>
  text
    .split(',')
    .map((item) => item.trim())
    .filter(Boolean);

export const list = z.string().transform(splitList);
export const port = z.coerce.number().int().min(1).max(65_535);

export const databaseUrl = z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://');
export const httpUrl = z.url({ protocol: /^https?$/ }).transform((url) => url.replace(/\/+$/, ''));

export const secretKey = z
  .string()
  .regex(/^[\da-f]{64}$/i, 'must be 64 hexadecimal digits, as from `openssl rand -hex 32`')
  .transform((hex) => Buffer.from(hex, 'hex'));

export const headers = readAs('a JSON object of headers', (json) =>
  z.record(z.string(), z.string()).parse(JSON.parse(json)),
);

export const privateKeyFile = readAs('the path of a readable .p8 key', (path) =>
  createPrivateKey(readFileSync(path)).export({ type: 'pkcs8', format: 'pem' }).toString(),
);

export const certificateFiles = readAs('the paths of readable certificates', (paths) =>
  splitList(paths).map((path) => new X509Certificate(readFileSync(path)).raw),
);

const serviceAccount = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});

export const serviceAccountFile = readAs('the path of a service account’s JSON key', (path) => {
  const key = serviceAccount.parse(JSON.parse(readFileSync(path, 'utf8')));
  return {
    projectId: key.project_id,
    clientEmail: key.client_email,
    privateKey: key.private_key,
    tokenUrl: key.token_uri,
  };
});
