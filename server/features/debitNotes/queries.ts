import { eq, getTableColumns, isNotNull, type SQL } from 'drizzle-orm';
import type {
  DebitNote,
  debitNoteApi,
} from '../../../core/contracts/debitNotes';
import type { Page } from '../../../core/contracts/fields';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import type { MemberContext } from '../../shared/context';
import { readPage } from '../../shared/database/paging';
import {
  eqIfGiven,
  lookUp,
  one,
  owned,
  visibleParty,
} from '../../shared/database/records';
import { withTimelines } from '../approvals';
import { parties } from '../parties';
import { debitNotes, type DebitNoteRow } from './tables';

const withName = {
  ...getTableColumns(debitNotes),
  partyName: lookUp(parties.name, debitNotes.partyId),
};

const visible = (
  context: MemberContext,
  ...conditions: (SQL | undefined)[]
): SQL | undefined =>
  owned(
    context,
    debitNotes,
    visibleParty(context, debitNotes.partyId),
    context.role === 'contractor'
      ? isNotNull(debitNotes.ledgerEntryId)
      : undefined,
    ...conditions,
  );

export async function readDebitNote(
  context: MemberContext,
  id: string,
): Promise<DebitNote & DebitNoteRow> {
  const rows = await context.tx
    .select(withName)
    .from(debitNotes)
    .where(visible(context, eq(debitNotes.id, id)));
  return one(withTimelines(context, rows));
}

export async function listDebitNotes(
  context: MemberContext,
  {
    projectId,
    partyId,
    state,
    ...page
  }: ParsedInputOf<typeof debitNoteApi.list>,
): Promise<Page<DebitNote>> {
  const { items, nextCursor } = await readPage(
    context.tx.select(withName).from(debitNotes),
    {
      where: visible(
        context,
        eqIfGiven(debitNotes.projectId, projectId),
        eqIfGiven(debitNotes.partyId, partyId),
        eqIfGiven(debitNotes.state, state),
      ),
      by: { createdAt: debitNotes.createdAt, id: debitNotes.id },
      isDescending: true,
      page,
    },
  );
  return { items: await withTimelines(context, items), nextCursor };
}
