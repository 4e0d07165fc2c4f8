import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import {
  materialApi,
  type Material,
} from '../../../../core/contracts/materials';
import { useTranslation } from '../../../shared/application/translation';
import { Button, DecimalField, FormSheet, TextField } from '../../../shared/ui';
import { useMaterialSheet } from '../hooks/useMaterialSheet';

interface Props {
  material?: Material;
  onSaved?(material: Material): void;
  onRemoved?(): void;
  onClose(): void;
}

export function MaterialSheet({
  material,
  onSaved,
  onRemoved,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  const vm = useMaterialSheet(material, onRemoved);
  return (
    <FormSheet
      title={t(material ? 'stock.editMaterial' : 'stock.addMaterial')}
      submitLabel={t('common.save')}
      schema={materialApi.create.input}
      initialValues={vm.initialValues}
      onSubmit={input => vm.save(input).then(onSaved)}
      onClose={onClose}
    >
      <TextField name="name" label={t('common.name')} />
      <TextField
        name="unit"
        label={t('common.unit')}
        placeholder={t('stock.unitPlaceholder')}
        hint={material && t('stock.unitHint')}
      />
      <DecimalField
        name="reorderLevel"
        label={t('stock.reorderLevel')}
        hint={t('stock.reorderHint')}
      />
      {material && (
        <Button
          variant="secondary"
          icon={Trash}
          label={t('stock.deleteMaterial')}
          onPress={() => vm.remove(material)}
        />
      )}
    </FormSheet>
  );
}
