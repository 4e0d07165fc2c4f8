import { useState, type ReactElement } from 'react';
import type * as z from 'zod';
import { createStore } from 'zustand';
import { HasVanishedContext } from '../dialogs/Vanishing';
import { FormScope, type FormRules } from './FormScope';
import { GuardedSheet, type GuardedSheetProps } from './GuardedSheet';

const DOUBLE_TAP_MS = 250;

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
  const [hasVanished] = useState(() => createStore(() => false));
  const submit = async (input: z.output<Schema>): Promise<void> => {
    // A quick save is over before a double tap is, whose second half would press what lies beneath.
    const doubleTap = new Promise<void>(done =>
      setTimeout(done, DOUBLE_TAP_MS),
    );
    await onSubmit(input);
    if (!shouldStayOpen) {
      hasVanished.setState(true);
      await doubleTap;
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
      <HasVanishedContext value={hasVanished}>
        <GuardedSheet {...sheet} />
      </HasVanishedContext>
    </FormScope>
  );
}
