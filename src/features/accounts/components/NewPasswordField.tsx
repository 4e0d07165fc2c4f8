import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import { TextField } from '../../../shared/ui';

export function NewPasswordField(): ReactElement {
  const { t } = useTranslation();
  return (
    <TextField
      name="newPassword"
      kind="newPassword"
      label={t('accounts.newPassword')}
      hint={`${t('accounts.passwordHint')} ${t('accounts.othersSignedOut')}`}
    />
  );
}
