import type { InputOf } from '../../../../core/contracts/operation';
import { partyApi, type Party } from '../../../../core/contracts/parties';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import { useAction, useWrite } from '../../../shared/infrastructure/query';

interface PartySheetViewModel {
  isRetentionEditable: boolean;
  save(input: InputOf<typeof partyApi.create>): Promise<Party>;
  remove: (() => void) | undefined;
}

export function usePartySheet(
  party: Party | undefined,
  onRemoved: () => void,
): PartySheetViewModel {
  const { t } = useTranslation();
  const action = useAction();
  const create = useWrite(partyApi.create);
  const update = useWrite(partyApi.update);
  const remove = useWrite(partyApi.remove);
  return {
    isRetentionEditable: useWorkspace().can(partyApi.update),
    save: input => (party ? update({ ...input, id: party.id }) : create(input)),
    remove:
      party &&
      (() =>
        action.run(() => remove({ id: party.id }).then(onRemoved), {
          confirm: {
            title: t('parties.delete'),
            text: t('parties.deleteText', { name: party.name }),
            confirmLabel: t('common.delete'),
            isDanger: true,
          },
        })),
  };
}
