import FileUp from 'lucide-react-native/icons/file-up';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import {
  ListFrame,
  RowCard,
  SearchField,
  Toolbar,
  useDisclosure,
} from '../../../shared/ui';
import { BoqItemSheet } from '../components/BoqItemSheet';
import { ItemProgress } from '../components/ItemProgress';
import { useBoq } from '../hooks/useBoq';
import { useBoqItemTexts } from '../hooks/useBoqItemTexts';

export function BoqScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = useBoq();
  const texts = useBoqItemTexts();
  const adding = useDisclosure();

  return (
    <>
      <ListFrame
        source={vm.items}
        groupOf={item => item.section}
        header={
          <Toolbar
            actions={[
              { label: t('boq.add'), icon: Plus, onPress: adding.open },
              { label: t('boq.import'), icon: FileUp, onPress: vm.openImport },
            ]}
          >
            <SearchField
              label={t('boq.search')}
              value={vm.items.search}
              onChange={vm.items.setSearch}
            />
          </Toolbar>
        }
        rowsInSight={4}
        empty={{
          icon: ListChecks,
          title: t('boq.emptyTitle'),
          hint: t('boq.emptyHint'),
          action: {
            label: t('boq.importFile'),
            icon: FileUp,
            onPress: vm.openImport,
          },
        }}
        renderRow={item => (
          <RowCard
            title={item.description}
            subtitle={[item.code, texts.value(item)]
              .filter(Boolean)
              .join(' · ')}
            onPress={() => vm.openItem(item)}
          >
            <ItemProgress item={item} />
          </RowCard>
        )}
        columns={[
          { label: t('boq.code'), cell: item => item.code, flex: 0.6 },
          {
            label: t('common.description'),
            cell: item => item.description,
            flex: 3,
          },
          { label: t('common.rate'), cell: texts.rate, isFigure: true },
          {
            label: t('boq.value'),
            cell: texts.value,
            isFigure: true,
            flex: 1.3,
          },
          {
            label: t('boq.progress'),
            cell: item => <ItemProgress item={item} />,
            flex: 2,
          },
        ]}
        onRowPress={vm.openItem}
      />
      {adding.isOpen && <BoqItemSheet onClose={adding.close} />}
    </>
  );
}
