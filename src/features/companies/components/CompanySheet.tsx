import type { ReactElement } from 'react';
import type * as z from 'zod';
import { companyApi, type Company } from '../../../../core/contracts/companies';
import { useTranslation } from '../../../shared/application/translation';
import { DecimalField, FormSheet, TextField } from '../../../shared/ui';
import { CompanyFields } from './CompanyFields';

const SCHEMA = companyApi.update.input.omit({ payoutFee: true });

interface CompanySheetProps {
  company: Company;
  onSubmit(input: z.output<typeof SCHEMA>): Promise<void>;
  onClose(): void;
}

export function CompanySheet({
  company,
  ...sheet
}: CompanySheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormSheet
      {...sheet}
      title={t('companies.settings')}
      submitLabel={t('common.save')}
      schema={SCHEMA}
      initialValues={company}
      isLong
    >
      <CompanyFields
        lockedCurrency={company.isCurrencyLocked ? company.currency : undefined}
      />
      <DecimalField name="dayHours" label={t('companies.dayHours')} />
      <DecimalField
        name="overtimeFactor"
        label={t('companies.overtimeFactor')}
        hint={t('companies.overtimeHint')}
        unit="×"
      />
      <DecimalField
        name="recoveryCapPct"
        label={t('companies.recoveryCap')}
        hint={t('companies.recoveryHint')}
        unit="%"
      />
      <TextField
        name="taxName"
        label={t('companies.taxName')}
        hint={t('companies.taxHint')}
        isOptional
      />
      <TextField
        name="withholdingName"
        label={t('companies.withholdingName')}
        hint={t('companies.withholdingHint')}
        isOptional
      />
    </FormSheet>
  );
}
