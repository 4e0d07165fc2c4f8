import { isNotNull } from 'drizzle-orm';
import { partyRecords } from '../approvals';
import { debitNotes } from './tables';

export const { read: readDebitNote, list: listDebitNotes } = partyRecords(
  debitNotes,
  isNotNull(debitNotes.ledgerEntryId),
);
