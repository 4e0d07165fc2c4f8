import { companyApi, type Company } from '../../../../core/contracts/companies';
import type { InputOf } from '../../../../core/contracts/operation';
import type { Loadable } from '../../../shared/application/loadable';
import { useTranslation } from '../../../shared/application/translation';
import { useRead, useWrite } from '../../../shared/infrastructure/query';
import { useDialogs } from '../../../shared/ui';

interface CompanySettingsViewModel {
  company: Loadable<Company>;
  save(input: InputOf<typeof companyApi.update>): Promise<void>;
}

export function useCompanySettings(): CompanySettingsViewModel {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const update = useWrite(companyApi.update);
  return {
    company: useRead(companyApi.read, {}),
    save: input => update(input).then(() => toast(t('common.saved'))),
  };
}
