import type { ReactElement } from 'react';
import { AdvanceList } from '../../advances';
import { useWorkerOptions } from '../../workers';

export function WorkerAdvancesScreen(): ReactElement {
  return <AdvanceList workers={useWorkerOptions({ gives: 'partyId' })} />;
}
