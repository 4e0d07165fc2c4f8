import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { accountApi, type User } from '../../../core/contracts/accounts';
import { useService } from '../../shared/application/services';
import { hasStatus } from '../../shared/infrastructure/http/connection';
import { useRead } from '../../shared/infrastructure/query';
import { refreshTopics } from '../../shared/infrastructure/query/queries';
import { SESSION, useUser } from '../../shared/infrastructure/session/session';

/** The signed-in user, kept in step with the server as an admin changes their role or removes them. */
export function useFreshUser(): User | null {
  const user = useUser();
  const session = useService(SESSION);
  const client = useQueryClient();
  const { data: onServer } = useRead(accountApi.me, user && {});

  useEffect(
    () =>
      client.getQueryCache().subscribe(event => {
        if (
          event.type === 'updated' &&
          event.action.type === 'error' &&
          hasStatus(event.action.error, 403)
        ) {
          void refreshTopics(client, ['account']);
        }
      }),
    [client],
  );

  useEffect(() => {
    if (
      onServer &&
      JSON.stringify(onServer) !== JSON.stringify(session.state.getState().user)
    ) {
      // New tokens bring the new user. If this fails, the next refresh brings them.
      session
        .accessToken()
        .then(session.renew)
        .catch(() => undefined);
    }
  }, [onServer, session]);

  return user;
}
