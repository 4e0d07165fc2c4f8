import type { ReactElement } from 'react';
import {
  payoutBatchApi,
  type BankResult,
} from '../../../../core/contracts/payoutBatches';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { SheetImportScreen } from '../../../shared/sheets';
import { Notice, RowCard, Text } from '../../../shared/ui';
import { ConfirmSheet } from '../components/ConfirmSheet';
import { usePayoutPill } from '../hooks/usePayoutPill';
import { useResultImport } from '../hooks/useResultImport';

export function ResultImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const pillOf = usePayoutPill();
  const vm = useResultImport();
  const preview = vm.flow.reading?.preview;
  const skipped =
    preview?.problems.filter(({ outcome }) => outcome === 'skipped') ?? [];
  return (
    <>
      <SheetImportScreen<BankResult>
        title={t('payoutBatches.import')}
        hint={t('payoutBatches.importHint')}
        flow={vm.flow}
        columns={[
          { key: 'reference', label: t('payouts.reference') },
          { key: 'status', label: t('payouts.state') },
          { key: 'providerRef', label: t('payouts.references.bank') },
          { key: 'amount', label: t('common.amount') },
          { key: 'reason', label: t('payouts.failureReason') },
        ]}
        renderItem={result => (
          <RowCard
            title={result.partyName}
            subtitle={
              (result.outcome === 'paid'
                ? result.providerRef
                : result.reason) ?? result.reference
            }
            amount={money(result.amount)}
            pill={pillOf({ state: result.outcome })}
          />
        )}
      />
      {preview && vm.confirming.isOpen && (
        <ConfirmSheet
          title={t('payoutBatches.settle')}
          submitLabel={t('payoutBatches.settle')}
          schema={payoutBatchApi.commitResults.input}
          given={{ id: preview.id, skipProblems: skipped.length > 0 }}
          onSubmit={vm.settle}
          onClose={vm.confirming.close}
        >
          <Text tone="muted">{t('payoutBatches.settleHint')}</Text>
          {skipped.length > 0 && (
            <Notice
              tone="waiting"
              text={t('sheets.skipped', { count: skipped.length })}
            />
          )}
        </ConfirmSheet>
      )}
    </>
  );
}
