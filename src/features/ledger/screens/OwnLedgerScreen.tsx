import type { ReactElement } from 'react';
import { PartyLedger } from '../components/PartyLedger';
import { usePartyLedger } from '../hooks/usePartyLedger';

export function OwnLedgerScreen(): ReactElement {
  return <PartyLedger vm={usePartyLedger()} />;
}
