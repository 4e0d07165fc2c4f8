import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-final-form';
import { Button } from '../basics/Button';
import { useFormStatus } from './formStatus';

const NOTICEABLE_MS = 150;

export interface SubmitLook {
  submitLabel: string;
  isDanger?: boolean;
}

/** A save to the device is over before a spinner could be read. */
function useIsTakingLong(isRunning: boolean): boolean {
  const [isLong, setIsLong] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsLong(isRunning), NOTICEABLE_MS);
    return () => clearTimeout(timer);
  }, [isRunning]);
  return isRunning && isLong;
}

export function SubmitButton({
  submitLabel,
  isDanger,
}: SubmitLook): ReactElement {
  const form = useForm();
  const isBusy = useIsTakingLong(useFormStatus(status => !!status.submitting));
  return (
    <Button
      variant={isDanger ? 'danger' : 'primary'}
      label={submitLabel}
      isBusy={isBusy}
      onPress={form.submit}
    />
  );
}
