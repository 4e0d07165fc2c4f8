import type { ReactElement } from 'react';
import { confirmation, payoutDraft } from '../../../../core/contracts/payouts';
import { PAYOUT_METHODS } from '../../../../core/domain/payouts';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  ChoiceField,
  DecimalField,
  DetailRow,
  FormSheet,
  Notice,
  Panel,
  SelectField,
} from '../../../shared/ui';
import { AnyPartyField } from '../../ledger';
import { usePayoutSheet } from '../hooks/usePayoutSheet';
import { AccountRows } from './AccountRows';
import { ConfirmSheet } from './ConfirmSheet';
import { CostRows } from './CostRows';
import { DraftSummary } from './DraftSummary';

export function PayoutSheet({
  partyId,
  onClose,
}: {
  partyId?: string;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const vm = usePayoutSheet(onClose);
  const { figures, send } = vm.reviewing.value ?? {};
  return (
    <FormSheet
      title={t('payouts.add')}
      submitLabel={t('payouts.review')}
      schema={payoutDraft}
      initialValues={{ projectId: vm.projectId, partyId, method: 'bank' }}
      onSubmit={vm.review}
      onClose={onClose}
      shouldStayOpen
    >
      {!vm.isOnline && <Notice tone="problem" text={t('payouts.offline')} />}
      {!partyId && <AnyPartyField />}
      {!!partyId && vm.projects.length > 1 && (
        <SelectField
          name="projectId"
          label={t('payouts.project')}
          options={vm.projects.map(({ id, name }) => ({
            value: id,
            label: name,
          }))}
        />
      )}
      <DecimalField
        name="amount"
        label={t('common.amount')}
        unit={vm.currency}
        isLarge
      />
      <ChoiceField
        name="method"
        label={t('payouts.method')}
        options={PAYOUT_METHODS.map(value => ({
          value,
          label: t(`payouts.methods.${value}`),
        }))}
      />
      <DraftSummary />
      {figures && send && (
        <ConfirmSheet
          title={t('payouts.confirmTitle')}
          submitLabel={t(
            figures.beneficiary ? 'payouts.pay' : 'payouts.record',
          )}
          schema={confirmation}
          onSubmit={send}
          onClose={vm.reviewing.close}
        >
          <Panel>
            {figures.beneficiary && (
              <AccountRows account={figures.beneficiary} />
            )}
            <DetailRow
              label={t('common.amount')}
              value={money(figures.amount)}
            />
            <CostRows fee={figures.fee} total={figures.total} />
          </Panel>
        </ConfirmSheet>
      )}
    </FormSheet>
  );
}
