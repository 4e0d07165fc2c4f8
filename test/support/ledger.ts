import { createHash } from 'node:crypto';
import canonicalize from 'canonicalize';
import { advanceApi } from '../../core/contracts/advances';
import { debitNoteApi } from '../../core/contracts/debitNotes';
import { ledgerApi } from '../../core/contracts/ledger';
import { ledgerAuditApi } from '../../core/contracts/ledgerAudit';
import { statementApi } from '../../core/contracts/statements';
import { newCompany, today } from './company';
import { runSql } from './database';

/** A company with one contractor, and short ways to post for them. */
export async function newLedger(options = {}) {
  const company = await newCompany(options);
  const { admin, projectId } = company;
  const party = await company.addParty();
  const partyId = party.id;
  return {
    ...company,
    partyId,
    advance: (amount, fields = {}) =>
      admin.call(advanceApi.give, {
        projectId,
        partyId,
        amount,
        date: today(),
        ...fields,
      }),
    async debit(amount, fields = {}) {
      const { id } = await admin.call(debitNoteApi.create, {
        projectId,
        partyId,
        amount,
        reason: 'Broken shuttering',
        ...fields,
      });
      return admin.call(debitNoteApi.approve, { id });
    },
    offset: (id, amount = undefined) =>
      admin.call(ledgerApi.offset, { id, amount, reason: 'A mistake' }),
    balance: (filter = {}) =>
      admin.call(ledgerApi.balance, { id: partyId, ...filter }),
    /** Oldest first. */
    entries: async (filter = {}) =>
      (
        await admin.call(ledgerApi.entries, { limit: 500, ...filter })
      ).items.reverse(),
    audit: (keptHead = {}) => admin.call(ledgerAuditApi.run, keptHead),
    statement: (id = partyId) => admin.call(statementApi.download, { id }),
  };
}

/** Runs SQL as the table's owner, with the ledger's trigger off. */
export const tamper = statements =>
  runSql(`
    alter table ledger_entries disable trigger user;
    ${statements};
    alter table ledger_entries enable trigger user`);

/** The documented hash, worked out with none of the app's code. */
export const hashOf = (prevHash, entry) => {
  const fields =
    'id companyId seq projectId partyId kind purpose amount refId reversesId postedAt';
  const canonical = Object.fromEntries(
    fields.split(' ').map(field => [field, entry[field]]),
  );
  return createHash('sha256')
    .update(prevHash + canonicalize({ v: 1, ...canonical }))
    .digest('hex');
};
