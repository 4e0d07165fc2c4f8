import type { CompanyContext, Listener } from '../../shared/context';
import { defineEvent, emit, on } from '../../shared/events';
import { deleteOnClose, partyAnonymised } from '../erasure';
import { dropBeneficiary } from './handlers';
import { payingAccounts } from './tables';

/** Told once no new copy of a party's bank details can be made. The copies that exist must go too. */
export const beneficiaryErased = defineEvent<
  { partyId: string },
  void,
  CompanyContext
>('beneficiaryErased');

export const listeners: Listener[] = [
  on(partyAnonymised, async (context, party) => {
    await dropBeneficiary(context, party.partyId);
    await emit(context, beneficiaryErased, party);
  }),
  deleteOnClose(payingAccounts),
];
