import Big from 'big.js';
import type { ReactElement } from 'react';
import { DecimalBox, type DecimalLook } from '../inputs/DecimalBox';
import type { Unreadable } from '../inputs/typedDecimal';
import { useBoundField, type FieldProps } from './useBoundField';

// Any more digits would read as Infinity.
const LONGEST_FINITE = 300;

/** For coordinates and counts. Money and quantities take a DecimalField. */
export function NumberField({
  name,
  ...look
}: FieldProps & DecimalLook): ReactElement {
  const { value, error, change, enterKey, frameRef, inputRef } = useBoundField<
    number | Unreadable
  >(name);
  return (
    <DecimalBox
      {...look}
      value={typeof value === 'number' ? Big(String(value)).toFixed() : value}
      frameRef={frameRef}
      error={error}
      inputRef={inputRef}
      onChange={typed =>
        change(typeof typed === 'string' ? Number(typed) : typed)
      }
      input={{ ...enterKey, maxLength: LONGEST_FINITE }}
    />
  );
}
