import type { ReactElement } from 'react';
import type { BankAccount } from '../../../../core/domain/bankAccount';
import { useTranslation } from '../../../shared/application/translation';
import { DetailRow } from '../../../shared/ui';

export function AccountRows({
  account,
}: {
  account: BankAccount;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <DetailRow
        label={t('beneficiaries.accountName')}
        value={account.accountName}
      />
      <DetailRow
        label={t('beneficiaries.account')}
        value={`${account.accountNumber} · ${account.bankCode}`}
      />
    </>
  );
}
