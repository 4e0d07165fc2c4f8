import { subtle, type webcrypto } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import { notSignedIn } from '../../../core/domain/refusal';
import type { Settings } from '../settings';

const LIFETIME = '15 minutes';

export type Bearer = {
  userId: string;
  sessionId: string;
  companyId: string | null;
};

export const signAccessToken = (
  { TOKEN_SECRET }: Settings,
  bearer: Bearer,
): Promise<string> =>
  new SignJWT(bearer)
    .setProtectedHeader({ alg: 'HS256' })
    .setExpirationTime(LIFETIME)
    .sign(TOKEN_SECRET);

const keys = new WeakMap<object, Promise<webcrypto.CryptoKey>>();

/** Given the bare secret, jose would import it again for every call. */
function verifyingKey(secret: Uint8Array): Promise<webcrypto.CryptoKey> {
  const key =
    keys.get(secret) ??
    subtle.importKey(
      'raw',
      new Uint8Array(secret),
      { name: 'HMAC', hash: 'SHA-256' },
      false,
      ['verify'],
    );
  keys.set(secret, key);
  return key;
}

export async function readAccessToken(
  { TOKEN_SECRET }: Settings,
  token: string,
): Promise<Bearer> {
  try {
    const { payload } = await jwtVerify<Bearer>(
      token,
      await verifyingKey(TOKEN_SECRET),
      {
        algorithms: ['HS256'],
      },
    );
    return {
      userId: payload.userId,
      sessionId: payload.sessionId,
      companyId: payload.companyId,
    };
  } catch {
    throw notSignedIn();
  }
}
