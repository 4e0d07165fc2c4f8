import type Big from 'big.js';
import { and, eq, lt, lte, notInArray, sql, type SQL } from 'drizzle-orm';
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
import { allAtOnce, partByPart, timedIn, type Source } from './source';

const ENTRIES_TO_A_BATCH = 1000;

const { seq, partyId, kind, purpose, amount, reversesId, postedAt } =
  ledgerEntries;

const total = sql<Decimal>`sum(${amount})`;

function figuresOf(figure: Figure, currency: string): ReportRow {
  const effect = effectOnBalance(figure);
  const isCredit = effect.gt(0);
  const size = toMoney(effect.abs(), currency);
  return {
    amount: toMoney(effect, currency),
    credit: isCredit ? size : null,
    debit: isCredit ? null : size,
  };
}

export const readLedger: Source = async (context, scope) => {
  const { t, currency } = context;
  const { taxName, withholdingName } = await readCompany(context);
  const ownNames: { [Purpose in EntryPurpose]?: string | null } = {
    tax: taxName,
    withholding: withholdingName,
  };
  const { head, lastSeq } = await readSnapshot(context, []);
  // What is posted while the rows are being read stays out, so they add up to the closing balance.
  const account = owned(
    context,
    ledgerEntries,
    eq(ledgerEntries.projectId, scope.project.id),
    eqIfGiven(partyId, scope.partyId),
    lte(seq, lastSeq),
  );
  const inPeriod = timedIn(postedAt, scope);
  const sumsOf = (
    condition: SQL | undefined,
  ): Promise<(Figure & { partyId: string })[]> =>
    context.tx
      .select({ partyId, kind, purpose, amount: total })
      .from(ledgerEntries)
      .where(and(account, condition))
      .groupBy(partyId, kind, purpose);
  const earlier = await sumsOf(
    lt(postedAt, instantAt(scope.project.timeZone, scope.from)),
  );

  const balances = new Map<string, Big>();
  const balanceAfter = (figure: Figure & { partyId: string }): Big => {
    const balance = effectOnBalance(figure).plus(
      balances.get(figure.partyId) ?? 0,
    );
    balances.set(figure.partyId, balance);
    return balance;
  };

  earlier.forEach(balanceAfter);
  const closing = standingOf(earlier.concat(await sumsOf(inPeriod)), currency);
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
          number[]
        >`coalesce(json_agg(${seq} order by ${postedAt}, ${seq}), '[]')`,
      })
      .from(ledgerEntries)
      .where(and(account, inPeriod)),
  );

  const shown = order.slice(0, scope.rowsShown);
  const rest =
    shown.length === order.length
      ? []
      : await context.tx
          .select({ kind, amount: total })
          .from(ledgerEntries)
          .where(and(account, inPeriod, notInArray(seq, shown)))
          .groupBy(kind, sql`sign(${amount})`);
  const readShown = partByPart(chunksOf(shown, ENTRIES_TO_A_BATCH), readRows);
  const readRest = allAtOnce(rest.map(sum => figuresOf(sum, currency)));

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
    rowsSaved: order.length - shown.length - rest.length,
    readMore: async later => (await readShown(later)) ?? readRest(later),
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
        balance: toMoney(balanceAfter(entry), currency),
        ...figuresOf(entry, currency),
      };
    });
  }
};
