import Big from 'big.js';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import {
  workOrderApi,
  type WorkOrder,
} from '../../../../core/contracts/workOrders';
import { ADMIN_APPROVAL } from '../../../../core/domain/approval';
import { isOpenOrder } from '../../../../core/domain/workOrders';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { Slot } from '../../../shared/slots/Slot';
import {
  Button,
  ButtonRow,
  DetailCard,
  HeroBanner,
  Notice,
  Pill,
  type Action,
} from '../../../shared/ui';
import { ApprovalButtons, ApprovalTimeline } from '../../approvals';
import { useOrderPill } from '../hooks/useOrderPill';

interface OrderOverviewProps {
  order: WorkOrder;
  actions: Action[];
  onShowItems(): void;
}

export function OrderOverview({
  order,
  actions,
  onShowItems,
}: OrderOverviewProps): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const pill = useOrderPill()(order);
  const { amount, billedAmount, partyName: name } = order;
  return (
    <>
      <HeroBanner
        eyebrow={name}
        figure={money(amount)}
        caption={order.title ?? undefined}
      />
      {order.isAboveBoq && (
        <Notice
          tone="waiting"
          text={t('workOrders.aboveBoq')}
          action={{ label: t('workOrders.showItems'), onPress: onShowItems }}
        />
      )}
      <ApprovalButtons
        record={order}
        workflow={ADMIN_APPROVAL}
        operations={workOrderApi}
        approveText={t('workOrders.approveText', {
          amount: money(amount),
          name,
        })}
      />
      {isOpenOrder(order) && (
        <View className="flex-row flex-wrap gap-3">
          <Slot name="workOrder" props={{ order }} />
        </View>
      )}
      <DetailCard
        rows={[
          { label: t('approvals.status'), value: <Pill {...pill} /> },
          { label: t('ledger.project'), value: order.projectName },
          { label: t('workOrders.billed'), value: money(billedAmount) },
          isOpenOrder(order) && {
            label: t('workOrders.unbilled'),
            value: money(Big(amount).minus(billedAmount).toFixed()),
          },
        ]}
      />
      <ApprovalTimeline record={order} />
      <ButtonRow>
        {actions.map(action => (
          <Button key={action.label} variant="secondary" {...action} />
        ))}
      </ButtonRow>
    </>
  );
}
