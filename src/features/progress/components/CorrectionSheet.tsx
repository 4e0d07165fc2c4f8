import Big from 'big.js';
import type { ReactElement } from 'react';
import type { InputOf } from '../../../../core/contracts/operation';
import { progressApi } from '../../../../core/contracts/progress';
import { useTranslation } from '../../../shared/application/translation';
import { DecimalField, FormSheet, TextField } from '../../../shared/ui';
import type { ShownEntry } from '../hooks/useEntries';

interface CorrectionSheetProps {
  entry: ShownEntry;
  unit: string;
  onSubmit(input: InputOf<typeof progressApi.correct>): Promise<unknown>;
  onClose(): void;
}

export function CorrectionSheet({
  entry,
  unit,
  onSubmit,
  onClose,
}: CorrectionSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormSheet
      title={t('progress.correct')}
      submitLabel={t('common.save')}
      schema={progressApi.correct.input}
      initialValues={{
        id: entry.id,
        qty: Big(entry.qty)
          .minus(entry.correctedQty ?? 0)
          .toFixed(),
      }}
      onSubmit={onSubmit}
      onClose={onClose}
    >
      <DecimalField
        name="qty"
        label={t('progress.takeBack')}
        hint={t('progress.takeBackHint')}
        unit={unit}
      />
      <TextField name="reason" kind="multiline" label={t('common.reason')} />
    </FormSheet>
  );
}
