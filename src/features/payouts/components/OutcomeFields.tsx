import type { ReactElement } from 'react';
import { OUTCOMES, type Outcome } from '../../../../core/domain/payouts';
import { useTranslation } from '../../../shared/application/translation';
import {
  ChoiceField,
  Notice,
  TextField,
  useFieldValue,
} from '../../../shared/ui';
import { usePayoutPill } from '../hooks/usePayoutPill';

export function OutcomeFields(): ReactElement {
  const { t } = useTranslation();
  const pillOf = usePayoutPill();
  const hasFailed = useFieldValue<Outcome | undefined>('outcome') === 'failed';
  return (
    <>
      <ChoiceField
        name="outcome"
        label={t('payouts.outcome')}
        options={OUTCOMES.map(state => ({
          value: state,
          ...pillOf({ state }),
        }))}
      />
      {hasFailed && <Notice tone="waiting" text={t('payouts.failWarning')} />}
      <TextField
        name="providerRef"
        kind="reference"
        label={t('payouts.references.bank')}
        isOptional={hasFailed}
      />
      {hasFailed && (
        <TextField
          name="reason"
          label={t('payouts.failureReason')}
          isOptional
        />
      )}
    </>
  );
}
