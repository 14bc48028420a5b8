/** What the server's secret key protects: text that it must read back, and hashes of short values. */
import { createHmac } from 'node:crypto';
import { compactDecrypt, CompactEncrypt } from 'jose';

export function seal(text: string, key: Buffer): Promise<string> {
  return new CompactEncrypt(Buffer.from(text))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(key);
}

/** Rejects whatever this key did not seal. */
export async function unseal(sealed: string, key: Buffer): Promise<string> {
  const { plaintext } = await compactDecrypt(sealed, key, { keyManagementAlgorithms: ['dir'] });
  return Buffer.from(plaintext).toString();
}

/** Without the key, trying every value does not undo it. `purpose` keeps its uses apart. */
export function keyedHash(purpose: string, value: string, key: Buffer): Buffer {
  return createHmac('sha256', key).update(`${purpose}:${value}`).digest();
}
