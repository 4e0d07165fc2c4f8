import type { ReactElement, ReactNode } from 'react';
import type * as z from 'zod';
import type { Confirmation } from '../../../../core/contracts/payouts';
import { FormSheet } from '../../../shared/ui';
import { useConfirmation } from '../hooks/useConfirmation';
import { PinField } from './PinField';

interface Props<Input> {
  title: string;
  submitLabel: string;
  schema: z.ZodType<Input>;
  /** The part of the input that has no field. */
  given?: Partial<Input>;
  onSubmit(input: Input): Promise<unknown>;
  onClose(): void;
  children: ReactNode;
}

/** A form that moves money, and so ends with the PIN or biometrics. */
export function ConfirmSheet<Input extends Confirmation>({
  given,
  onSubmit,
  children,
  ...sheet
}: Props<Input>): ReactElement {
  const { hasBiometrics, confirm } = useConfirmation();
  return (
    <FormSheet
      {...sheet}
      initialValues={{ pin: '' }}
      toInput={values => ({
        ...values,
        ...given,
        pin: values.pin || (hasBiometrics ? null : ''),
      })}
      onSubmit={input => confirm(input, onSubmit)}
    >
      {children}
      <PinField hasBiometrics={hasBiometrics} />
    </FormSheet>
  );
}
