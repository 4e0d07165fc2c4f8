import { useState } from 'react';
import { useTranslation } from '../../../shared/application/translation';
import { useProject } from '../../../shared/application/workspace';

export type LedgerScope = 'project' | 'company';

export interface ScopeChoice {
  label: string;
  options: { value: LedgerScope; label: string }[];
  value: LedgerScope;
  onChange(scope: LedgerScope): void;
}

export function useLedgerScope(first: LedgerScope = 'project'): {
  scope: ScopeChoice;
  projectId: string | undefined;
} {
  const { t } = useTranslation();
  const project = useProject();
  const [value, onChange] = useState(first);
  return {
    projectId: value === 'project' ? project.id : undefined,
    scope: {
      value,
      onChange,
      label: t('ledger.scope'),
      options: [
        { value: 'project', label: t('ledger.thisProject') },
        { value: 'company', label: t('ledger.allProjects') },
      ],
    },
  };
}
