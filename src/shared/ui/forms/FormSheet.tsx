import type { ReactElement } from 'react';
import type * as z from 'zod';
import { FormScope, type FormRules } from './FormScope';
import { GuardedSheet, type GuardedSheetProps } from './GuardedSheet';

interface Props extends GuardedSheetProps {
  /** For a form that leads to a second step, which is drawn over it. */
  shouldStayOpen?: boolean;
}

/** A form in a sheet, which closes once the form has gone through. */
export function FormSheet<Schema extends z.ZodType, Values extends object>({
  schema,
  initialValues,
  toInput,
  onSubmit,
  shouldStayOpen,
  ...sheet
}: FormRules<Schema, Values> & Props): ReactElement {
  const submit = async (input: z.output<Schema>): Promise<void> => {
    await onSubmit(input);
    if (!shouldStayOpen) {
      sheet.onClose();
    }
  };
  return (
    <FormScope
      schema={schema}
      initialValues={initialValues}
      toInput={toInput}
      onSubmit={submit}
    >
      <GuardedSheet {...sheet} />
    </FormScope>
  );
}
