import { reportTemplateApi } from '../../../../core/contracts/reportTemplates';
import type { Loadable } from '../../../shared/application/loadable';
import { useNavigator } from '../../../shared/application/navigation';
import { useWorkspace } from '../../../shared/application/workspace';
import { useTemplates, type Template } from '../../reportTemplates';

interface ReportsViewModel {
  builtIn: Template[];
  /** Contractors have none. */
  saved: Loadable<Template[]> | undefined;
  open(template: Template): void;
}

export function useReports(): ReportsViewModel {
  const navigator = useNavigator();
  const { templates, saved } = useTemplates();
  const data = saved.data ? templates.filter(({ id }) => id) : undefined;
  return {
    builtIn: templates.filter(({ id }) => !id),
    saved: useWorkspace().can(reportTemplateApi.list)
      ? { ...saved, data }
      : undefined,
    open: ({ key }) => navigator.navigate('Report', { template: key }),
  };
}
