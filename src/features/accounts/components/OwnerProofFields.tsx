import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import { TextField } from '../../../shared/ui';
import { useAccount } from '../hooks/useAccount';
import { ProofFields } from './ProofFields';

export function OwnerProofFields(): ReactElement {
  const { t } = useTranslation();
  const { user } = useAccount();
  return (
    <ProofFields>
      {user?.hasPassword && (
        <TextField
          name="password"
          kind="password"
          label={t('accounts.currentPassword')}
        />
      )}
    </ProofFields>
  );
}
