import { inviteApi, type Invite } from '../../../../core/contracts/members';
import type { LoadableList } from '../../../shared/application/loadable';
import { useTranslation } from '../../../shared/application/translation';
import {
  useAction,
  usePagedList,
  useWrite,
} from '../../../shared/infrastructure/query';
import { useInviting, type Inviting } from './useInviting';

interface InvitesViewModel {
  invites: LoadableList<Invite>;
  inviting: Inviting;
  resend(invite: Invite): void;
  revoke(invite: Invite): void;
}

export function useInvites(): InvitesViewModel {
  const { t } = useTranslation();
  const action = useAction();
  const inviting = useInviting();
  const revoke = useWrite(inviteApi.revoke);
  return {
    invites: usePagedList(inviteApi.list, {}),
    inviting,
    resend: ({ email, role, partyId }) =>
      action.run(() => inviting.send({ email, role, partyId })),
    revoke: ({ id, email }) =>
      action.run(() => revoke({ id }), {
        confirm: {
          title: t('members.revokeTitle'),
          text: t('members.revokeText', { email }),
          confirmLabel: t('members.revoke'),
          isDanger: true,
        },
      }),
  };
}
