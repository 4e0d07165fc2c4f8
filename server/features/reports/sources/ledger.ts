import type Big from 'big.js';
import { and, eq, lte, sql } from 'drizzle-orm';
import {
  addDays,
  dayIn,
  instantAt,
  type Day,
  type Instant,
} from '../../../../core/domain/calendar';
import { chunksOf } from '../../../../core/domain/chunks';
import type { Decimal } from '../../../../core/domain/decimal';
import {
  effectOnBalance,
  standingOf,
  type EntryPurpose,
  type Figure,
} from '../../../../core/domain/ledger';
import { toMoney } from '../../../../core/domain/money';
import type { ReportRow } from '../../../../core/domain/reportColumns';
import { entryTitle } from '../../../../core/locales/entryTitle';
import type { CompanyContext } from '../../../shared/context';
import {
  eqIfGiven,
  lookUp,
  one,
  owned,
} from '../../../shared/database/records';
import { readCompany } from '../../companies';
import { ledgerEntries, ledgerReasons, readSnapshot } from '../../ledger';
import { beforeTheEnd, partByPart, timedIn, type Source } from './source';

const ENTRIES_TO_A_BATCH = 1000;

const { seq, partyId, kind, purpose, amount, reversesId, postedAt } =
  ledgerEntries;

export const readLedger: Source = async (context, scope) => {
  const { t, currency } = context;
  const { taxName, withholdingName } = await readCompany(context);
  const ownNames: { [Purpose in EntryPurpose]?: string | null } = {
    tax: taxName,
    withholding: withholdingName,
  };
  const { head, lastSeq } = await readSnapshot(context, scope.partyId);
  // What is posted while the rows are being read stays out, so they add up to the closing balance.
  const account = owned(
    context,
    ledgerEntries,
    eq(ledgerEntries.projectId, scope.project.id),
    eqIfGiven(partyId, scope.partyId),
    lte(seq, lastSeq),
  );
  const inPeriod = timedIn(postedAt, scope);
  const sums = await context.tx
    .select({
      partyId,
      kind,
      purpose,
      amount: sql<Decimal>`sum(${amount})`,
      isInPeriod: sql<boolean>`${inPeriod}`.as('is_in_period'),
    })
    .from(ledgerEntries)
    .where(and(account, beforeTheEnd(postedAt, scope)))
    .groupBy(partyId, kind, purpose, sql`is_in_period`);

  const balances = new Map<string, Big>();
  const balanceAfter = (figure: Figure & { partyId: string }): Big => {
    const balance = effectOnBalance(figure).plus(
      balances.get(figure.partyId) ?? 0,
    );
    balances.set(figure.partyId, balance);
    return balance;
  };
  const earlier = sums.filter(each => !each.isInPeriod);
  earlier.forEach(balanceAfter);
  const closing = standingOf(sums, currency);
  // Entries come in the order of time, so the calendar is asked once a day.
  let current = { day: '', endsAt: '' };
  const dayOf = (time: Instant): Day => {
    if (time >= current.endsAt) {
      const { timeZone } = scope.project;
      const day = dayIn(timeZone, time);
      current = { day, endsAt: instantAt(timeZone, addDays(day, 1)) };
    }
    return current.day;
  };
  const titles: Record<string, string> = {};
  const { order } = await one(
    context.tx
      .select({
        order: sql<
          number[] | null
        >`json_agg(${seq} order by ${postedAt}, ${seq})`,
      })
      .from(ledgerEntries)
      .where(and(account, inPeriod)),
  );

  return {
    note: t('reports.notes.ledger'),
    facts: [
      {
        label: t('reports.facts.openingBalance'),
        value: standingOf(earlier, currency).balance,
        kind: 'money',
      },
      {
        label: t('reports.facts.closingBalance'),
        value: closing.balance,
        kind: 'money',
      },
      {
        label: t('ledger.retentionHeld'),
        value: closing.retentionHeld,
        kind: 'money',
      },
      {
        label: t('ledger.advanceNotYetDue'),
        value: closing.advanceNotYetDue,
        kind: 'money',
      },
      {
        label: t('reports.facts.headSeq'),
        value: String(head.seq),
        kind: 'serial',
      },
      { label: t('reports.facts.headHash'), value: head.hash },
    ],
    readMore: partByPart(chunksOf(order ?? [], ENTRIES_TO_A_BATCH), readRows),
  };

  async function readRows(
    later: CompanyContext,
    seqs: number[],
  ): Promise<ReportRow[]> {
    const entries = await later.tx
      .select({
        seq,
        partyId,
        kind,
        purpose,
        amount,
        reversesId,
        postedAt,
        reason: lookUp(ledgerReasons.reason, ledgerEntries.id),
      })
      .from(ledgerEntries)
      .where(
        owned(
          later,
          ledgerEntries,
          sql`${seq} = any(${sql.param(seqs)}::int[])`,
        ),
      )
      .orderBy(postedAt, seq);
    return entries.map(entry => {
      const effect = effectOnBalance(entry);
      const isCredit = effect.gt(0);
      const size = toMoney(effect.abs(), currency);
      const sort = `${entry.kind} ${entry.purpose} ${!entry.reversesId}`;
      titles[sort] ??= entryTitle(
        t,
        entry,
        entry.purpose && ownNames[entry.purpose],
      );
      return {
        date: dayOf(entry.postedAt),
        number: String(entry.seq),
        party: entry.partyId,
        entry: titles[sort],
        entryKind: entry.kind,
        reason: entry.reason,
        amount: toMoney(effect, currency),
        credit: isCredit ? size : null,
        debit: isCredit ? null : size,
        balance: toMoney(balanceAfter(entry), currency),
      };
    });
  }
};
