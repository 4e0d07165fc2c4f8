import { useMemo, type ReactElement } from 'react';
import { useFormats } from '../../../shared/application/formats';
import { useTranslation } from '../../../shared/application/translation';
import { SelectField } from '../../../shared/ui';
import { useMaterials } from '../hooks/useMaterials';
import { MaterialSheet } from './MaterialSheet';

export function MaterialField({ name }: { name: string }): ReactElement {
  const { t } = useTranslation();
  const formats = useFormats();
  const { data: materials } = useMaterials();
  const options = useMemo(
    () =>
      (materials ?? []).map(material => ({
        value: material.id,
        label: material.name,
        hint: t('stock.onHandOf', {
          qty: formats.quantity(material.onHand, material.unit),
        }),
      })),
    [materials, formats, t],
  );
  return (
    <SelectField
      name={name}
      label={t('stock.material')}
      options={options}
      renderAddNew={({ onAdded, onClose }) => (
        <MaterialSheet
          onSaved={material => onAdded(material.id)}
          onClose={onClose}
        />
      )}
    />
  );
}
