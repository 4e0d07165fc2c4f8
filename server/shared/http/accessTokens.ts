import { jwtVerify, SignJWT } from 'jose';
import { notSignedIn } from '../../../core/domain/refusal';
import type { Settings } from '../settings';

const LIFETIME = '15 minutes';
const MOST_REMEMBERED = 5000;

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

type Claims = Bearer & { exp?: number };

/** A token comes again and again, and each check of its signature waits for a thread. */
const verifiedBy = new WeakMap<object, Map<string, Claims>>();

export async function readAccessToken(
  { TOKEN_SECRET }: Settings,
  token: string,
): Promise<Bearer> {
  const verified = verifiedBy.get(TOKEN_SECRET) ?? new Map<string, Claims>();
  let claims = verified.get(token);
  if (!claims?.exp || claims.exp * 1000 <= Date.now()) {
    try {
      ({ payload: claims } = await jwtVerify<Bearer>(token, TOKEN_SECRET, {
        algorithms: ['HS256'],
      }));
    } catch {
      throw notSignedIn();
    }
    if (verified.size >= MOST_REMEMBERED) {
      verified.clear();
    }
    verifiedBy.set(TOKEN_SECRET, verified.set(token, claims));
  }
  const { userId, sessionId, companyId } = claims;
  return { userId, sessionId, companyId };
}
