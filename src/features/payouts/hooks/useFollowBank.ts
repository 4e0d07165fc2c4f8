import { useEffect } from 'react';
import { payoutApi, type Payout } from '../../../../core/contracts/payouts';
import { IN_FLIGHT } from '../../../../core/domain/payouts';
import { useService } from '../../../shared/application/services';
import { useIsOnline } from '../../../shared/infrastructure/query';
import {
  QUERY_CLIENT,
  readsAnyOf,
  refreshTopics,
} from '../../../shared/infrastructure/query/queries';

const EVERY_MS = 3000;

/** A linked bank settles by itself, so payouts on their way to it are read again until it has. */
export function useFollowBank(payouts: readonly Payout[] = []): void {
  const client = useService(QUERY_CLIENT);
  const isWaiting =
    useIsOnline() &&
    payouts.some(
      ({ isLinked, state }) => isLinked && IN_FLIGHT.includes(state),
    );
  useEffect(() => {
    if (!isWaiting) {
      return undefined;
    }
    const timer = setInterval(
      () =>
        void client.invalidateQueries(
          { predicate: readsAnyOf(['payouts']) },
          { cancelRefetch: false },
        ),
      EVERY_MS,
    );
    return () => {
      clearInterval(timer);
      void refreshTopics(client, payoutApi.settle.changes ?? []);
    };
  }, [client, isWaiting]);
}
