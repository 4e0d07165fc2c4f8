import { useCallback, type ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import {
  DetailHeader,
  ListFrame,
  Loaded,
  Screen,
  useDisclosure,
} from '../../../shared/ui';
import { BoqItemSheet } from '../../boq';
import { CorrectionSheet } from '../components/CorrectionSheet';
import { ItemFacts } from '../components/ItemFacts';
import { LogProgressButton } from '../components/LogProgressButton';
import { ProgressRow } from '../components/ProgressRow';
import type { ShownEntry } from '../hooks/useEntries';
import { useItemHistory } from '../hooks/useItemHistory';

export function ItemHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = useItemHistory();
  const editing = useDisclosure();
  const correcting = useDisclosure<ShownEntry>();
  const { isCorrectable } = vm;
  const { open: correct } = correcting;
  const unit = vm.item.data?.unit ?? '';
  const renderRow = useCallback(
    (entry: ShownEntry) => (
      <ProgressRow
        entry={entry}
        unit={unit}
        onPress={isCorrectable(entry) ? () => correct(entry) : undefined}
      />
    ),
    [unit, isCorrectable, correct],
  );

  return (
    <Screen
      header={
        <DetailHeader
          title={`${t('boq.item')} ${vm.item.data?.code ?? ''}`}
          onEdit={vm.item.data && editing.open}
        />
      }
      footer={vm.item.data && <LogProgressButton boqItemId={vm.item.data.id} />}
    >
      <Loaded source={vm.item}>
        {item => (
          <>
            <ListFrame
              source={vm.entries}
              header={<ItemFacts item={item} />}
              rowsInSight={1}
              empty={{
                title: t('progress.emptyTitle'),
                hint: t('progress.emptyHint'),
              }}
              renderRow={renderRow}
            />
            {editing.isOpen && (
              <BoqItemSheet item={item} onClose={editing.close} />
            )}
            {correcting.value && (
              <CorrectionSheet
                entry={correcting.value}
                unit={item.unit}
                onSubmit={vm.correct}
                onClose={correcting.close}
              />
            )}
          </>
        )}
      </Loaded>
    </Screen>
  );
}
