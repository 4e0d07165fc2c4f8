import type Big from 'big.js';
import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { dayIn } from '../../../../core/domain/calendar';
import type { Decimal } from '../../../../core/domain/decimal';
import {
  effectOnBalance,
  standingOf,
  type EntryPurpose,
  type Figure,
} from '../../../../core/domain/ledger';
import { toMoney } from '../../../../core/domain/money';
import { entryTitle } from '../../../../core/locales/entryTitle';
import { eqIfGiven, lookUp, owned } from '../../../shared/database/records';
import { readCompany } from '../../companies';
import { ledgerEntries, ledgerReasons, readSnapshot } from '../../ledger';
import { beforeTheEnd, timedIn, type Source } from './source';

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
  const titles: Record<string, string> = {};
  let lastRead = 0;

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
    async readMore({ tx }) {
      const entries = await tx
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
        .where(and(account, inPeriod, gt(seq, lastRead)))
        .orderBy(seq)
        .limit(ENTRIES_TO_A_BATCH);
      lastRead = entries.at(-1)?.seq ?? lastRead;
      const rows = entries.map(entry => {
        const effect = effectOnBalance(entry);
        const sort = `${entry.kind} ${entry.purpose} ${!entry.reversesId}`;
        titles[sort] ??= entryTitle(
          t,
          entry,
          entry.purpose && ownNames[entry.purpose],
        );
        return {
          date: dayIn(scope.project.timeZone, entry.postedAt),
          number: String(entry.seq),
          party: entry.partyId,
          entry: titles[sort],
          entryKind: entry.kind,
          reason: entry.reason,
          amount: toMoney(effect, currency),
          [effect.gt(0) ? 'credit' : 'debit']: toMoney(effect.abs(), currency),
          balance: toMoney(balanceAfter(entry), currency),
        };
      });
      return rows.length > 0 ? rows : null;
    },
  };
};
