import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import type { Billable } from '../../../../core/contracts/billing';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  DetailHeader,
  ListFrame,
  RowCard,
  Screen,
  Text,
  useDisclosure,
} from '../../../shared/ui';
import { useOrderName } from '../../workOrders';
import { BillSheet } from '../components/BillSheet';
import { useBillable } from '../hooks/useBillable';
import type { BillSubject } from '../hooks/useBillSheet';

export function NewBillScreen(): ReactElement {
  const { t } = useTranslation();
  const { money } = useFormats();
  const nameOf = useOrderName();
  const vm = useBillable();
  const sheet = useDisclosure<BillSubject>();
  const describe = ({ orderNumber, orderTitle, count }: Billable): string =>
    orderNumber
      ? `${nameOf({ number: orderNumber, title: orderTitle })} · ${t('bills.itemCount', { count })}`
      : t('bills.receiptCount', { count });
  const renderButton = (source: Billable): ReactElement => (
    <Button
      label={source.workOrderId ? vm.draftLabel : t('bills.chooseReceipts')}
      variant="secondary"
      isDisabled={vm.isBusy}
      onPress={() =>
        source.workOrderId ? vm.draft(source) : sheet.open({ vendor: source })
      }
    />
  );
  return (
    <Screen
      header={<DetailHeader title={t('bills.add')} />}
      footer={
        <Button
          variant="plain"
          label={t('bills.amountOnly')}
          onPress={() => sheet.open({})}
        />
      }
    >
      <ListFrame
        source={vm.ready}
        header={
          !!vm.ready.data?.length && (
            <Text variant="eyebrow">{t('bills.ready')}</Text>
          )
        }
        rowsInSight={5}
        empty={{
          icon: CircleCheck,
          title: t('bills.nothingReady'),
          hint: t('bills.nothingReadyHint'),
        }}
        renderRow={source => (
          <RowCard
            title={source.partyName}
            subtitle={describe(source)}
            amount={money(source.amount)}
          >
            {renderButton(source)}
          </RowCard>
        )}
        columns={[
          { label: t('ledger.party'), cell: each => each.partyName, flex: 1.5 },
          { label: t('common.description'), cell: describe, flex: 2.2 },
          {
            label: t('common.amount'),
            cell: source => money(source.amount),
            isFigure: true,
          },
          { label: '', cell: renderButton, isFigure: true },
        ]}
      />
      {sheet.value && <BillSheet {...sheet.value} onClose={sheet.close} />}
    </Screen>
  );
}
