import Big from 'big.js';
import { eq, ne, sql } from 'drizzle-orm';
import { v7 as newId } from 'uuid';
import type { Advance, advanceApi } from '../../../core/contracts/advances';
import type { ParsedInputOf } from '../../../core/contracts/operation';
import { refuseFutureDay } from '../../../core/domain/calendar';
import { exactMoney, toMoney } from '../../../core/domain/money';
import { notAllowed, Refusal } from '../../../core/domain/refusal';
import type { MemberContext } from '../../shared/context';
import { prepared } from '../../shared/database/prepared';
import { findOwned, one, owned } from '../../shared/database/records';
import { postEntries, type NewEntry } from '../ledger';
import { parties } from '../parties';
import { findProject, refuseIfClosed, todayOn } from '../projects';
import { workers } from '../workers';
import { present, withNames } from './queries';
import { advances } from './tables';
import { timingEntry } from './timing';

type AdvanceInput = ParsedInputOf<typeof advanceApi.give>;

const insertAdvance = prepared('insert_advance', tx =>
  tx
    .insert(advances)
    .values({
      id: sql.placeholder('id'),
      projectId: sql.placeholder('projectId'),
      partyId: sql.placeholder('partyId'),
      amount: sql.placeholder('amount'),
      date: sql.placeholder('date'),
      recoveryPct: sql.placeholder('recoveryPct'),
      note: sql.placeholder('note'),
      recovered: sql.placeholder('recovered'),
      notYetDue: sql.placeholder('notYetDue'),
      ledgerEntryId: sql.placeholder('ledgerEntryId'),
      createdBy: sql.placeholder('createdBy'),
      createdAt: sql.placeholder('createdAt'),
    })
    .returning(withNames),
);

/** Stores an advance, and gives the entries that the caller must post. Its id is their `refId`. */
export async function recordAdvance(
  context: MemberContext,
  input: AdvanceInput & { id?: string },
  { source, purpose }: Pick<NewEntry, 'source' | 'purpose'>,
): Promise<{ advance: Advance; entries: NewEntry[] }> {
  const amount = exactMoney(input.amount, context.currency);
  const zero = toMoney('0', context.currency);
  const row = await one(
    insertAdvance(context, {
      ...input,
      id: input.id ?? newId(),
      recoveryPct: input.recoveryPct ?? null,
      note: input.note ?? null,
      amount,
      recovered: zero,
      notYetDue: input.recoveryPct ? amount : zero,
      ledgerEntryId: newId(),
      createdBy: context.userId,
      createdAt: context.now,
    }),
  );
  const origin = {
    projectId: row.projectId,
    partyId: row.partyId,
    source,
    refId: row.id,
  };
  return {
    advance: present(context, row),
    entries: [
      {
        ...origin,
        id: row.ledgerEntryId,
        kind: 'advance',
        purpose,
        amount,
        reason: row.note,
      },
      timingEntry(origin, Big(row.notYetDue).neg().toFixed()),
    ],
  };
}

export async function giveAdvance(
  context: MemberContext,
  input: AdvanceInput,
): Promise<Advance> {
  const party = await findOwned(context, parties, input.partyId);
  if (
    context.role !== 'admin' &&
    (party.type !== 'worker' || input.recoveryPct)
  ) {
    throw notAllowed();
  }
  const project = await findProject(context, input.projectId);
  // Only this project's payroll would recover it.
  const isOnOtherSite = owned(
    context,
    workers,
    eq(workers.partyId, party.id),
    ne(workers.projectId, project.id),
  );
  if (
    party.type === 'worker' &&
    (await context.tx.$count(workers, isOnOtherSite))
  ) {
    throw new Refusal('advanceToOtherSite', { field: 'partyId' });
  }
  refuseIfClosed(project, context.now);
  refuseFutureDay(input.date, todayOn(context, project));
  const { advance, entries } = await recordAdvance(context, input, {
    source: 'advance',
  });
  await postEntries(context, entries);
  return advance;
}
