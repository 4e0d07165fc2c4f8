import type { FileAnswer } from '../../../core/contracts/fields';
import type { PayoutDetail } from '../../../core/contracts/payouts';
import { billTitle } from '../../../core/locales/billWording';
import { entryTitle } from '../../../core/locales/entryTitle';
import type { MemberContext } from '../../shared/context';
import { amongIds, owned } from '../../shared/database/records';
import { bills } from '../bills';
import { readPayoutDetail } from '../payouts';
import { knownFacts, letterheadOf, signatures, warning } from './parts';

const WARNINGS = {
  pending: 'unpaid',
  processing: 'unpaid',
  paid: undefined,
  failed: 'failed',
} as const;

/** It is the payee's paper, so it leaves out the fee, which the company bears. */
export async function printPayoutAdvice(
  context: MemberContext,
  { id }: { id: string },
): Promise<FileAnswer> {
  const { t } = context;
  const payout = await readPayoutDetail(context, { id });
  const { dayOf, print } = await letterheadOf(context, payout.projectId);
  const { beneficiary, method } = payout;
  const refIds = payout.settles.flatMap(entry => entry.refId ?? []);
  const paidBills = await context.tx
    .select()
    .from(bills)
    .where(owned(context, bills, amongIds(bills.id, refIds)));

  function describe(entry: PayoutDetail['settles'][number]): string {
    const bill = paidBills.find(each => each.id === entry.refId);
    return bill
      ? [
          billTitle(t, bill),
          bill.invoiceNumber,
          entry.purpose && entryTitle(t, entry),
        ]
          .filter(Boolean)
          .join(' · ')
      : entryTitle(t, entry);
  }

  return print({
    title: t('documents.payoutAdvice'),
    subtitle: [payout.reference, dayOf(payout.settledAt ?? payout.createdAt)],
    about: `${payout.reference} ${payout.partyName}`,
    parts: [
      warning(t, payout.returnedAt ? 'returned' : WARNINGS[payout.state]),
      knownFacts(
        { label: t('documents.to'), value: payout.partyName },
        { label: t('documents.method'), value: t(`payouts.methods.${method}`) },
        { label: t(`payouts.references.${method}`), value: payout.providerRef },
        {
          label: t('beneficiaries.accountName'),
          value: beneficiary && beneficiary.accountName,
        },
        {
          label: t('beneficiaries.account'),
          value:
            beneficiary &&
            `${beneficiary.accountNumber} · ${beneficiary.bankCode}`,
        },
      ),
      payout.settles.length > 0 && {
        type: 'table',
        columns: [
          { label: t('documents.paidAgainst'), kind: 'text' },
          { label: t('common.date'), kind: 'text' },
          { label: t('documents.paidPart'), kind: 'money' },
        ],
        lines: payout.settles.map(entry => ({
          cells: [describe(entry), dayOf(entry.postedAt), entry.part],
        })),
      },
      {
        type: 'sum',
        facts: [
          { label: t('common.amount'), value: payout.amount, kind: 'money' },
        ],
      },
      signatures(
        t,
        ['received', payout.partyName],
        ['authorised', payout.createdByName],
      ),
    ],
  });
}
