import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { accountApi } from '../../../../core/contracts/accounts';
import { Button, Form, TextField } from '../../../shared/ui';
import { EntranceFrame } from '../components/EntranceFrame';
import { LanguageChoice } from '../components/LanguageChoice';
import { ProofFields } from '../components/ProofFields';
import { ServerAddressRow } from '../components/ServerAddressRow';
import { useEntrance } from '../hooks/useEntrance';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = useEntrance();
  const step = vm.isNewcomer ? 'signUp' : 'signIn';
  return (
    <EntranceFrame
      title={t('accounts.signIn')}
      footer={
        <>
          <LanguageChoice />
          <ServerAddressRow />
        </>
      }
    >
      <Form
        schema={accountApi[step].input}
        initialValues={{}}
        onSubmit={vm.signIn}
        submitLabel={t(`accounts.${step}`)}
      >
        <TextField name="email" kind="email" label={t('accounts.email')} />
        <ProofFields>
          <TextField
            name="password"
            kind="password"
            label={t('accounts.password')}
          />
        </ProofFields>
        {vm.isNewcomer && (
          <TextField
            name="name"
            label={t('accounts.yourName')}
            hint={t('problems.noAccount')}
          />
        )}
      </Form>
      <View>
        <Button
          variant="plain"
          label={t('accounts.forgot')}
          onPress={vm.openReset}
        />
        <Button
          variant="plain"
          label={t('accounts.toSignUp')}
          onPress={vm.openSignUp}
        />
      </View>
    </EntranceFrame>
  );
}
