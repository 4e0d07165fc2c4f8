import type { ReactElement } from 'react';
import { Select, type SelectChoices } from '../inputs/Select';
import { useBoundField, type FieldProps } from './useBoundField';

export function SelectField<Value = string>({
  name,
  ...rest
}: FieldProps & SelectChoices<Value>): ReactElement {
  const { value, error, change, frameRef } = useBoundField<Value>(name);
  return (
    <Select
      {...rest}
      value={value}
      frameRef={frameRef}
      error={error}
      onChange={change}
    />
  );
}
