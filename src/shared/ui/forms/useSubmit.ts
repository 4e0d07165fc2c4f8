import { useContext, type RefObject } from 'react';
import { useForm } from 'react-final-form';
import type { TextInput } from 'react-native';
import { errorAt, FormStatusContext } from './formStatus';

/** What a field keeps with final-form. */
export interface FieldData {
  inputRef?: RefObject<TextInput | null>;
}

/** If the form is refused, the first typed field at fault takes the focus, which brings it into sight. */
export function useSubmit(): () => Promise<void> {
  const form = useForm();
  const status = useContext(FormStatusContext)!;
  return async () => {
    await form.submit();
    form
      .getRegisteredFields()
      .filter(path => errorAt(path, status.getState()))
      .map(
        path => (form.getFieldState(path)?.data as FieldData).inputRef?.current,
      )
      .find(Boolean)
      ?.focus();
  };
}
