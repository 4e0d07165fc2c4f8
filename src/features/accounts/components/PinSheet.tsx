import type { ReactElement } from 'react';
import { securityApi } from '../../../../core/contracts/security';
import { useTranslation } from '../../../shared/application/translation';
import { FormSheet, TextField } from '../../../shared/ui';
import { useAccount } from '../hooks/useAccount';
import { OwnerProofFields } from './OwnerProofFields';

export function PinSheet({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const vm = useAccount();
  return (
    <FormSheet
      title={t('accounts.pin.title')}
      submitLabel={t('common.save')}
      schema={securityApi.setPin.input}
      initialValues={{}}
      onSubmit={vm.setPin}
      onClose={onClose}
    >
      <TextField
        name="pin"
        kind="pin"
        label={t('accounts.pin.label')}
        hint={t('accounts.pin.hint')}
      />
      <OwnerProofFields />
    </FormSheet>
  );
}
