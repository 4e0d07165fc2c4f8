import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { BankAccount } from '../../../../core/domain/bankAccount';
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
