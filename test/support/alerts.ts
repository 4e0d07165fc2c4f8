import { alertApi } from '../../core/contracts/alerts';
import { debitNoteApi } from '../../core/contracts/debitNotes';
import { fieldNoteApi } from '../../core/contracts/fieldNotes';
import { newCompany } from './company';

export const inboxOf = (member, query = {}) =>
  member.call(alertApi.list, query);

/** A company whose engineer can give its admin, or a contractor, something to be alerted of. */
export async function newAlertingCompany(companyFields = {}) {
  const company = await newCompany(companyFields);
  const { projectId } = company;
  const party = await company.addParty({ name: 'Kale Civil Works' });
  const engineer = await company.addMember('engineer');
  return {
    ...company,
    party,
    engineer,
    draftDebitNote: (amount = '5000', author = engineer) =>
      author.call(debitNoteApi.create, {
        projectId,
        partyId: party.id,
        amount,
        reason: 'Broken shutters',
      }),
    async assignNote() {
      const { id } = await engineer.call(fieldNoteApi.create, {
        projectId,
        type: 'quality',
        text: 'Honeycombing',
        capturedAt: new Date().toISOString(),
        lat: null,
        lng: null,
      });
      return engineer.call(fieldNoteApi.assign, { id, partyId: party.id });
    },
  };
}
