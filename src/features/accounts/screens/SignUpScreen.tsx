import type { ReactElement } from 'react';
import { accountApi } from '../../../../core/contracts/accounts';
import { useTranslation } from '../../../shared/application/translation';
import { Button, Form, TextField } from '../../../shared/ui';
import { EntranceFrame } from '../components/EntranceFrame';
import { ProofFields } from '../components/ProofFields';
import { useEntrance } from '../hooks/useEntrance';

export function SignUpScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = useEntrance();
  return (
    <EntranceFrame title={t('accounts.signUp')}>
      <Form
        schema={accountApi.signUp.input}
        initialValues={{}}
        onSubmit={vm.signUp}
        submitLabel={t('accounts.signUp')}
      >
        <TextField name="name" label={t('accounts.yourName')} />
        <TextField name="email" kind="email" label={t('accounts.email')} />
        <ProofFields>
          <TextField
            name="password"
            kind="newPassword"
            label={t('accounts.password')}
            hint={t('accounts.passwordHint')}
          />
        </ProofFields>
      </Form>
      <Button
        variant="plain"
        label={t('accounts.toSignIn')}
        onPress={vm.openSignIn}
      />
    </EntranceFrame>
  );
}
