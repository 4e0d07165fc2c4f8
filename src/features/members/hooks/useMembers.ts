import { memberApi, type Member } from '../../../../core/contracts/members';
import {
  useSearchedList,
  type SearchedList,
} from '../../../shared/application/search';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import {
  useAction,
  useWholeList,
  useWrite,
  type Write,
} from '../../../shared/infrastructure/query';
import { useInviting, type Inviting } from './useInviting';

interface MembersViewModel {
  members: SearchedList<Member>;
  inviting: Inviting;
  nameOf(member: Member): string;
  update: Write<typeof memberApi.update>;
  remove(member: Member, onRemoved: () => void): void;
}

const searchedText = ({ name, email, partyName }: Member): string =>
  `${name} ${email} ${partyName ?? ''}`;

export function useMembers(): MembersViewModel {
  const { t } = useTranslation();
  const { user } = useWorkspace();
  const action = useAction();
  const update = useWrite(memberApi.update);
  const remove = useWrite(memberApi.remove);
  return {
    members: useSearchedList(useWholeList(memberApi.list, {}), searchedText),
    inviting: useInviting(),
    nameOf: ({ id, name }) =>
      id === user.id ? t('members.you', { name }) : name,
    update,
    remove: ({ id, name }, onRemoved) =>
      action.run(() => remove({ id }).then(onRemoved), {
        confirm: {
          title: t('members.remove'),
          text: t('members.removeText', { name }),
          confirmLabel: t('common.remove'),
          isDanger: true,
        },
      }),
  };
}
