import CheckCheck from 'lucide-react-native/icons/check-check';
import type { ReactElement } from 'react';
import type { Waiting } from '../../../../core/contracts/approvalQueue';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { ListFrame, Pill, RowCard } from '../../../shared/ui';
import { useApprovalQueue } from '../hooks/useApprovalQueue';

const projectOf = (item: Waiting): string => item.projectName;

export function ApprovalsScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const vm = useApprovalQueue();
  const amountOf = ({ amount }: Waiting): string | null =>
    amount && formats.money(amount);
  const renderStep = (item: Waiting): ReactElement => (
    <Pill {...vm.pillOf(item)} />
  );
  return (
    <ListFrame
      source={vm.waiting}
      groupOf={projectOf}
      empty={{
        icon: CheckCheck,
        title: t('approvalQueue.emptyTitle'),
        hint: t('approvalQueue.emptyHint'),
      }}
      renderRow={item => (
        <RowCard
          title={vm.titleOf(item)}
          subtitle={[vm.nameOf(item), vm.detailOf(item)]
            .filter(Boolean)
            .join(' · ')}
          amount={amountOf(item)}
          pill={vm.pillOf(item)}
          onPress={() => vm.open(item)}
        />
      )}
      columns={[
        { label: t('approvalQueue.what'), cell: vm.titleOf, flex: 1.1 },
        { label: t('approvalQueue.who'), cell: vm.nameOf, flex: 1.6 },
        { label: t('common.description'), cell: vm.detailOf, flex: 2.2 },
        {
          label: t('approvalQueue.since'),
          cell: item => formats.dayAndTime(item.since),
          flex: 1.5,
        },
        {
          label: t('common.amount'),
          cell: amountOf,
          isFigure: true,
          flex: 1.2,
        },
        { label: t('approvals.status'), cell: renderStep, isFigure: true },
      ]}
      onRowPress={vm.open}
    />
  );
}
