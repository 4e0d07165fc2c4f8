import { useState } from 'react';
import {
  reportApi,
  type ReportFormat,
  type ReportPreview,
} from '../../../../core/contracts/reports';
import { reportTemplateApi } from '../../../../core/contracts/reportTemplates';
import { REPORT_SOURCES } from '../../../../core/domain/reportSources';
import type { Loadable } from '../../../shared/application/loadable';
import { useParams } from '../../../shared/application/navigation';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import {
  useAction,
  useFileShare,
  useRead,
} from '../../../shared/infrastructure/query';
import { useTemplates, type Template } from '../../reportTemplates';
import { usePeriod, type PeriodChoice } from './usePeriod';

export interface Choice {
  value: string | null;
  onChange(value: string | null): void;
}

export interface ReportViewModel {
  template: Template | undefined;
  period: PeriodChoice;
  project: Choice & { options: { value: string; label: string }[] };
  party: Choice | undefined;
  /** None while the period ends before it starts. */
  preview: Loadable<ReportPreview> | undefined;
  isCopyable: boolean;
  isEditable: boolean;
  /** The format whose file is on its way. */
  sharing: ReportFormat | null;
  share(format: ReportFormat): void;
}

export function useReport(): ReportViewModel {
  const asked = useParams<'Report'>();
  const { role, user, projects, can } = useWorkspace();
  const current = useProject();
  const template = useTemplates().templates.find(
    ({ key }) => key === asked.template,
  );
  const period = usePeriod(template?.source);
  const [projectId, setProjectId] = useState<string | null>(null);
  const [partyId, setPartyId] = useState<string | null>(null);
  const [lastFormat, setLastFormat] = useState<ReportFormat | null>(null);
  const action = useAction();
  const shareFile = useFileShare(reportApi.file);

  const { from, to } = period;
  const request = {
    template: asked.template,
    projectId: projectId ?? current.id,
    partyId: partyId ?? undefined,
    from,
    to,
  };
  const preview = useRead(reportApi.preview, from <= to ? request : null);
  const isByParty = template && REPORT_SOURCES[template.source].isByParty;
  return {
    template,
    period,
    project: {
      value: request.projectId,
      onChange: setProjectId,
      options: projects.map(({ id, name }) => ({ value: id, label: name })),
    },
    party:
      isByParty && role !== 'contractor'
        ? { value: partyId, onChange: setPartyId }
        : undefined,
    preview: from <= to ? preview : undefined,
    isCopyable: can(reportTemplateApi.create),
    isEditable:
      !!template?.id && (role === 'admin' || template.createdBy === user.id),
    sharing: action.isBusy ? lastFormat : null,
    share: format =>
      action.run(() => {
        setLastFormat(format);
        return shareFile({ ...request, format });
      }),
  };
}
