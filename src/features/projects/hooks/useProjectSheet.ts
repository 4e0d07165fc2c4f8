import type { InputOf } from '../../../../core/contracts/operation';
import { projectApi, type Project } from '../../../../core/contracts/projects';
import { usePorts } from '../../../shared/application/services';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import { useAction, useWrite } from '../../../shared/infrastructure/query';

type ProjectInput = InputOf<typeof projectApi.create>;

interface ProjectSheetViewModel {
  initialValues: Partial<Project>;
  currency: string;
  save(input: ProjectInput): Promise<unknown>;
  remove?(): void;
}

export function useProjectSheet(
  project: Project | undefined,
  onDeleted: () => void,
  onCreated?: (project: Project) => void,
): ProjectSheetViewModel {
  const { t } = useTranslation();
  const { run } = useAction();
  const { today, currency } = useWorkspace();
  const { device } = usePorts();
  const create = useWrite(projectApi.create);
  const update = useWrite(projectApi.update);
  const remove = useWrite(projectApi.remove);
  return {
    initialValues: project ?? { startDate: today, timeZone: device.timeZone() },
    currency,
    save: input =>
      project
        ? update({ ...input, id: project.id })
        : create(input).then(onCreated),
    remove:
      project &&
      (() =>
        void run(() => remove({ id: project.id }).then(onDeleted), {
          confirm: {
            title: t('projects.remove'),
            text: t('projects.removeText', { name: project.name }),
            confirmLabel: t('common.delete'),
            isDanger: true,
          },
        })),
  };
}
