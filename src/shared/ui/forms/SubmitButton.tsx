import { useEffect, useState, type ReactElement } from 'react';
import { useForm } from 'react-final-form';
import { Button } from '../basics/Button';
import { useSubmit } from './useSubmit';

const NOTICEABLE_MS = 150;

export interface SubmitLook {
  submitLabel: string;
  isDanger?: boolean;
}

/** A save to the device is over before a spinner could be read. */
function useIsTakingLong(): boolean {
  const form = useForm();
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
  const isBusy = useIsTakingLong();
  return (
    <Button
      variant={isDanger ? 'danger' : 'primary'}
      label={submitLabel}
      isBusy={isBusy}
      shouldKeepFocus
      onPress={useSubmit()}
    />
  );
}
