import { notFound, Refusal } from '../../../core/domain/refusal';
import type { MemberContext } from '../../shared/context';
import { defineEvent } from '../../shared/events';

/** A listener refuses if its records need the firm to stay a contractor. */
export const becomingVendor = defineEvent<{ partyId: string }>(
  'becomingVendor',
);

export function refuseWorker(
  { type }: { type: string | null },
  field: string = 'partyId',
): void {
  if (type === 'worker') {
    throw new Refusal('workersAreNotBilled', { field });
  }
}

/** To a contractor, no party but their own exists. */
export function refuseOtherParty(
  { role, partyId }: MemberContext,
  id: string,
): void {
  if (role === 'contractor' && id !== partyId) {
    throw notFound();
  }
}
