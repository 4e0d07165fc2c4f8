import type { ReactElement } from 'react';
import { indentApi, type Indent } from '../../../../core/contracts/indents';
import { useTranslation } from '../../../shared/application/translation';
import { DateField, FormSheet, TextField } from '../../../shared/ui';
import { MaterialLines } from '../../stock';
import { useIndentSheet } from '../hooks/useIndentSheet';

export function IndentSheet({
  indent,
  onClose,
}: {
  indent?: Indent;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const vm = useIndentSheet(indent);
  return (
    <FormSheet
      title={t(indent ? 'indents.edit' : 'indents.add')}
      submitLabel={t('indents.saveDraft')}
      isLong
      schema={indentApi.create.input}
      initialValues={vm.initialValues}
      onSubmit={vm.save}
      onClose={onClose}
    >
      <MaterialLines qtyName="qty" qtyLabel={t('common.quantity')} />
      <DateField name="neededBy" label={t('indents.neededBy')} />
      <TextField
        name="remarks"
        kind="multiline"
        label={t('stock.remarks')}
        isOptional
      />
    </FormSheet>
  );
}
