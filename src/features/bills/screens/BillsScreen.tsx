import ReceiptText from 'lucide-react-native/icons/receipt-text';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import { Chips } from '../../../shared/ui';
import { ApprovalList } from '../../approvals';
import { useBills } from '../hooks/useBills';

export function BillsScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = useBills();
  const isFiltered = vm.filter.value !== 'all';
  return (
    <ApprovalList
      source={vm.bills}
      filter={
        (isFiltered || !!vm.bills.data?.length) && (
          <Chips label={t('approvals.status')} {...vm.filter} />
        )
      }
      add={{ label: t('bills.add'), onPress: vm.add }}
      empty={{
        icon: ReceiptText,
        title: t(isFiltered ? 'bills.noneAtThisStep' : 'bills.emptyTitle'),
        hint: t(isFiltered ? 'bills.noneAtThisStepHint' : 'bills.emptyHint'),
      }}
      describe={vm.describe}
      amountOf={bill => bill.amount}
      onOpen={vm.open}
    />
  );
}
