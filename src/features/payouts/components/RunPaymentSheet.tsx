import Big from 'big.js';
import type { ReactElement } from 'react';
import { payoutApi, type RunPayment } from '../../../../core/contracts/payouts';
import { PAYOUT_METHODS } from '../../../../core/domain/payouts';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  ChoicePills,
  DetailRow,
  Loaded,
  Notice,
  Panel,
  Select,
  TextField,
  useDisclosure,
} from '../../../shared/ui';
import { useRunPayment } from '../hooks/useRunPayment';
import { BeneficiarySheet } from './BankAccountSheet';
import { ConfirmSheet } from './ConfirmSheet';
import { CostRows } from './CostRows';
import { FeeReminder } from './FeeSheet';

function RunFigures({ payment }: { payment: RunPayment }): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const adding = useDisclosure<string | null>();
  const leftOut = payment.withoutBankDetails;
  return (
    <>
      {leftOut.length > 0 && (
        <>
          <Notice
            tone="waiting"
            text={t('payouts.wages.leftOut', { count: leftOut.length })}
          />
          <Select<string>
            label={t('beneficiaries.add')}
            placeholder={t('beneficiaries.add')}
            isLabelHidden
            options={leftOut.map(({ id, name }) => ({
              value: id,
              label: name,
            }))}
            value={null}
            onChange={adding.open}
          />
        </>
      )}
      <Panel>
        <DetailRow
          label={t('payouts.wages.workers')}
          value={payment.payoutCount}
        />
        {payment.nothingDueCount > 0 && (
          <DetailRow
            label={t('payouts.wages.nothingDue')}
            value={payment.nothingDueCount}
          />
        )}
        {Big(payment.setOff).gt(0) && (
          <DetailRow
            label={t('payouts.wages.setOff')}
            value={money(payment.setOff)}
          />
        )}
        <DetailRow
          label={t('payouts.wages.amount')}
          value={money(payment.amount)}
        />
        <CostRows fee={payment.fee} total={payment.total} />
      </Panel>
      {!!adding.value && (
        <BeneficiarySheet partyId={adding.value} onClose={adding.close} />
      )}
    </>
  );
}

export function RunPaymentSheet({
  id,
  onClose,
}: {
  id: string;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { method, ...vm } = useRunPayment(id);
  return (
    <ConfirmSheet
      title={t('payouts.wages.pay')}
      submitLabel={t(method === 'bank' ? 'payouts.pay' : 'payouts.record')}
      schema={payoutApi.payRun.input}
      given={{ id, method, fingerprint: vm.payment.data?.fingerprint ?? '' }}
      onSubmit={vm.pay}
      onClose={onClose}
    >
      <ChoicePills
        label={t('payouts.method')}
        options={PAYOUT_METHODS.map(value => ({
          value,
          label: t(`payouts.methods.${value}`),
        }))}
        value={method}
        onChange={vm.setMethod}
      />
      <Loaded source={vm.payment}>
        {payment => <RunFigures payment={payment} />}
      </Loaded>
      {method === 'bank' ? (
        <FeeReminder />
      ) : (
        <TextField
          name="providerRef"
          kind="reference"
          label={t(`payouts.references.${method}`)}
        />
      )}
    </ConfirmSheet>
  );
}
