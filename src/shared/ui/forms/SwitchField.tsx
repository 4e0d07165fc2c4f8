import type { ReactElement } from 'react';
import { SwitchRow } from '../cards/SwitchRow';
import { FieldFrame } from '../inputs/FieldFrame';
import { useBoundField, type FieldProps } from './useBoundField';

export function SwitchField({ name, label, hint }: FieldProps): ReactElement {
  const { value, error, change, frameRef } = useBoundField<boolean>(name);
  return (
    <FieldFrame isLabelHidden label={label} frameRef={frameRef} error={error}>
      <SwitchRow
        label={label}
        hint={hint}
        value={value ?? false}
        onChange={change}
      />
    </FieldFrame>
  );
}
