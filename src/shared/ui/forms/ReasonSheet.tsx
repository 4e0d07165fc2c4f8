import type { ReactElement } from 'react';
import * as z from 'zod';
import { reason } from '../../../../core/contracts/fields';
import { useTranslation } from '../../application/translation';
import { FormSheet } from './FormSheet';
import { TextField } from './TextField';

const withReason = z.object({ reason });

interface Props {
  /** Names the button too. */
  title: string;
  hint?: string;
  onSubmit(reason: string): Promise<unknown>;
  onClose(): void;
}

/** Asks why, before something is rejected or cancelled. */
export function ReasonSheet({
  title,
  hint,
  onSubmit,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <FormSheet
      title={title}
      submitLabel={title}
      isDanger
      schema={withReason}
      initialValues={{}}
      onSubmit={input => onSubmit(input.reason)}
      onClose={onClose}
    >
      <TextField
        name="reason"
        kind="multiline"
        label={t('common.reason')}
        hint={hint}
      />
    </FormSheet>
  );
}
