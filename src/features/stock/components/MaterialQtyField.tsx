import type { ReactElement } from 'react';
import {
  DecimalField,
  useFieldValue,
  type FieldProps,
} from '../../../shared/ui';
import { useMaterial } from '../hooks/useMaterials';

/** A quantity in the unit of the material that the form has chosen. */
export function MaterialQtyField({
  materialField = 'materialId',
  ...field
}: FieldProps & { materialField?: string }): ReactElement {
  const material = useMaterial(useFieldValue<string>(materialField));
  return <DecimalField {...field} unit={material.data?.unit} />;
}
