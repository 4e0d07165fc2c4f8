import type { ReactElement } from 'react';
import { Select, type SelectChoices } from '../inputs/Select';
import { useBoundField, type FieldProps } from './useBoundField';

export function SelectField<Value = string>({
  name,
  ...rest
}: FieldProps & SelectChoices<Value>): ReactElement {
  const { value, error, change } = useBoundField<Value>(name);
  return <Select {...rest} value={value} error={error} onChange={change} />;
}
