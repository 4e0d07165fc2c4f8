import type { ReactElement } from 'react';
import {
  progressApi,
  type ProgressInput,
} from '../../../../core/contracts/progress';
import { useTranslation } from '../../../shared/application/translation';
import { PhotoField } from '../../../shared/photos';
import { DateField, FormSheet } from '../../../shared/ui';
import { BoqItemField } from '../../boq';
import { PartyField } from '../../parties';
import { useLogProgress } from '../hooks/useLogProgress';
import { QuantityFields } from './QuantityFields';

export function LogProgressSheet({
  boqItemId,
  input,
  onClose,
}: {
  boqItemId?: string;
  /** A refused entry, to mend. */
  input?: ProgressInput;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const vm = useLogProgress(input ?? { boqItemId });
  return (
    <FormSheet
      title={t('progress.log')}
      submitLabel={t('common.save')}
      schema={progressApi.log.input}
      initialValues={vm.initialValues}
      toInput={vm.toInput}
      onSubmit={vm.save}
      onClose={onClose}
    >
      <BoqItemField name="boqItemId" />
      <QuantityFields />
      <DateField name="date" label={t('common.date')} latest={vm.today} />
      <PartyField name="partyId" hint={t('progress.partyHint')} isOptional />
      <PhotoField name="photoIds" />
    </FormSheet>
  );
}
