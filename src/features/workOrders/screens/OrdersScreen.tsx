import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { OrderSummary } from '../../../../core/contracts/workOrders';
import { percentage } from '../../../../core/domain/decimal';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  DetailRow,
  ListFrame,
  Pill,
  ProgressBar,
  RowCard,
  Toolbar,
  useDisclosure,
} from '../../../shared/ui';
import { OrderSheet } from '../components/OrderSheet';
import { useOrderName } from '../hooks/useOrderName';
import { useOrderPill } from '../hooks/useOrderPill';
import { useOrders } from '../hooks/useOrders';

export function OrdersScreen(): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const nameOf = useOrderName();
  const pillOf = useOrderPill();
  const vm = useOrders();
  const adding = useDisclosure();
  const action = vm.isAddable
    ? { icon: Plus, label: t('workOrders.add'), onPress: adding.open }
    : undefined;
  const renderStatus = (order: OrderSummary): ReactElement => (
    <View className="flex-row gap-2">
      {order.isAboveBoq && (
        <Pill tone="waiting" label={t('workOrders.aboveBoqPill')} />
      )}
      <Pill {...pillOf(order)} />
    </View>
  );
  return (
    <>
      <ListFrame<OrderSummary>
        source={vm.orders}
        header={
          action && !!vm.orders.data?.length && <Toolbar actions={[action]} />
        }
        rowsInSight={4}
        empty={{
          icon: FilePenLine,
          title: t('workOrders.emptyTitle'),
          hint: t(action ? 'workOrders.emptyHint' : 'workOrders.emptyOwnHint'),
          action,
        }}
        renderRow={order => (
          <RowCard
            title={order.partyName}
            subtitle={nameOf(order)}
            amount={money(order.amount)}
            pill={pillOf(order)}
            strip={
              order.isAboveBoq
                ? { tone: 'waiting', text: t('workOrders.aboveBoq') }
                : undefined
            }
            onPress={() => vm.open(order)}
          >
            {order.state === 'approved' && (
              <View className="gap-2">
                <DetailRow
                  label={t('workOrders.billed')}
                  value={money(order.billedAmount)}
                />
                <ProgressBar
                  isThin
                  label={t('workOrders.billed')}
                  percent={percentage(order.billedAmount, order.amount) ?? 0}
                />
              </View>
            )}
          </RowCard>
        )}
        columns={[
          { label: t('ledger.party'), cell: each => each.partyName, flex: 1.6 },
          { label: t('workOrders.one'), cell: nameOf, flex: 2 },
          {
            label: t('common.amount'),
            cell: order => money(order.amount),
            isFigure: true,
          },
          {
            label: t('workOrders.billed'),
            cell: order => money(order.billedAmount),
            isFigure: true,
          },
          {
            label: t('approvals.status'),
            cell: renderStatus,
            isFigure: true,
            flex: 1.5,
          },
        ]}
        onRowPress={vm.open}
      />
      {adding.isOpen && <OrderSheet onClose={adding.close} />}
    </>
  );
}
