import type { User } from '../../../../core/contracts/accounts';
import { inviteApi, memberApi } from '../../../../core/contracts/members';
import type { Loadable } from '../../../shared/application/loadable';
import { useService } from '../../../shared/application/services';
import { useTranslation } from '../../../shared/application/translation';
import {
  useAction,
  useWholeList,
  useWrite,
} from '../../../shared/infrastructure/query';
import {
  SESSION,
  useUser,
} from '../../../shared/infrastructure/session/session';

interface RecogniseCompanyViewModel {
  user: User | null;
  /** Who else is in it, or may come in. Only an admin may see them. */
  others: { id: string; title: string; subtitle: string }[];
  problem: Loadable<unknown>['problem'];
  isBusy: boolean;
  keep(): void;
  leave(): void;
}

export function useRecogniseCompany(): RecogniseCompanyViewModel {
  const { t } = useTranslation();
  const user = useUser();
  const session = useService(SESSION);
  const { isBusy, run } = useAction();
  const asAdmin = user?.role === 'admin' ? {} : null;
  const members = useWholeList(memberApi.list, asAdmin);
  const invites = useWholeList(inviteApi.list, asAdmin);
  const keep = useWrite(memberApi.keep);
  const leave = useWrite(memberApi.leave);
  const { id = '', name } = user?.company ?? {};

  return {
    user,
    isBusy,
    problem: members.problem ?? invites.problem,
    others: [...(members.data ?? []), ...(invites.data ?? [])]
      .filter(person => person.id !== user?.id)
      .map(person => ({
        id: person.id,
        title: person.email,
        subtitle: [
          'name' in person ? person.name : t('members.recognise.invited'),
          t(`common.roles.${person.role}`),
        ].join(' · '),
      })),
    keep: () => run(() => keep({ id }).then(session.adopt)),
    leave: () =>
      run(() => leave({ id }).then(session.adopt), {
        confirm: {
          title: t('members.recognise.leaveTitle', { name }),
          text: t('members.recognise.leaveText'),
          confirmLabel: t('members.recognise.leave'),
          isDanger: true,
        },
      }),
  };
}
