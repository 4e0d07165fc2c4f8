import { useState } from 'react';
import { accountApi } from '../../../../core/contracts/accounts';
import { Refusal } from '../../../../core/domain/refusal';
import { useTranslation } from '../../../shared/application/translation';
import { useAction, useWrite } from '../../../shared/infrastructure/query';
import { useUser } from '../../../shared/infrastructure/session/session';
import { useFieldValue } from '../../../shared/ui';

interface CodeSender {
  sentTo: string | null;
  isBusy: boolean;
  send(onSent: () => void): void;
}

/** Mails a code to the signed-in user, or else to the address in the form around it. */
export function useCodeSender(): CodeSender {
  const { t } = useTranslation();
  const typedAddress = useFieldValue<string>('email');
  const email = useUser()?.email ?? typedAddress;
  const [sentTo, setSentTo] = useState<string | null>(null);
  const action = useAction();
  const requestCode = useWrite(accountApi.requestCode);
  return {
    sentTo,
    isBusy: action.isBusy,
    send: onSent =>
      action.run(
        async () => {
          const { data } = accountApi.requestCode.input.safeParse({ email });
          if (!data) {
            throw new Refusal('notAnEmail');
          }
          await requestCode(data);
          setSentTo(data.email);
          onSent();
        },
        { doneText: sentTo ? t('accounts.sentAgain') : undefined },
      ),
  };
}
