import { fieldNoteApi } from '../../core/contracts/fieldNotes';
import { ledgerApi } from '../../core/contracts/ledger';
import { newCompany } from './company';

export const noteInput = ({ projectId, partyId }, fields = {}) => ({
  projectId,
  partyId,
  type: 'quality',
  text: 'Honeycombing in column C7',
  capturedAt: new Date().toISOString(),
  lat: 18.5203,
  lng: 73.8504,
  penalty: '5000',
  ...fields,
});

/** A company whose notes are against Contractor A. */
export async function siteWithContractor(options = {}) {
  const company = await newCompany(options);
  const site = { ...company, partyId: (await company.addParty()).id };
  return {
    ...site,
    addNote: (fields = {}, author = site.admin) =>
      author.call(fieldNoteApi.create, noteInput(site, fields)),
    balance: async () =>
      (await site.admin.call(ledgerApi.balance, { id: site.partyId })).balance,
  };
}
