import { getIn } from 'final-form';
import { useMemo } from 'react';
import { useFormStatus } from './formStatus';
import { withoutUnreadable } from './formValues';

/** A value of the form around it, as it is typed. An unreadable number reads as null. */
export function useFieldValue<Value>(name: string): Value {
  const value: unknown = useFormStatus(({ values }) => getIn(values, name));
  return useMemo(() => withoutUnreadable(value) as Value, [value]);
}
