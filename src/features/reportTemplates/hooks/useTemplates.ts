import { reportTemplateApi } from '../../../../core/contracts/reportTemplates';
import {
  builtInLayout,
  maySee,
  type Layout,
} from '../../../../core/domain/reportLayout';
import { REPORT_KEYS } from '../../../../core/domain/reportSources';
import type { Loadable } from '../../../shared/application/loadable';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import { useWholeList } from '../../../shared/infrastructure/query';

export interface Template extends Layout {
  /** What a request names it by. */
  key: string;
  name: string;
  /** Only a saved one has these. */
  id?: string;
  createdBy?: string;
}

/** The built-in reports and the saved templates that the user may see. */
export function useTemplates(): {
  templates: Template[];
  saved: Loadable<unknown>;
} {
  const { t } = useTranslation();
  const { role, can } = useWorkspace();
  const saved = useWholeList(
    reportTemplateApi.list,
    can(reportTemplateApi.list) ? {} : null,
  );
  const builtIn = REPORT_KEYS.map(key => ({
    ...builtInLayout(key),
    key,
    name: t(`reports.titles.${key}`),
  }));
  return {
    saved,
    templates: [
      ...builtIn.filter(template => maySee(role, template)),
      ...(saved.data ?? []).map(template => ({
        ...template,
        key: template.id,
      })),
    ],
  };
}
