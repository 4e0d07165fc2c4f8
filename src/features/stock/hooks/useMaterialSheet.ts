import {
  materialApi,
  type Material,
} from '../../../../core/contracts/materials';
import type { InputOf } from '../../../../core/contracts/operation';
import { useTranslation } from '../../../shared/application/translation';
import { useProject } from '../../../shared/application/workspace';
import { useAction, useWrite } from '../../../shared/infrastructure/query';

interface MaterialSheetViewModel {
  initialValues: object;
  save(input: InputOf<typeof materialApi.create>): Promise<Material>;
  remove(material: Material): void;
}

export function useMaterialSheet(
  material: Material | undefined,
  onRemoved?: () => void,
): MaterialSheetViewModel {
  const { t } = useTranslation();
  const projectId = useProject().id;
  const action = useAction();
  const create = useWrite(materialApi.create);
  const update = useWrite(materialApi.update);
  const remove = useWrite(materialApi.remove);
  return {
    initialValues: material ?? { projectId },
    save: input =>
      material ? update({ ...input, id: material.id }) : create(input),
    remove: ({ id, name }) =>
      action.run(() => remove({ id }).then(onRemoved), {
        confirm: {
          title: t('stock.deleteMaterial'),
          text: t('stock.deleteText', { name }),
          confirmLabel: t('common.delete'),
          isDanger: true,
        },
      }),
  };
}
