import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Slot } from '../../../shared/slots/Slot';
import {
  DetailHeader,
  ListFrame,
  Loaded,
  Screen,
  Text,
  useDisclosure,
} from '../../../shared/ui';
import { BoqItemSheet, BoqItemSummary } from '../../boq';
import { CorrectionSheet } from '../components/CorrectionSheet';
import { LogProgressButton } from '../components/LogProgressButton';
import { ProgressRow } from '../components/ProgressRow';
import type { ShownEntry } from '../hooks/useEntries';
import { useItemHistory } from '../hooks/useItemHistory';

export function ItemHistoryScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = useItemHistory();
  const editing = useDisclosure();
  const correcting = useDisclosure<ShownEntry>();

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
              header={
                <View className="gap-6">
                  <BoqItemSummary item={item} />
                  <Slot name="boqItem" props={{ item }} />
                  <Text variant="eyebrow">{t('progress.history')}</Text>
                </View>
              }
              empty={{
                title: t('progress.emptyTitle'),
                hint: t('progress.emptyHint'),
              }}
              renderRow={entry => (
                <ProgressRow
                  entry={entry}
                  unit={item.unit}
                  onPress={
                    vm.isCorrectable(entry)
                      ? () => correcting.open(entry)
                      : undefined
                  }
                />
              )}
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
