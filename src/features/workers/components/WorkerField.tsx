import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import { SelectField } from '../../../shared/ui';
import { useWorkerOptions, type WorkerChoice } from '../hooks/useWorkerOptions';

interface Props extends WorkerChoice {
  name: string;
  label?: string;
}

export function WorkerField({ name, label, ...choice }: Props): ReactElement {
  const { t } = useTranslation();
  const options = useWorkerOptions(choice);
  return (
    <SelectField
      name={name}
      label={label ?? t('workers.worker')}
      options={options}
      emptyHint={t('workers.noneToPick')}
    />
  );
}
