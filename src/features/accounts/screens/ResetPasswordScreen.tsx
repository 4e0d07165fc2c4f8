import type { ReactElement } from 'react';
import { accountApi } from '../../../../core/contracts/accounts';
import { useTranslation } from '../../../shared/application/translation';
import { Button, Form, TextField } from '../../../shared/ui';
import { EntranceFrame } from '../components/EntranceFrame';
import { NewPasswordField } from '../components/NewPasswordField';
import { ProofFields } from '../components/ProofFields';
import { useEntrance } from '../hooks/useEntrance';

export function ResetPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = useEntrance();
  return (
    <EntranceFrame title={t('accounts.reset')}>
      <Form
        schema={accountApi.resetPassword.input}
        initialValues={{}}
        onSubmit={vm.resetPassword}
        submitLabel={t('accounts.resetAndSignIn')}
      >
        <TextField name="email" kind="email" label={t('accounts.email')} />
        <ProofFields />
        <NewPasswordField />
      </Form>
      <Button
        variant="plain"
        label={t('accounts.backToSignIn')}
        onPress={vm.openSignIn}
      />
    </EntranceFrame>
  );
}
