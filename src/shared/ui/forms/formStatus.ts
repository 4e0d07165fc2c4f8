import { getIn } from 'final-form';
import { createContext, useContext } from 'react';
import { useStore, type StoreApi } from 'zustand';
import type { Problem } from '../../../../core/contracts/problem';

/** The part of final-form's state that fields draw. */
export interface FormStatus {
  values: object;
  /** What the schema finds wrong now, by dotted path. */
  error?: Record<string, string>;
  /** Why the last submission was refused, and the values that it held. */
  submitError?: { problem: Problem; values: object };
  submitFailed?: boolean;
  submitting?: boolean;
}

export const FormStatusContext = createContext<StoreApi<FormStatus> | null>(
  null,
);

/** Redraws only when the selected part changes, so a keystroke costs one field however long the form. */
export function useFormStatus<Part>(
  select: (status: FormStatus) => Part,
): Part {
  const store = useContext(FormStatusContext);
  if (!store) {
    throw new Error('A field needs a Form or FormSheet above it');
  }
  return useStore(store, select);
}

/** Errors wait for the first try at submitting. The server's stay until their field is changed. */
export function errorAt(
  path: string,
  { values, error, submitError, submitFailed }: FormStatus,
): string | undefined {
  if (!submitFailed) {
    return undefined;
  }
  const isAsRefused =
    submitError && getIn(submitError.values, path) === getIn(values, path);
  return (
    error?.[path] ??
    (isAsRefused ? submitError.problem.errors?.[path] : undefined)
  );
}
