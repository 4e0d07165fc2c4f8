import { createStore, useStore, type StoreApi } from 'zustand';
import {
  accountApi,
  type Tokens,
  type User,
} from '../../../../core/contracts/accounts';
import { notSignedIn } from '../../../../core/domain/refusal';
import type { Ports } from '../../application/ports';
import { serviceToken, useService } from '../../application/services';
import { hasStatus, type Connection } from '../http/connection';

const SIGN_IN = 'signIn';

type KeptSignIn = Pick<Tokens, 'refreshToken' | 'user'>;

export interface Session {
  state: StoreApi<{ user: User | null }>;
  /** Reads who was signed in. It needs no connection. */
  restore(): Promise<void>;
  adopt(tokens: Tokens): Promise<void>;
  accessToken(): Promise<string>;
  /** Replaces a token that the server refused. Calls that hold the same one share a single refresh. */
  renew(refusedToken: string | null): Promise<string>;
  forget(): Promise<void>;
}

export const SESSION = serviceToken<Session>('session');

/** Names whose data something is. */
export const ownerKey = (user: User | null): string =>
  `${user?.id}:${user?.companyId}`;

export function createSession(
  { secrets, locks }: Pick<Ports, 'secrets' | 'locks'>,
  connection: Connection,
): Session {
  const state = createStore<{ user: User | null }>(() => ({ user: null }));
  let accessToken: string | null = null;
  let renewal: Promise<string> | undefined;

  const readKept = async (): Promise<KeptSignIn | null> =>
    JSON.parse((await secrets.read(SIGN_IN)) ?? 'null');

  async function keep({ accessToken: token, ...kept }: Tokens): Promise<void> {
    await secrets.write(SIGN_IN, JSON.stringify(kept));
    accessToken = token;
    state.setState({ user: kept.user });
  }

  async function erase(): Promise<void> {
    await secrets.erase(SIGN_IN);
    accessToken = null;
    state.setState({ user: null });
  }

  async function refresh(): Promise<string> {
    // Read anew each time: another browser tab may have rotated it.
    const refreshToken = (await readKept())?.refreshToken ?? '';
    try {
      const tokens = await connection.send(accountApi.refresh, {
        refreshToken,
      });
      await keep(tokens);
      return tokens.accessToken;
    } catch (error) {
      if (hasStatus(error, 401)) {
        await erase();
      }
      throw error;
    }
  }

  async function renew(refusedToken: string | null): Promise<string> {
    if (!state.getState().user) {
      throw notSignedIn();
    }
    if (accessToken && accessToken !== refusedToken) {
      return accessToken;
    }
    renewal ??= locks
      .hold(SIGN_IN, refresh)
      .finally(() => (renewal = undefined));
    return renewal;
  }

  return {
    state,
    renew,
    accessToken: () => renew(null),
    restore: async () =>
      state.setState({ user: (await readKept())?.user ?? null }),
    adopt: tokens => locks.hold(SIGN_IN, () => keep(tokens)),
    forget: () => locks.hold(SIGN_IN, erase),
  };
}

export const useUser = (): User | null =>
  useStore(useService(SESSION).state, ({ user }) => user);
