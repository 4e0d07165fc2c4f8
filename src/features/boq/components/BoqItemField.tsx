import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SelectField } from '../../../shared/ui';
import { useBoqItems } from '../hooks/useBoqItems';

export function BoqItemField({
  name,
  isOptional,
}: {
  name: string;
  isOptional?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { data: items } = useBoqItems();
  const options = useMemo(
    () =>
      (items ?? []).map(({ id, code, description, section }) => ({
        value: id,
        label: `${code} ${description}`.trim(),
        hint: section ?? undefined,
      })),
    [items],
  );
  return (
    <SelectField
      name={name}
      label={t('boq.item')}
      options={options}
      isOptional={isOptional}
    />
  );
}
