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

export async function readAccessToken(
  { TOKEN_SECRET }: Settings,
  token: string,
): Promise<Bearer> {
  try {
    const { payload } = await jwtVerify<Bearer>(token, TOKEN_SECRET, {
      algorithms: ['HS256'],
    });
    return {
      userId: payload.userId,
      sessionId: payload.sessionId,
      companyId: payload.companyId,
    };
  } catch {
    throw notSignedIn();
  }
}
