import type { ReactElement } from 'react';
import type { Day } from '../../../../core/domain/calendar';
import { DayPicker } from '../inputs/DayPicker';
import { useBoundField, type FieldProps } from './useBoundField';

interface Props extends FieldProps {
  earliest?: Day;
  latest?: Day;
}

export function DateField({ name, ...rest }: Props): ReactElement {
  const { value, error, change, frameRef } = useBoundField<Day>(name);
  return (
    <DayPicker
      {...rest}
      value={value}
      frameRef={frameRef}
      error={error}
      onChange={change}
      onClear={() => change(null)}
    />
  );
}
