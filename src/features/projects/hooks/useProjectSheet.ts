import type { InputOf } from '../../../../core/contracts/operation';
import { projectApi, type Project } from '../../../../core/contracts/projects';
import { usePorts } from '../../../shared/application/services';
import { useWorkspace } from '../../../shared/application/workspace';
import { useWrite } from '../../../shared/infrastructure/query';

type ProjectInput = InputOf<typeof projectApi.create>;

interface ProjectSheetViewModel {
  initialValues: Partial<Project>;
  currency: string;
  save(input: ProjectInput): Promise<unknown>;
}

export function useProjectSheet(
  project: Project | undefined,
  onCreated?: (project: Project) => void,
): ProjectSheetViewModel {
  const { today, currency } = useWorkspace();
  const { device } = usePorts();
  const create = useWrite(projectApi.create);
  const update = useWrite(projectApi.update);
  return {
    initialValues: project ?? { startDate: today, timeZone: device.timeZone() },
    currency,
    save: input =>
      project
        ? update({ ...input, id: project.id })
        : create(input).then(onCreated),
  };
}
