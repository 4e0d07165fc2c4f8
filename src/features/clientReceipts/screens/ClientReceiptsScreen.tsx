import HandCoins from 'lucide-react-native/icons/hand-coins';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import type { ClientReceipt } from '../../../../core/contracts/clientReceipts';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import {
  DetailHeader,
  ListFrame,
  RowCard,
  Screen,
  Toolbar,
  useDisclosure,
} from '../../../shared/ui';
import { ClientReceiptSheet } from '../components/ClientReceiptSheet';
import { useClientReceipts } from '../hooks/useClientReceipts';

export function ClientReceiptsScreen(): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const receipts = useClientReceipts();
  const adding = useDisclosure();
  const editing = useDisclosure<ClientReceipt>();
  const add = {
    label: t('clientReceipts.add'),
    icon: Plus,
    onPress: adding.open,
  };
  return (
    <Screen header={<DetailHeader title={t('clientReceipts.title')} />}>
      <ListFrame
        source={receipts}
        header={Boolean(receipts.data?.length) && <Toolbar actions={[add]} />}
        empty={{
          icon: HandCoins,
          title: t('clientReceipts.emptyTitle'),
          hint: t('clientReceipts.emptyHint'),
          action: add,
        }}
        renderRow={receipt => (
          <RowCard
            title={formats.day(receipt.date)}
            subtitle={receipt.note || receipt.reference}
            amount={formats.money(receipt.amount)}
            onPress={() => editing.open(receipt)}
          />
        )}
        columns={[
          {
            label: t('clientReceipts.receivedOn'),
            cell: ({ date }) => formats.day(date),
          },
          {
            label: t('clientReceipts.note'),
            cell: ({ note }) => note ?? '',
            flex: 2,
          },
          {
            label: t('clientReceipts.reference'),
            cell: ({ reference }) => reference ?? '',
            flex: 2,
          },
          {
            label: t('common.amount'),
            cell: ({ amount }) => formats.money(amount),
            isFigure: true,
          },
        ]}
        onRowPress={editing.open}
      />
      {adding.isOpen && <ClientReceiptSheet onClose={adding.close} />}
      {editing.value && (
        <ClientReceiptSheet receipt={editing.value} onClose={editing.close} />
      )}
    </Screen>
  );
}
