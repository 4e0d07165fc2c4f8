import type { ReactElement } from 'react';
import { useForm } from 'react-final-form';
import { isRetryable } from '../../application/toProblem';
import { useTranslation } from '../../application/translation';
import { Notice } from '../basics/Notice';
import { ProblemNotice } from '../states/ProblemNotice';
import { errorAt, useFormStatus } from './formStatus';
import { useSubmit } from './useSubmit';

/** Says why the form did not go through, unless it is all said beside the fields. */
export function FormNotice(): ReactElement | null {
  const { t } = useTranslation();
  const form = useForm();
  const submit = useSubmit();
  const status = useFormStatus(whole => whole.submitFailed && whole);
  if (!status) {
    return null;
  }
  const problem = status.error ? undefined : status.submitError?.problem;
  const errors = Object.entries(status.error ?? problem?.errors ?? {});
  if (problem && errors.length === 0) {
    return (
      <ProblemNotice
        problem={problem}
        onRetry={isRetryable(problem) ? submit : undefined}
      />
    );
  }
  const shownFields = form.getRegisteredFields();
  const unplaced = new Set(
    errors
      .filter(([path]) => !shownFields.includes(path))
      // Away from its field, "Fill this in" points at nothing.
      .map(([, message]) =>
        message === t('validation.required')
          ? t('problems.invalidInput')
          : message,
      ),
  );
  if (unplaced.size > 0) {
    return <Notice tone="problem" text={[...unplaced].join('\n')} />;
  }
  // The field at fault may be scrolled out of sight.
  return errors.some(([path]) => errorAt(path, status)) ? (
    <Notice tone="problem" text={t('problems.invalidInput')} />
  ) : null;
}
