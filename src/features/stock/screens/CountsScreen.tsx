import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { stockCountApi } from '../../../../core/contracts/stockCounts';
import { useTranslation } from '../../../shared/application/translation';
import {
  DateField,
  FormSheet,
  ListFrame,
  Pill,
  RowCard,
  Toolbar,
  useDisclosure,
} from '../../../shared/ui';
import { MaterialLines } from '../components/MaterialLines';
import { useCounts } from '../hooks/useCounts';

export function CountsScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = useCounts();
  const counting = useDisclosure();
  const add = {
    label: t('stock.counts.add'),
    icon: Plus,
    onPress: counting.open,
  };
  return (
    <>
      <ListFrame
        source={vm.counts}
        header={<Toolbar actions={[add]} />}
        empty={{
          icon: ClipboardCheck,
          title: t('stock.counts.emptyTitle'),
          hint: t('stock.counts.emptyHint'),
          action: add,
        }}
        renderRow={count => (
          <RowCard
            title={vm.dayOf(count)}
            subtitle={vm.materialsOf(count)}
            amount={vm.differenceOf(count)}
            pill={vm.pillOf(count)}
            onPress={() => vm.open(count)}
          />
        )}
        columns={[
          { label: t('common.date'), cell: vm.dayOf },
          { label: t('indents.materials'), cell: vm.materialsOf, flex: 3 },
          {
            label: t('indents.state'),
            cell: count => <Pill {...vm.pillOf(count)} />,
          },
          {
            label: t('stock.counts.difference'),
            cell: vm.differenceOf,
            isFigure: true,
          },
        ]}
        onRowPress={vm.open}
      />
      {counting.isOpen && (
        <FormSheet
          title={t('stock.counts.add')}
          submitLabel={t('stock.counts.submit')}
          isLong
          schema={stockCountApi.submit.input}
          initialValues={vm.blank}
          onSubmit={vm.submit}
          onClose={counting.close}
        >
          <DateField
            name="date"
            label={t('common.date')}
            hint={t('stock.counts.dateHint')}
            latest={vm.blank.date}
          />
          <MaterialLines
            qtyName="countedQty"
            qtyLabel={t('stock.counts.counted')}
          />
        </FormSheet>
      )}
    </>
  );
}
