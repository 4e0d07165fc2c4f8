import type { ReactElement } from 'react';
import { ChoicePills, type Choice } from '../inputs/ChoicePills';
import { FieldFrame } from '../inputs/FieldFrame';
import { useBoundField, type FieldProps } from './useBoundField';

interface Props<Value> extends FieldProps {
  options: readonly Choice<Value>[];
}

export function ChoiceField<Value>({
  name,
  options,
  ...labels
}: Props<Value>): ReactElement {
  const { value, error, change, frameRef } = useBoundField<Value>(name);
  return (
    <FieldFrame {...labels} frameRef={frameRef} error={error}>
      <ChoicePills
        label={labels.label}
        options={options}
        value={value}
        onChange={picked =>
          change(labels.isOptional && picked === value ? null : picked)
        }
      />
    </FieldFrame>
  );
}
