import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import { SelectField } from '../../../shared/ui';
import { useBoqOptions } from '../hooks/useBoqOptions';

export function BoqItemField({
  name,
  isOptional,
}: {
  name: string;
  isOptional?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <SelectField
      name={name}
      label={t('boq.item')}
      options={useBoqOptions()}
      emptyHint={t('boq.noneToPick')}
      isOptional={isOptional}
    />
  );
}
