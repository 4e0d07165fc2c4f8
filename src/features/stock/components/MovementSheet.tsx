import type { ReactElement } from 'react';
import {
  stockApi,
  type StockEntryInput,
} from '../../../../core/contracts/stock';
import { useTranslation } from '../../../shared/application/translation';
import { PhotoField } from '../../../shared/photos';
import { ChoiceField, FormSheet } from '../../../shared/ui';
import { useMovementSheet } from '../hooks/useMovementSheet';
import { MaterialField } from './MaterialField';
import { MovementFields } from './MovementFields';

interface Props {
  input: Partial<StockEntryInput> & Pick<StockEntryInput, 'kind'>;
  onClose(): void;
}

export function MovementSheet({ input, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const vm = useMovementSheet();
  const { kind } = input;
  return (
    <FormSheet
      title={t(`stock.record.${kind}`)}
      submitLabel={t('common.save')}
      isLong={kind === 'receive'}
      schema={stockApi.record.input}
      initialValues={{
        date: vm.today,
        qualityGrade: 'A',
        isAlreadyIssued: false,
        ...input,
      }}
      toInput={vm.toInput}
      onSubmit={vm.save}
      onClose={onClose}
    >
      <MaterialField name="materialId" />
      {kind === 'wastage' && (
        <ChoiceField
          name="isAlreadyIssued"
          label={t('stock.wastedWhere')}
          options={[
            { value: false, label: t('stock.inStore') },
            { value: true, label: t('stock.onSite') },
          ]}
        />
      )}
      <MovementFields kind={kind} isNew />
      {(kind === 'receive' || kind === 'wastage') && (
        <PhotoField name="photoIds" />
      )}
    </FormSheet>
  );
}
