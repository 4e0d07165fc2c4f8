import type * as z from 'zod';
import {
  beneficiaryApi,
  type bankAccountInput,
  type BankDetails,
} from '../../../../core/contracts/beneficiaries';
import type { Loadable } from '../../../shared/application/loadable';
import { useTranslation } from '../../../shared/application/translation';
import { useRead, useWrite } from '../../../shared/infrastructure/query';
import { useDialogs } from '../../../shared/ui';

export interface BankDetailsViewModel {
  title: string;
  note?: string;
  details: Loadable<BankDetails>;
  save(input: z.output<typeof bankAccountInput>): Promise<void>;
}

export function useBeneficiary(id: string): BankDetailsViewModel {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const save = useWrite(beneficiaryApi.set);
  return {
    title: t('beneficiaries.title'),
    note: t('beneficiaries.changeNote'),
    details: useRead(beneficiaryApi.read, { id }),
    save: input =>
      save({ ...input, id }).then(() => toast(t('beneficiaries.saved'))),
  };
}

export function usePayingAccount(): BankDetailsViewModel {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const save = useWrite(beneficiaryApi.setPayingAccount);
  return {
    title: t('beneficiaries.payingAccount'),
    details: useRead(beneficiaryApi.readPayingAccount, {}),
    save: input => save(input).then(() => toast(t('beneficiaries.saved'))),
  };
}
