import Mail from 'lucide-react-native/icons/mail';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useForm } from 'react-final-form';
import { View } from 'react-native';
import { useTranslation } from '../../../shared/application/translation';
import { Button, Notice, TextField } from '../../../shared/ui';
import { useCodeSender } from '../hooks/useCodeSender';

/** Fills in a form's `code`, or its `password` if a field for one is given as the child. */
export function ProofFields({
  children: passwordField,
}: {
  children?: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const form = useForm();
  const { sentTo, isBusy, send } = useCodeSender();
  const [isByCode, setIsByCode] = useState(!passwordField);

  const choose = (way: 'code' | 'password'): void => {
    form.change('password', undefined);
    form.change('code', way === 'code' ? '' : undefined);
    setIsByCode(way === 'code');
  };
  const sending = {
    icon: Mail,
    isBusy,
    onPress: () => send(() => choose('code')),
  };

  if (!isByCode) {
    return (
      <View className="gap-1">
        {passwordField}
        <Button {...sending} variant="plain" label={t('accounts.useCode')} />
      </View>
    );
  }
  return (
    <>
      {sentTo ? (
        <Notice
          tone="moving"
          text={t('accounts.codeSent', { email: sentTo })}
          action={{ label: t('accounts.sendAgain'), onPress: sending.onPress }}
        />
      ) : (
        <Button
          {...sending}
          variant="secondary"
          label={t('accounts.sendCode')}
        />
      )}
      <View className="gap-1">
        <TextField name="code" kind="code" label={t('accounts.code')} />
        {!!passwordField && (
          <Button
            variant="plain"
            label={t('accounts.usePassword')}
            onPress={() => choose('password')}
          />
        )}
      </View>
    </>
  );
}
