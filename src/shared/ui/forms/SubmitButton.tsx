import type { FormApi } from 'final-form';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-final-form';
import { Button } from '../basics/Button';

const NOTICEABLE_MS = 150;

export interface SubmitLook {
  submitLabel: string;
  isDanger?: boolean;
}

/** A save to the device is over before a spinner could be read. */
function useIsTakingLong(form: FormApi): boolean {
  const [isLong, setIsLong] = useState(false);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    return form.subscribe(
      ({ submitting }) => {
        clearTimeout(timer);
        if (submitting) {
          timer = setTimeout(() => setIsLong(true), NOTICEABLE_MS);
        } else {
          setIsLong(false);
        }
      },
      { submitting: true },
    );
  }, [form]);
  return isLong;
}

export function SubmitButton({
  submitLabel,
  isDanger,
}: SubmitLook): ReactElement {
  const form = useForm();
  const isBusy = useIsTakingLong(form);
  return (
    <Button
      variant={isDanger ? 'danger' : 'primary'}
      label={submitLabel}
      isBusy={isBusy}
      shouldLeaveFocus
      onPress={form.submit}
    />
  );
}
