import type { InputOf } from '../../../../core/contracts/operation';
import { reportTemplateApi } from '../../../../core/contracts/reportTemplates';
import { layoutFor, type Layout } from '../../../../core/domain/reportLayout';
import { useNavigator } from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import { useAction, useWrite } from '../../../shared/infrastructure/query';
import type { Template } from './useTemplates';

interface TemplateSheetViewModel {
  initialValues: Layout & { name: string };
  save(input: InputOf<typeof reportTemplateApi.create>): Promise<void>;
  remove: (() => void) | undefined;
}

export function useTemplateSheet(
  model: Template,
  editedId: string | undefined,
): TemplateSheetViewModel {
  const { t } = useTranslation();
  const { role } = useWorkspace();
  const navigator = useNavigator();
  const action = useAction();
  const create = useWrite(reportTemplateApi.create);
  const update = useWrite(reportTemplateApi.update);
  const remove = useWrite(reportTemplateApi.remove);
  return {
    initialValues: {
      ...layoutFor(role, model),
      name: editedId ? model.name : '',
    },
    async save(input) {
      if (editedId) {
        await update({ ...input, id: editedId });
      } else {
        navigator.push('Report', { template: (await create(input)).id });
      }
    },
    remove: editedId
      ? () =>
          action.run(() => remove({ id: editedId }).then(navigator.goBack), {
            confirm: {
              title: t('reportTemplates.remove'),
              text: t('reportTemplates.removeText', { name: model.name }),
              confirmLabel: t('common.delete'),
              isDanger: true,
            },
          })
      : undefined,
  };
}
