import type { ReactElement } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import { Button, Notice, TextField, useDisclosure } from '../../../shared/ui';
import { PinSheet } from '../../accounts';

export function PinField({
  hasBiometrics,
}: {
  hasBiometrics?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { hasPin } = useWorkspace().user;
  const setting = useDisclosure();
  return (
    <>
      {!hasPin && (
        <Notice
          tone="waiting"
          text={t('beneficiaries.pinMissing')}
          action={{ label: t('beneficiaries.setPin'), onPress: setting.open }}
        />
      )}
      <TextField
        name="pin"
        kind="pin"
        label={t('beneficiaries.pin')}
        hint={hasBiometrics ? t('payouts.biometrics.use') : undefined}
        isOptional={hasBiometrics}
      />
      {hasPin && (
        <Button
          variant="plain"
          label={t('beneficiaries.resetPin')}
          onPress={setting.open}
        />
      )}
      {setting.isOpen && <PinSheet onClose={setting.close} />}
    </>
  );
}
