import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { accountApi } from '../../../../core/contracts/accounts';
import { Button, Form, TextField } from '../../../shared/ui';
import { EntranceFrame } from '../components/EntranceFrame';
import { useEntrance } from '../hooks/useEntrance';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = useEntrance();
  return (
    <EntranceFrame title={t('accounts.signIn')}>
      <Form
        schema={accountApi.signIn.input}
        initialValues={{}}
        onSubmit={vm.signIn}
        submitLabel={t('accounts.signIn')}
      >
        <TextField name="email" kind="email" label={t('accounts.email')} />
        <TextField
          name="password"
          kind="password"
          label={t('accounts.password')}
        />
      </Form>
      <Button
        variant="plain"
        label={t('accounts.toSignUp')}
        onPress={vm.openSignUp}
      />
    </EntranceFrame>
  );
}
