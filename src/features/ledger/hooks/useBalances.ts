import { useDeferredValue, useState } from 'react';
import {
  ledgerApi,
  type LedgerTotals,
  type PartyBalance,
} from '../../../../core/contracts/ledger';
import {
  useNavigator,
  useSectionLink,
} from '../../../shared/application/navigation';
import type { SearchedList } from '../../../shared/application/search';
import { usePagedList, useRead } from '../../../shared/infrastructure/query';
import { useLedgerScope, type ScopeChoice } from './useLedgerScope';

type TypeFilter = PartyBalance['type'] | 'all';

interface BalancesViewModel {
  scope: ScopeChoice;
  totals: LedgerTotals | undefined;
  parties: SearchedList<PartyBalance>;
  type: TypeFilter;
  setType(type: TypeFilter): void;
  openParty(party: PartyBalance): void;
  openAudit(): void;
  openParties(): void;
}

export function useBalances(): BalancesViewModel {
  const navigator = useNavigator();
  const showParties = useSectionLink()('Site', 'parties');
  const { scope, projectId } = useLedgerScope();
  const [type, setType] = useState<TypeFilter>('all');
  const [search, setSearch] = useState('');
  const totals = useRead(ledgerApi.totals, { projectId });
  const parties = usePagedList(ledgerApi.balances, {
    projectId,
    type: type === 'all' ? undefined : type,
    search: useDeferredValue(search).trim() || undefined,
  });
  return {
    scope,
    totals: totals.data,
    parties: {
      ...parties,
      search,
      setSearch,
      refresh: () => [parties, totals].forEach(read => read.refresh()),
    },
    type,
    setType,
    openParty: ({ id }) =>
      navigator.navigate('PartyLedger', { id, scope: scope.value }),
    openAudit: () => navigator.navigate('LedgerAudit'),
    openParties: showParties,
  };
}
