import { getIn } from 'final-form';
import { useContext, useEffect, useRef, type Ref } from 'react';
import { useForm } from 'react-final-form';
import {
  Platform,
  type TextInput,
  type TextInputProps,
  type View,
} from 'react-native';
import { afterFrame } from '../../application/afterFrame';
import { RevealContext } from '../dialogs/SheetBody';
import type { FieldLabels } from '../inputs/FieldFrame';
import { errorAt, useFormStatus } from './formStatus';
import { useSubmit, type FieldData } from './useSubmit';

export interface FieldProps extends Omit<FieldLabels, 'error' | 'frameRef'> {
  /** A dotted path into the form's values, such as `lines.0.qty`. */
  name: string;
}

// final-form checks the form again as a field comes or goes only if that field has a validator.
const RECHECKING = { getValidator: () => (): undefined => undefined };

interface BoundField<Value> {
  value: Value | null;
  error: string | undefined;
  change(value: Value | null): void;
  frameRef: Ref<View>;
  inputRef: Ref<TextInput>;
  /** Makes Enter submit the form. */
  enterKey: TextInputProps;
}

/**
 * Used in place of react-final-form's useField, which writes the initial value back
 * whenever a field mounts, and so would revive a line that was removed.
 */
export function useBoundField<Value>(name: string): BoundField<Value> {
  const form = useForm();
  const submit = useSubmit();
  const inputRef = useRef<TextInput>(null);
  const frameRef = useRef<View>(null);
  const reveal = useContext(RevealContext);
  const path = name.replace(/\[(\d+)\]/g, '.$1');
  useEffect(() => {
    const data: FieldData = {
      top: () => frameRef.current?.getBoundingClientRect().top ?? Infinity,
      bringIntoSight() {
        (inputRef.current ?? frameRef.current)?.focus();
        // The error's own line must be drawn first.
        afterFrame(() => frameRef.current && reveal?.(frameRef.current));
      },
    };
    return form.registerField(path, () => {}, {}, { ...RECHECKING, data });
  }, [form, path, reveal]);
  return {
    value: useFormStatus(
      ({ values }) => (getIn(values, path) as Value | undefined) ?? null,
    ),
    error: useFormStatus(status => errorAt(path, status)),
    inputRef,
    frameRef,
    change: value => form.change(path, value),
    enterKey: {
      onSubmitEditing: () => void submit(),
      blurOnSubmit: Platform.OS !== 'web',
    },
  };
}
