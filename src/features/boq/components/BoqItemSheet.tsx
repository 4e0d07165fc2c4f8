import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { boqApi, type BoqItem } from '../../../../core/contracts/boq';
import { useTranslation } from '../../../shared/application/translation';
import {
  Button,
  DecimalField,
  FieldRow,
  FormSheet,
  TextField,
} from '../../../shared/ui';
import { useBoqItemSheet } from '../hooks/useBoqItemSheet';

export function BoqItemSheet({
  item,
  onClose,
}: {
  item?: BoqItem;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const vm = useBoqItemSheet(item);
  return (
    <FormSheet
      title={t(item ? 'boq.edit' : 'boq.add')}
      submitLabel={t('common.save')}
      schema={boqApi.create.input}
      initialValues={vm.initialValues}
      onSubmit={vm.save}
      onClose={onClose}
    >
      <TextField
        name="description"
        kind="multiline"
        label={t('common.description')}
      />
      <FieldRow>
        <TextField name="code" label={t('boq.code')} isOptional />
        <TextField name="unit" label={t('common.unit')} isOptional />
      </FieldRow>
      <DecimalField name="plannedQty" label={t('boq.plannedQty')} isOptional />
      <DecimalField name="rate" label={t('common.rate')} isOptional />
      <TextField name="section" label={t('boq.section')} isOptional />
      {vm.remove && (
        <Button
          variant="secondary"
          icon={Trash}
          label={t('boq.delete')}
          onPress={vm.remove}
        />
      )}
    </FormSheet>
  );
}
