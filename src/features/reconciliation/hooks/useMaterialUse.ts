import { useState } from 'react';
import {
  reconciliationApi,
  type MaterialUse,
  type UseGroup,
} from '../../../../core/contracts/reconciliation';
import type { LoadableList } from '../../../shared/application/loadable';
import { useProject } from '../../../shared/application/workspace';
import { usePagedList } from '../../../shared/infrastructure/query';
import type { SelectOption } from '../../../shared/ui';
import { useMaterials } from '../../stock';

interface UseViewModel {
  rows: LoadableList<MaterialUse>;
  by: UseGroup;
  setBy(by: UseGroup): void;
  material: {
    options: SelectOption<string>[];
    value: string | null;
    onChange(id: string | null): void;
  };
}

export function useMaterialUse(): UseViewModel {
  const [by, setBy] = useState<UseGroup>('vendor');
  const [materialId, setMaterialId] = useState<string | null>(null);
  const { data: materials = [] } = useMaterials();
  return {
    rows: usePagedList(reconciliationApi.use, {
      projectId: useProject().id,
      by,
      materialId,
    }),
    by,
    setBy,
    material: {
      options: materials.map(({ id, name }) => ({ value: id, label: name })),
      value: materialId,
      onChange: setMaterialId,
    },
  };
}
