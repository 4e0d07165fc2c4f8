import { createForm, FORM_ERROR } from 'final-form';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Form as FinalForm } from 'react-final-form';
import type * as z from 'zod';
import { createStore } from 'zustand';
import {
  ProblemError,
  invalidInput,
  type Checked,
} from '../../../../core/contracts/problem';
import { toProblem } from '../../application/toProblem';
import { useTranslation } from '../../application/translation';
import { FormStatusContext, type FormStatus } from './formStatus';
import { checkValues } from './formValues';

export interface FormRules<Schema extends z.ZodType, Values> {
  schema: Schema;
  /** Read once, when the form appears. */
  initialValues: Values;
  /** Shapes the values for the schema. It also runs on a half-filled form. */
  toInput?(values: Values): unknown;
  onSubmit(input: z.output<Schema>): Promise<unknown>;
  children: ReactNode;
}

const STATUS = {
  values: true,
  error: true,
  submitError: true,
  submitFailed: true,
  submitting: true,
};

/**
 * Errors travel whole under FORM_ERROR: final-form's nested shape can't hold
 * one for a list and another for one of its lines.
 */
export function FormScope<Schema extends z.ZodType, Values extends object>({
  schema,
  initialValues,
  toInput,
  onSubmit,
  children,
}: FormRules<Schema, Values>): ReactElement {
  const { t } = useTranslation();
  const [form] = useState(() =>
    createForm<Values>({ initialValues, onSubmit: submit }),
  );
  const [status] = useState(() =>
    createStore<FormStatus>(() => ({ values: initialValues })),
  );

  function check(values: Values): Checked<z.output<Schema>> {
    return checkValues(
      values,
      { schema, toInput, shownFields: form.getRegisteredFields() },
      t,
    );
  }

  async function submit(values: Values): Promise<object | undefined> {
    try {
      const checked = check(values);
      if (checked.errors) {
        throw new ProblemError(invalidInput(checked.errors, t));
      }
      await onSubmit(checked.value);
      return undefined;
    } catch (error) {
      return { [FORM_ERROR]: { problem: toProblem(error, t), values } };
    }
  }

  useEffect(() => {
    form.setConfig('validate', (values: Values) => ({
      [FORM_ERROR]: check(values).errors,
    }));
  });
  useEffect(
    () =>
      form.subscribe(
        state => status.setState(state as FormStatus, true),
        STATUS,
      ),
    [form, status],
  );

  return (
    <FormStatusContext.Provider value={status}>
      <FinalForm<Values>
        form={form}
        onSubmit={submit}
        subscription={{}}
        render={() => children}
      />
    </FormStatusContext.Provider>
  );
}
