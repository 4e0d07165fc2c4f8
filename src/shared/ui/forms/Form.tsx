import type { ReactElement } from 'react';
import { View } from 'react-native';
import type * as z from 'zod';
import { FormNotice } from './FormNotice';
import { FormScope, type FormRules } from './FormScope';
import { SubmitButton, type SubmitLook } from './SubmitButton';

/** A form that lies in the page, with its submit button below. */
export function Form<Schema extends z.ZodType, Values extends object>({
  submitLabel,
  isDanger,
  children,
  ...rules
}: FormRules<Schema, Values> & SubmitLook): ReactElement {
  return (
    <FormScope {...rules}>
      <View className="gap-4">
        {children}
        <FormNotice />
        <SubmitButton submitLabel={submitLabel} isDanger={isDanger} />
      </View>
    </FormScope>
  );
}
