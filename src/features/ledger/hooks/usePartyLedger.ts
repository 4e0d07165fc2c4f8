import { useState } from 'react';
import {
  ledgerApi,
  type LedgerEntry,
  type PartyBalance,
} from '../../../../core/contracts/ledger';
import {
  addDays,
  addMonths,
  instantAt,
  periodAround,
  type Day,
} from '../../../../core/domain/calendar';
import type { EntryKind } from '../../../../core/domain/ledger';
import type {
  Loadable,
  LoadableList,
} from '../../../shared/application/loadable';
import { useNavigator } from '../../../shared/application/navigation';
import type { Routes } from '../../../shared/application/slice';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { usePagedList, useRead } from '../../../shared/infrastructure/query';
import { useLedgerScope, type ScopeChoice } from './useLedgerScope';

export const PERIODS = ['always', 'thisMonth', 'lastMonth'] as const;
type PeriodFilter = (typeof PERIODS)[number];
type KindFilter = EntryKind | 'all';

export interface PartyLedgerViewModel {
  scope: ScopeChoice;
  party: Loadable<PartyBalance>;
  entries: LoadableList<LedgerEntry>;
  kind: KindFilter;
  setKind(kind: KindFilter): void;
  period: PeriodFilter;
  setPeriod(period: PeriodFilter): void;
  isFiltered: boolean;
  openEntry(entry: LedgerEntry): void;
}

function boundsOf(
  period: PeriodFilter,
  today: Day,
  timeZone: string,
): { postedFrom?: string; postedBefore?: string } {
  if (period === 'always') {
    return {};
  }
  const { from, to } = periodAround(
    addMonths(today, period === 'lastMonth' ? -1 : 0),
    'month',
  );
  return {
    postedFrom: instantAt(timeZone, from),
    postedBefore: instantAt(timeZone, addDays(to, 1)),
  };
}

/** With no party given, the user's own. */
export function usePartyLedger(
  params?: Routes['PartyLedger'],
): PartyLedgerViewModel {
  const navigator = useNavigator();
  const { user, today } = useWorkspace();
  const { timeZone } = useProject();
  const { scope, projectId } = useLedgerScope(
    !params || params.scope === 'project' ? 'project' : 'company',
  );
  const [kind, setKind] = useState<KindFilter>('all');
  const [period, setPeriod] = useState<PeriodFilter>('always');
  const partyId = params?.id ?? user.partyId ?? '';
  const party = useRead(ledgerApi.balance, { id: partyId, projectId });
  const entries = usePagedList(ledgerApi.entries, {
    partyId,
    projectId,
    kind: kind === 'all' ? undefined : kind,
    ...boundsOf(period, today, timeZone),
  });
  return {
    scope,
    party,
    entries: {
      ...entries,
      problem: party.problem ?? entries.problem,
      refresh: () => [party, entries].forEach(read => read.refresh()),
    },
    kind,
    setKind,
    period,
    setPeriod,
    isFiltered: kind !== 'all' || period !== 'always',
    openEntry: ({ id }) => navigator.navigate('LedgerEntry', { id }),
  };
}
