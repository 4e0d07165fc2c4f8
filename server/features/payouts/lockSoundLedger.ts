import { Refusal } from '../../../core/domain/refusal';
import type { CompanyContext } from '../../shared/context';
import { isGenuineHead, lockLedger } from '../ledger';

/** No money sets out while the ledger would refuse its entry. */
export async function lockSoundLedger(context: CompanyContext): Promise<void> {
  if (!isGenuineHead(context, await lockLedger(context))) {
    throw new Refusal('ledgerSealBroken');
  }
}
