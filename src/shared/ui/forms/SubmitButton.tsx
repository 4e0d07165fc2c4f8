import type { ReactElement } from 'react';
import { useForm } from 'react-final-form';
import { Button } from '../basics/Button';
import { useFormStatus } from './formStatus';

export interface SubmitLook {
  submitLabel: string;
  isDanger?: boolean;
}

export function SubmitButton({
  submitLabel,
  isDanger,
}: SubmitLook): ReactElement {
  const form = useForm();
  const isBusy = useFormStatus(status => status.submitting);
  return (
    <Button
      variant={isDanger ? 'danger' : 'primary'}
      label={submitLabel}
      isBusy={isBusy}
      onPress={form.submit}
    />
  );
}
