import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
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
