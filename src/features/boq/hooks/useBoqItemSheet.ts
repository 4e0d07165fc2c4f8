import { boqApi, type BoqItem } from '../../../../core/contracts/boq';
import type { InputOf } from '../../../../core/contracts/operation';
import { useNavigator } from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import { useProject } from '../../../shared/application/workspace';
import { useAction, useWrite } from '../../../shared/infrastructure/query';

interface BoqItemSheetViewModel {
  initialValues: Partial<BoqItem>;
  save(input: InputOf<typeof boqApi.create>): Promise<BoqItem>;
  remove: (() => void) | undefined;
}

export function useBoqItemSheet(
  item: BoqItem | undefined,
): BoqItemSheetViewModel {
  const { t } = useTranslation();
  const project = useProject();
  const navigator = useNavigator();
  const action = useAction();
  const create = useWrite(boqApi.create);
  const update = useWrite(boqApi.update);
  const remove = useWrite(boqApi.remove);
  return {
    initialValues: item ?? { projectId: project.id },
    save: input => (item ? update({ ...input, id: item.id }) : create(input)),
    remove:
      item &&
      (() =>
        action.run(
          () =>
            remove({ id: item.id }).then(() =>
              navigator.popTo('Tabs', { screen: 'Site' }),
            ),
          {
            confirm: {
              title: t('boq.delete'),
              text: t('boq.deleteText'),
              confirmLabel: t('common.delete'),
              isDanger: true,
            },
          },
        )),
  };
}
