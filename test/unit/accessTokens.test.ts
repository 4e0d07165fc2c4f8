import { jest } from '@jest/globals';
import {
  readAccessToken,
  signAccessToken,
} from '../../server/shared/http/accessTokens';

const bearer = { userId: 'user', sessionId: 'session', companyId: null };
const settings = { TOKEN_SECRET: Buffer.alloc(32, 1) };
const refusal = { code: 'notSignedIn' };

afterEach(() => jest.useRealTimers());

test('a token that was accepted before is refused once it has expired', async () => {
  const token = await signAccessToken(settings, bearer);
  expect(await readAccessToken(settings, token)).toEqual(bearer);
  jest.useFakeTimers({ now: Date.now() + 15 * 60_000 });
  await expect(readAccessToken(settings, token)).rejects.toMatchObject(refusal);
});

test('a token that was accepted before is refused under another secret', async () => {
  const token = await signAccessToken(settings, bearer);
  await readAccessToken(settings, token);
  await expect(
    readAccessToken({ TOKEN_SECRET: Buffer.alloc(32, 2) }, token),
  ).rejects.toMatchObject(refusal);
});
