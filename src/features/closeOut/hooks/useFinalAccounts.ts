import Big from 'big.js';
import { useState } from 'react';
import {
  closeOutApi,
  type FinalAccount,
} from '../../../../core/contracts/closeOut';
import type { LoadableList } from '../../../shared/application/loadable';
import { useNavigator } from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import { useProject } from '../../../shared/application/workspace';
import { usePagedList } from '../../../shared/infrastructure/query';
import type { PillProps, StatusTone } from '../../../shared/ui';

export const PARTY_GROUPS = ['firms', 'workers'] as const;
type PartyGroup = (typeof PARTY_GROUPS)[number];

const TONES = {
  owed: 'waiting',
  owes: 'problem',
  unbilled: 'moving',
  settled: 'done',
} as const satisfies Record<string, StatusTone>;

function standingOf({ toSettle, unbilled }: FinalAccount): keyof typeof TONES {
  if (Big(unbilled).gt(0)) {
    return 'unbilled';
  }
  if (Big(toSettle).eq(0)) {
    return 'settled';
  }
  return Big(toSettle).gt(0) ? 'owed' : 'owes';
}

interface FinalAccountsViewModel {
  accounts: LoadableList<FinalAccount>;
  group: PartyGroup;
  showGroup(group: PartyGroup): void;
  pillOf(account: FinalAccount): PillProps;
  open(account: FinalAccount): void;
}

export function useFinalAccounts(): FinalAccountsViewModel {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const [group, showGroup] = useState<PartyGroup>('firms');
  return {
    accounts: usePagedList(closeOutApi.accounts, {
      projectId: useProject().id,
      ofWorkers: group === 'workers',
    }),
    group,
    showGroup,
    pillOf(account) {
      const standing = standingOf(account);
      return {
        label: t(`closeOut.standings.${standing}`),
        tone: TONES[standing],
      };
    },
    open: ({ id }) => navigator.navigate('FinalAccount', { id }),
  };
}
