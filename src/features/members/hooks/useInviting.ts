import { inviteApi } from '../../../../core/contracts/members';
import type { InputOf, OutputOf } from '../../../../core/contracts/operation';
import { usePorts, useService } from '../../../shared/application/services';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import { CONNECTION } from '../../../shared/infrastructure/http/connection';
import { useAction, useWrite } from '../../../shared/infrastructure/query';
import { useDialogs, useDisclosure, type Disclosure } from '../../../shared/ui';

type SentInvite = OutputOf<typeof inviteApi.create>;

export interface Inviting {
  form: Disclosure;
  sent: Disclosure<SentInvite>;
  send(input: InputOf<typeof inviteApi.create>): Promise<void>;
  share(invite: SentInvite): void;
}

export function useInviting(): Inviting {
  const { t } = useTranslation();
  const { toast } = useDialogs();
  const { shareSheet } = usePorts();
  const connection = useService(CONNECTION);
  const company = useWorkspace().user.company?.name;
  const action = useAction();
  const create = useWrite(inviteApi.create);
  const form = useDisclosure();
  const sent = useDisclosure<SentInvite>();
  return {
    form,
    sent,
    send: input => create(input).then(sent.open),
    share: ({ code, email, role }) =>
      action.run(async () => {
        const url = `${connection.serverUrl()}/app/`;
        const text = t('members.inviteMail.text', {
          code,
          email,
          company,
          url,
          role: t(`common.roles.${role}`),
        });
        if ((await shareSheet.shareText(text)) === 'copied') {
          toast(t('members.copied'));
        }
      }),
  };
}
