import type { ReactElement } from 'react';
import { DecimalBox, type DecimalLook } from '../inputs/DecimalBox';
import type { TypedDecimal } from '../inputs/typedDecimal';
import { useBoundField, type FieldProps } from './useBoundField';

export function DecimalField({
  name,
  ...look
}: FieldProps & DecimalLook): ReactElement {
  const { value, error, change, enterKey, frameRef, inputRef } =
    useBoundField<TypedDecimal>(name);
  return (
    <DecimalBox
      {...look}
      value={value}
      frameRef={frameRef}
      error={error}
      inputRef={inputRef}
      onChange={change}
      input={enterKey}
    />
  );
}
