import { useContext } from 'react';
import { useForm } from 'react-final-form';
import { errorAt, FormStatusContext } from './formStatus';

/** What a field keeps with final-form. */
export interface FieldData {
  top(): number;
  bringIntoSight(): void;
}

/** If the form is refused, it moves to the highest field at fault. */
export function useSubmit(): () => Promise<void> {
  const form = useForm();
  const status = useContext(FormStatusContext)!;
  return async () => {
    await form.submit();
    form
      .getRegisteredFields()
      .filter(path => errorAt(path, status.getState()))
      .map(path => form.getFieldState(path)?.data as FieldData)
      .sort((a, b) => a.top() - b.top())[0]
      ?.bringIntoSight();
  };
}
