import type { ReactElement } from 'react';
import { View } from 'react-native';
import { accountApi } from '../../../../core/contracts/accounts';
import { useTranslation } from '../../../shared/application/translation';
import { Button, Form, Notice, TextField } from '../../../shared/ui';
import { EntranceFrame } from '../components/EntranceFrame';
import { LanguageChoice } from '../components/LanguageChoice';
import { ProofFields } from '../components/ProofFields';
import { ServerAddressRow } from '../components/ServerAddressRow';
import { useHoldFirstAddress } from '../hooks/firstAddress';
import { useEntrance } from '../hooks/useEntrance';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const vm = useEntrance();
  useHoldFirstAddress();
  if (vm.newcomer) {
    return (
      <EntranceFrame key="newcomer" title={t('accounts.signUp')}>
        <Notice
          tone="moving"
          text={t('accounts.newcomer', { email: vm.newcomer.email })}
        />
        <Form
          schema={accountApi.signUp.input}
          initialValues={vm.newcomer}
          onSubmit={vm.signUp}
          submitLabel={t('accounts.signUp')}
        >
          <TextField name="name" label={t('accounts.yourName')} />
        </Form>
        <Button
          variant="plain"
          label={t('accounts.backToSignIn')}
          onPress={vm.startAgain}
        />
      </EntranceFrame>
    );
  }
  return (
    <EntranceFrame
      title={t('accounts.signIn')}
      footer={
        <View className="gap-3">
          <ServerAddressRow />
          <View className="self-center">
            <LanguageChoice />
          </View>
          <Button
            variant="plain"
            label={t('statements.check')}
            onPress={vm.openStatementCheck}
          />
        </View>
      }
    >
      <Form
        schema={accountApi.signIn.input}
        initialValues={{}}
        onSubmit={vm.signIn}
        submitLabel={t('accounts.signIn')}
      >
        <TextField name="email" kind="email" label={t('accounts.email')} />
        <ProofFields>
          <TextField
            name="password"
            kind="password"
            label={t('accounts.password')}
          />
        </ProofFields>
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
