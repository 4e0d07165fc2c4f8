import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import { TextField } from '../../../shared/ui';

export function InviteCodeField({ email }: { email?: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      name="code"
      kind="reference"
      label={t('companies.inviteCode')}
      hint={t('companies.inviteHint', { email })}
    />
  );
}
