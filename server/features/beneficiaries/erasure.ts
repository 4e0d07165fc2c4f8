import type { CompanyContext, Listener } from '../../shared/context';
import { owned } from '../../shared/database/records';
import { defineEvent, emit, on } from '../../shared/events';
import { companyClosed, partyAnonymised } from '../erasure';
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
  on(companyClosed, async context => {
    await context.tx
      .delete(payingAccounts)
      .where(owned(context, payingAccounts));
  }),
];
