import type { ReactElement } from 'react';
import { useParams } from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import { DetailHeader, Screen } from '../../../shared/ui';
import { PartyLedger } from '../components/PartyLedger';
import { usePartyLedger } from '../hooks/usePartyLedger';

export function PartyLedgerScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = usePartyLedger(useParams<'PartyLedger'>());
  return (
    <Screen
      header={<DetailHeader title={vm.party.data?.name ?? t('ledger.title')} />}
    >
      <PartyLedger vm={vm} />
    </Screen>
  );
}
