import Landmark from 'lucide-react-native/icons/landmark';
import type { ReactElement } from 'react';
import type { Slots } from '../../../shared/application/slice';
import { useTranslation } from '../../../shared/application/translation';
import { MenuRow, useDisclosure } from '../../../shared/ui';
import { useBeneficiary } from '../hooks/useBankDetails';
import { BankAccountSheet } from './BankAccountSheet';

export function WorkerBankDetails({ worker }: Slots['worker']): ReactElement {
  const { t } = useTranslation();
  const vm = useBeneficiary(worker.partyId);
  const editing = useDisclosure();
  const account = vm.details.data?.account;
  return (
    <>
      <MenuRow
        icon={Landmark}
        label={vm.title}
        hint={
          account === null ? t('beneficiaries.none') : account?.accountNumber
        }
        onPress={editing.open}
      />
      {editing.isOpen && <BankAccountSheet {...vm} onClose={editing.close} />}
    </>
  );
}
