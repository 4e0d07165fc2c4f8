import { useContext } from 'react';
import { useForm } from 'react-final-form';
import { errorAt, FormStatusContext } from './formStatus';

/** What a field keeps with final-form. */
export interface FieldData {
  bringIntoSight(): void;
}

/** If the form is refused, it moves to the first field at fault. */
export function useSubmit(): () => Promise<void> {
  const form = useForm();
  const status = useContext(FormStatusContext)!;
  return async () => {
    await form.submit();
    const atFault = form
      .getRegisteredFields()
      .find(path => errorAt(path, status.getState()));
    if (atFault) {
      (form.getFieldState(atFault)?.data as FieldData).bringIntoSight();
    }
  };
}
