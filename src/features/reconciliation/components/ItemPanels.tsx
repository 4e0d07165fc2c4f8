import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { BoqItem } from '../../../../core/contracts/boq';
import type { Norm } from '../../../../core/contracts/reconciliation';
import { useTranslation } from '../../../shared/application/translation';
import { BelowTheFold, useDisclosure } from '../../../shared/ui';
import { useCheckRows } from '../hooks/useChecks';
import { useMaterialsUsed } from '../hooks/useDeliveries';
import { useNormRows } from '../hooks/useNorms';
import { CheckSheet } from './CheckSheet';
import { ItemPanel } from './ItemPanel';
import { NormSheet } from './NormSheet';

export function ItemPanels({ item }: { item: BoqItem }): ReactElement {
  const { t } = useTranslation();
  const checking = useDisclosure();
  const adding = useDisclosure();
  const editing = useDisclosure<Norm>();
  const checks = useCheckRows(item.id);
  const norms = useNormRows(item, editing.open);
  const used = useMaterialsUsed(item.id);
  return (
    <>
      <View className="gap-6 lg:flex-row">
        <ItemPanel
          title={t('materialQuality.checks')}
          rows={checks}
          emptyText={t('materialQuality.noChecks')}
          action={{
            label: t('materialQuality.record'),
            onPress: checking.open,
          }}
        />
        <ItemPanel
          title={t('reconciliation.norms.title')}
          rows={norms}
          emptyText={t('reconciliation.norms.empty')}
          action={{
            label: t('reconciliation.norms.add'),
            onPress: adding.open,
          }}
        />
        <BelowTheFold>
          <ItemPanel
            title={t('materialQuality.deliveries')}
            rows={used}
            emptyText={t('materialQuality.noDeliveries')}
          />
        </BelowTheFold>
      </View>
      {checking.isOpen && (
        <CheckSheet boqItemId={item.id} onClose={checking.close} />
      )}
      {adding.isOpen && <NormSheet item={item} onClose={adding.close} />}
      {editing.value && (
        <NormSheet item={item} norm={editing.value} onClose={editing.close} />
      )}
    </>
  );
}
