import { createHmac, randomBytes, subtle, type webcrypto } from 'node:crypto';
import type { Queries } from '../../database/queries';

export interface ServerSecret {
  signingKey: webcrypto.CryptoKey;
  /** A keyed hash, for values that must be recognised later but never read. */
  hash(purpose: string, value: string): string;
}

export function randomToken(): string {
  return randomBytes(32).toString('base64url');
}

/** Made at the first start and kept in the database, so that several servers share it. */
export async function loadSecret(db: Queries): Promise<ServerSecret> {
  await db.secret.createMany({
    data: { name: 'server', value: randomToken() },
    skipDuplicates: true,
  });
  const { value: secret } = await db.secret.findUniqueOrThrow({ where: { name: 'server' } });
  const hash = (purpose: string, value: string) =>
    createHmac('sha256', secret).update(`${purpose}:${value}`).digest('base64url');
  const keyBytes = Buffer.from(hash('key', 'access tokens'), 'base64url');
  const signingKey = await subtle.importKey(
    'raw',
    keyBytes,
    { name: 'HMAC', hash: 'SHA-256' },
    false,
    ['sign', 'verify'],
  );
  return { signingKey, hash };
}
