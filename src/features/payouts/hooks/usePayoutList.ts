import { useDeferredValue, useState } from 'react';
import type { InputOf } from '../../../../core/contracts/operation';
import { payoutApi, type Payout } from '../../../../core/contracts/payouts';
import type { PayoutState } from '../../../../core/domain/payouts';
import { useNavigator } from '../../../shared/application/navigation';
import type { SearchedList } from '../../../shared/application/search';
import { usePagedList } from '../../../shared/infrastructure/query';
import { useFollowBank } from './useFollowBank';

export type PayoutScope = Pick<
  InputOf<typeof payoutApi.list>,
  'projectId' | 'batchId' | 'payrollRunId'
>;
type StateFilter = PayoutState | 'all';

interface PayoutListViewModel {
  payouts: SearchedList<Payout>;
  state: StateFilter;
  setState(state: StateFilter): void;
  open(payout: Payout): void;
}

export function usePayoutList(scope: PayoutScope): PayoutListViewModel {
  const navigator = useNavigator();
  const [state, setState] = useState<StateFilter>('all');
  const [search, setSearch] = useState('');
  const payouts = usePagedList(payoutApi.list, {
    ...scope,
    state: state === 'all' ? undefined : state,
    search: useDeferredValue(search).trim() || undefined,
  });
  useFollowBank(payouts.data);
  return {
    payouts: { ...payouts, search, setSearch },
    state,
    setState,
    open: ({ id }) => navigator.push('Payout', { id }),
  };
}
