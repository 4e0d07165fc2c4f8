import { useState, type ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import {
  DetailHeader,
  Loaded,
  Screen,
  ScrollBody,
  SectionTabs,
  useDisclosure,
} from '../../../shared/ui';
import { DocumentButton } from '../../documents';
import { OrderItems } from '../components/OrderItems';
import { OrderOverview } from '../components/OrderOverview';
import { OrderSheet } from '../components/OrderSheet';
import { useOrder } from '../hooks/useOrder';

export function OrderScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = useOrder();
  const [page, setPage] = useState('summary');
  const editing = useDisclosure();
  const { number, lines } = vm.order.data ?? {};
  return (
    <Screen
      header={
        <DetailHeader
          title={
            number ? t('workOrders.numbered', { number }) : t('workOrders.one')
          }
          onEdit={vm.isEditable ? editing.open : undefined}
        >
          {vm.order.data && (
            <DocumentButton kind="workOrder" id={vm.order.data.id} />
          )}
        </DetailHeader>
      }
    >
      <SectionTabs
        value={page}
        onChange={setPage}
        options={[
          { value: 'summary', label: t('workOrders.summary') },
          {
            value: 'items',
            label: t('workOrders.lines'),
            count: lines?.length,
          },
        ]}
      />
      {page === 'items' ? (
        <OrderItems order={vm.order} />
      ) : (
        <ScrollBody isNarrow>
          <Loaded source={vm.order}>
            {order => (
              <OrderOverview
                order={order}
                actions={vm.actions}
                onShowItems={() => setPage('items')}
              />
            )}
          </Loaded>
        </ScrollBody>
      )}
      {editing.isOpen && (
        <OrderSheet order={vm.order.data} onClose={editing.close} />
      )}
    </Screen>
  );
}
