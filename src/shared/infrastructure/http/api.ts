import { v4 as newKey } from 'uuid';
import type { InputOf, Operation } from '../../../../core/contracts/operation';
import { notSignedIn } from '../../../../core/domain/refusal';
import { serviceToken } from '../../application/services';
import { ownerKey, type Session } from '../session/session';
import { hasStatus, type AnswerOf, type Connection } from './connection';

export interface Api {
  /** Calls as the signed-in user. A 401 brings one refresh and one more try. */
  call<Op extends Operation>(
    operation: Op,
    input: InputOf<Op>,
    idempotencyKey?: string,
  ): Promise<AnswerOf<Op>>;
}

export const API = serviceToken<Api>('api');

export function createApi(connection: Connection, session: Session): Api {
  const currentOwner = (): string => ownerKey(session.state.getState().user);

  return {
    async call<Op extends Operation>(
      operation: Op,
      input: InputOf<Op>,
      idempotencyKey?: string,
    ) {
      const headers: Record<string, string> =
        operation.method === 'POST'
          ? { 'idempotency-key': idempotencyKey ?? newKey() }
          : {};
      if (operation.access === 'public') {
        return connection.send(operation, input, headers);
      }
      const owner = currentOwner();
      const sendWith = (token: string): Promise<AnswerOf<Op>> =>
        // A refresh can come back for someone else, who signed in from another tab.
        owner === currentOwner()
          ? connection.send(operation, input, {
              ...headers,
              authorization: `Bearer ${token}`,
            })
          : Promise.reject(notSignedIn());

      const token = await session.accessToken();
      try {
        return await sendWith(token);
      } catch (error) {
        if (!hasStatus(error, 401)) {
          throw error;
        }
        return sendWith(await session.renew(token));
      }
    },
  };
}
