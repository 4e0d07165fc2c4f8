import type { ReactElement } from 'react';
import {
  PAYERS,
  RATE_FIELDS,
  WORKER_KINDS,
  type PayTerms,
} from '../../../../core/domain/wages';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import { ChoiceField, DecimalField, useFieldValue } from '../../../shared/ui';

export function PayFields(): ReactElement {
  const { t } = useTranslation();
  const { currency } = useWorkspace();
  const rate = RATE_FIELDS[useFieldValue<PayTerms['kind']>('kind')];
  const isInGang = !!useFieldValue('contractorId');
  const isPaidByContractor =
    useFieldValue('paidBy') === 'contractor' && isInGang;
  return (
    <>
      {isInGang && (
        <ChoiceField
          name="paidBy"
          label={t('workers.paidBy')}
          hint={isPaidByContractor ? t('workers.musterOnly') : undefined}
          options={PAYERS.map(value => ({
            value,
            label: t(`workers.payers.${value}`),
          }))}
        />
      )}
      <ChoiceField
        name="kind"
        label={t('workers.kind')}
        options={WORKER_KINDS.map(value => ({
          value,
          label: t(`workers.filters.${value}`),
        }))}
      />
      <DecimalField
        key={rate}
        name={rate}
        label={t(`workers.${rate}`)}
        unit={currency}
        isOptional={isPaidByContractor}
      />
    </>
  );
}
