import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import type { BoqItem } from '../../../../core/contracts/boq';
import { normApi, type Norm } from '../../../../core/contracts/reconciliation';
import { useTranslation } from '../../../shared/application/translation';
import { Button, DecimalField, FormSheet, Text } from '../../../shared/ui';
import { MaterialField, MaterialQtyField } from '../../stock';
import { useNormSheet } from '../hooks/useNorms';

export function NormSheet({
  item,
  norm,
  onClose,
}: {
  item: BoqItem;
  norm?: Norm;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const vm = useNormSheet(onClose);
  return (
    <FormSheet
      title={t(norm ? 'reconciliation.norms.edit' : 'reconciliation.norms.add')}
      submitLabel={t('common.save')}
      schema={normApi.set.input}
      initialValues={norm ?? { boqItemId: item.id }}
      onSubmit={vm.save}
      onClose={onClose}
    >
      {norm ? (
        <Text variant="rowTitle">{norm.materialName}</Text>
      ) : (
        <MaterialField name="materialId" />
      )}
      <MaterialQtyField
        name="qtyPerUnit"
        label={t('reconciliation.norms.qtyPerUnit', {
          unit: item.unit || t('reconciliation.norms.anyUnit'),
        })}
      />
      <DecimalField
        name="allowedWastePct"
        label={t('reconciliation.allowedWaste')}
        unit="%"
        isOptional
      />
      {norm && (
        <Button
          variant="secondary"
          icon={Trash}
          label={t('reconciliation.norms.delete')}
          onPress={() => vm.remove(norm)}
        />
      )}
    </FormSheet>
  );
}
