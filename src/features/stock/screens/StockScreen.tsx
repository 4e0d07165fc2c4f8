import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Package from 'lucide-react-native/icons/package';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import {
  HeroBanner,
  ListFrame,
  Pill,
  QuickActions,
  RowCard,
  SearchField,
  Toolbar,
  useDisclosure,
} from '../../../shared/ui';
import { MaterialSheet } from '../components/MaterialSheet';
import { MovementSheet } from '../components/MovementSheet';
import { useStock } from '../hooks/useStock';

export function StockScreen(): ReactElement {
  const { t } = useTranslation();
  const { materials, total, texts, open, openImport, recording } = useStock();
  const adding = useDisclosure();
  const add = {
    label: t('stock.addMaterial'),
    icon: Plus,
    onPress: adding.open,
  };
  const importing = {
    label: t('stock.import.title'),
    icon: FileSpreadsheet,
    onPress: openImport,
  };

  return (
    <>
      <ListFrame
        source={materials}
        header={
          total ? (
            <>
              <HeroBanner eyebrow={t('stock.stockValue')} {...total} />
              <Toolbar
                actions={[
                  recording.button('issue'),
                  recording.button('receive'),
                ]}
              >
                <SearchField
                  label={t('stock.search')}
                  value={materials.search}
                  onChange={materials.setSearch}
                />
              </Toolbar>
            </>
          ) : (
            materials.data && <Toolbar actions={[add, importing]} />
          )
        }
        rowsInSight={3}
        empty={{
          icon: Package,
          title: t('stock.emptyTitle'),
          hint: t('stock.emptyHint'),
          action: add,
        }}
        renderRow={material => (
          <RowCard
            title={material.name}
            subtitle={`${t('stock.reorderAt', { level: texts.reorderLevel(material) })}\n${texts.cover(material)}`}
            amount={texts.onHand(material)}
            pill={texts.pill(material)}
            onPress={() => open(material)}
          />
        )}
        columns={[
          {
            label: t('stock.material'),
            cell: material => material.name,
            flex: 2,
          },
          {
            label: t('stock.title'),
            cell: material => {
              const pill = texts.pill(material);
              return pill && <Pill {...pill} />;
            },
          },
          { label: t('stock.onHand'), cell: texts.onHand, isFigure: true },
          {
            label: t('stock.reorderLevel'),
            cell: texts.reorderLevel,
            isFigure: true,
            flex: 1.2,
          },
          {
            label: t('stock.cover'),
            cell: texts.cover,
            isFigure: true,
            flex: 1.4,
          },
          { label: t('stock.wastage'), cell: texts.wastage, isFigure: true },
          {
            label: t('stock.value'),
            cell: texts.value,
            isFigure: true,
            flex: 1.3,
          },
        ]}
        onRowPress={open}
      />
      {total && <QuickActions actions={[...recording.menu, add, importing]} />}
      {adding.isOpen && <MaterialSheet onClose={adding.close} />}
      {recording.sheet && <MovementSheet {...recording.sheet} />}
    </>
  );
}
