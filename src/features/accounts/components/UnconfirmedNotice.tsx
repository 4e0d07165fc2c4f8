import type { ReactElement } from 'react';
import { securityApi } from '../../../../core/contracts/security';
import { useTranslation } from '../../../shared/application/translation';
import { FormSheet, Notice, Text, useDisclosure } from '../../../shared/ui';
import { useAccount } from '../hooks/useAccount';
import { ProofFields } from './ProofFields';

export function UnconfirmedNotice(): ReactElement | null {
  const { t } = useTranslation();
  const { user, confirmAddress } = useAccount();
  const confirming = useDisclosure();
  if (!user || user.isConfirmed) {
    return null;
  }
  const label = t('accounts.confirm.action');
  return (
    <>
      <Notice
        tone="waiting"
        text={t('accounts.confirm.why')}
        action={{ label, onPress: confirming.open }}
      />
      {confirming.isOpen && (
        <FormSheet
          title={t('accounts.confirm.title')}
          submitLabel={label}
          schema={securityApi.confirmAddress.input}
          initialValues={{}}
          onSubmit={confirmAddress}
          onClose={confirming.close}
        >
          <Text variant="rowTitle">{user.email}</Text>
          <ProofFields />
        </FormSheet>
      )}
    </>
  );
}
