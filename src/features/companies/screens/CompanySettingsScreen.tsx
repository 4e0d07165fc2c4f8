import type { ReactElement } from 'react';
import type { Company } from '../../../../core/contracts/companies';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  DetailCard,
  DetailHeader,
  Loaded,
  Screen,
  ScrollBody,
  useDisclosure,
} from '../../../shared/ui';
import { CompanySheet } from '../components/CompanySheet';
import { useCompanySettings } from '../hooks/useCompanySettings';

export function CompanySettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const vm = useCompanySettings();
  const editing = useDisclosure<Company>();
  const loaded = vm.company.data;
  const unset = t('accounts.isNotSet');

  return (
    <Screen
      header={
        <DetailHeader
          title={t('companies.settings')}
          onEdit={loaded && (() => editing.open(loaded))}
        />
      }
    >
      <ScrollBody isNarrow>
        <Loaded source={vm.company}>
          {company => (
            <>
              <DetailCard
                rows={[
                  { label: t('companies.name'), value: company.name },
                  { label: t('companies.currency'), value: company.currency },
                ]}
              />
              <DetailCard
                title={t('companies.wages')}
                rows={[
                  {
                    label: t('companies.dayHours'),
                    value: formats.quantity(company.dayHours),
                  },
                  {
                    label: t('companies.overtimeFactor'),
                    value: formats.quantity(company.overtimeFactor, '×'),
                  },
                  {
                    label: t('companies.recoveryCap'),
                    value: formats.percent(company.recoveryCapPct),
                  },
                ]}
              />
              <DetailCard
                title={t('companies.bills')}
                rows={[
                  {
                    label: t('companies.taxName'),
                    value: company.taxName ?? unset,
                  },
                  {
                    label: t('companies.withholdingName'),
                    value: company.withholdingName ?? unset,
                  },
                ]}
              />
            </>
          )}
        </Loaded>
      </ScrollBody>
      {editing.value && (
        <CompanySheet
          company={editing.value}
          onSubmit={vm.save}
          onClose={editing.close}
        />
      )}
    </Screen>
  );
}
