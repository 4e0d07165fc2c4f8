import { accountApi } from '../../core/contracts/accounts';
import { createTranslator } from '../../core/locales/translator';
import { createApi } from '../../src/shared/infrastructure/http/api';
import { createConnection } from '../../src/shared/infrastructure/http/connection';
import { createSession } from '../../src/shared/infrastructure/session/session';
import { signUp, visitor } from '../support/company';

/** The app's own session and API client, holding an access token that has run out. */
async function appWithStaleToken() {
  const { user, refreshToken, url } = await signUp();
  const kept = new Map();
  const wire = { refreshes: 0, answersToLose: 0 };
  const network = {
    async fetch(address, init) {
      const response = await fetch(address, init);
      if (
        address.endsWith('/auth/refresh') &&
        ++wire.refreshes <= wire.answersToLose
      ) {
        throw new TypeError('Network request failed');
      }
      return response;
    },
  };
  const connection = createConnection(network, () => url, createTranslator());
  const secrets = {
    read: async name => kept.get(name),
    write: async (name, value) => kept.set(name, value),
    erase: async name => kept.delete(name),
  };
  const session = createSession(
    { secrets, locks: { hold: (_, work) => work() } },
    connection,
  );
  await session.adopt({ user, refreshToken, accessToken: 'expired' });
  return {
    api: createApi(connection, session),
    session,
    wire,
    user,
    refreshToken,
  };
}

test('six calls that get 401 together share one refresh', async () => {
  const { api, wire, user } = await appWithStaleToken();
  const answers = await Promise.all(
    Array.from({ length: 6 }, () => api.call(accountApi.me, {})),
  );
  expect(answers).toEqual(Array(6).fill(user));
  expect(wire.refreshes).toBe(1);
});

test('a refresh whose answer was lost works when it is promptly tried again', async () => {
  const { api, wire, user } = await appWithStaleToken();
  wire.answersToLose = 1;
  await expect(api.call(accountApi.me, {})).rejects.toMatchObject({
    problem: { code: 'unreachable' },
  });
  expect(await api.call(accountApi.me, {})).toEqual(user);
});

test('an old refresh token used later ends the sign-in, and the app returns to sign-in', async () => {
  const { api, session, refreshToken } = await appWithStaleToken();
  await api.call(accountApi.me, {});
  const inAnHour = new Date(Date.now() + 3_600_000).toISOString();
  expect(
    await visitor().at(inAnHour).refused(accountApi.refresh, { refreshToken }),
  ).toMatchObject({ status: 401 });
  await expect(api.call(accountApi.me, {})).rejects.toMatchObject({
    problem: { status: 401 },
  });
  expect(session.state.getState().user).toBeNull();
});
