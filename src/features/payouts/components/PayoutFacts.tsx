import type { ReactElement } from 'react';
import type { PayoutDetail } from '../../../../core/contracts/payouts';
import { entryTitle } from '../../../../core/locales/entryTitle';
import { useFormats } from '../../../shared/application/formats';
import { useNavigator } from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import { DetailCard, RowCard, Section } from '../../../shared/ui';
import { useEntryLink } from '../../ledger';

export function PayoutFacts({
  payout,
}: {
  payout: PayoutDetail;
}): ReactElement {
  const { t } = useTranslation();
  const { money, dayAndTime } = useFormats();
  const navigator = useNavigator();
  const entryLink = useEntryLink(payout.ledgerEntryId);
  const { beneficiary, batchId, payrollRunId } = payout;
  const hasCost = payout.state !== 'failed';
  return (
    <>
      <DetailCard
        title={t('payouts.details')}
        rows={[
          {
            label: t('payouts.beneficiary'),
            value: payout.partyName,
            onPress: () =>
              navigator.navigate('PartyLedger', { id: payout.partyId }),
          },
          { label: t('payouts.project'), value: payout.projectName },
          {
            label: t('payouts.method'),
            value: t(`payouts.methods.${payout.method}`),
          },
          beneficiary && {
            label: t('beneficiaries.accountName'),
            value: beneficiary.accountName,
          },
          beneficiary && {
            label: t('beneficiaries.account'),
            value: `${beneficiary.accountNumber} · ${beneficiary.bankCode}`,
          },
          hasCost && { label: t('payouts.fee'), value: money(payout.fee) },
          hasCost && {
            label: t('payouts.total'),
            value: money(payout.total),
            isStrong: true,
          },
          { label: t('payouts.reference'), value: payout.reference },
          payout.providerRef && {
            label: t(`payouts.references.${payout.method}`),
            value: payout.providerRef,
          },
          batchId && {
            label: t('payoutBatches.one'),
            value: t('payouts.open'),
            onPress: () => navigator.navigate('PayoutBatch', { id: batchId }),
          },
          payrollRunId && {
            label: t('payouts.run'),
            value: t('payouts.open'),
            onPress: () =>
              navigator.navigate('PayrollRun', { id: payrollRunId }),
          },
          entryLink,
        ]}
      />
      {payout.settles.length > 0 && (
        <Section title={t('payouts.settles')}>
          {payout.settles.map(entry => (
            <RowCard
              key={entry.id}
              title={entryTitle(t, entry)}
              subtitle={dayAndTime(entry.postedAt)}
              amount={money(entry.part)}
              onPress={() =>
                navigator.navigate('LedgerEntry', { id: entry.id })
              }
            />
          ))}
        </Section>
      )}
    </>
  );
}
