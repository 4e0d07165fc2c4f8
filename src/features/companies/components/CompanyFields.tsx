import type { ReactElement } from 'react';
import { CURRENCIES } from '../../../../core/domain/money';
import { useTranslation } from '../../../shared/application/translation';
import { DetailRow, Panel, SelectField, TextField } from '../../../shared/ui';

const CURRENCY_OPTIONS = [...CURRENCIES].map(([code, { name }]) => ({
  value: code,
  label: `${code} · ${name}`,
}));

export function CompanyFields({
  lockedCurrency,
}: {
  lockedCurrency?: string;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TextField name="name" label={t('companies.name')} />
      {lockedCurrency ? (
        <Panel>
          <DetailRow label={t('companies.currency')} value={lockedCurrency} />
        </Panel>
      ) : (
        <SelectField
          name="currency"
          label={t('companies.currency')}
          hint={t('companies.currencyHint')}
          options={CURRENCY_OPTIONS}
        />
      )}
    </>
  );
}
