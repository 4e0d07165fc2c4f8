import type { ReactElement } from 'react';
import {
  workOrderApi,
  type WorkOrder,
} from '../../../../core/contracts/workOrders';
import { useTranslation } from '../../../shared/application/translation';
import { FormSheet, TextField } from '../../../shared/ui';
import { PartyField } from '../../parties';
import { useOrderSheet } from '../hooks/useOrderSheet';
import { OrderLineFields } from './OrderLineFields';

interface OrderSheetProps {
  order?: WorkOrder;
  onClose(): void;
}

export function OrderSheet({ order, onClose }: OrderSheetProps): ReactElement {
  const { t } = useTranslation();
  const vm = useOrderSheet(order);
  return (
    <FormSheet
      isLong
      title={t(order ? 'workOrders.edit' : 'workOrders.add')}
      submitLabel={vm.submitLabel}
      schema={workOrderApi.create.input}
      initialValues={vm.initialValues}
      onSubmit={vm.save}
      onClose={onClose}
    >
      {!order && <PartyField name="partyId" />}
      <TextField
        name="title"
        label={t('workOrders.title')}
        placeholder={t('workOrders.titleExample')}
        isOptional
      />
      <OrderLineFields items={vm.items} />
    </FormSheet>
  );
}
