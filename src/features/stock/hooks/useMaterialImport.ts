import { useState } from 'react';
import {
  materialImportApi,
  type ImportedMaterial,
} from '../../../../core/contracts/materials';
import type { OutputOf } from '../../../../core/contracts/operation';
import type { Day } from '../../../../core/domain/calendar';
import { useFormats } from '../../../shared/application/formats';
import { useSectionLink } from '../../../shared/application/navigation';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { useWrite } from '../../../shared/infrastructure/query';
import { useSheetImport, type SheetImport } from '../../../shared/sheets';

interface MaterialImportViewModel {
  flow: SheetImport<OutputOf<typeof materialImportApi.preview>>;
  total: string;
  asOn: { value: Day; latest: Day; onChange(day: Day): void };
  qtyOf(item: ImportedMaterial): string;
  levelOf(item: ImportedMaterial): string;
  rateOf(item: ImportedMaterial): string;
}

export function useMaterialImport(): MaterialImportViewModel {
  const formats = useFormats();
  const showStock = useSectionLink()('Materials', 'stock');
  const projectId = useProject().id;
  const { today } = useWorkspace();
  const [date, setDate] = useState(today);
  const upload = useWrite(materialImportApi.preview);
  const commit = useWrite(materialImportApi.commit);
  const flow = useSheetImport({
    preview: sheet => upload({ projectId, ...sheet }),
    commit: input => commit({ ...input, date }),
    onDone: showStock,
  });
  return {
    flow,
    total: formats.money(flow.reading?.preview.total ?? '0'),
    asOn: { value: date, latest: today, onChange: setDate },
    qtyOf: ({ qty, unit }) => formats.quantity(qty, unit),
    levelOf: ({ reorderLevel, unit }) => formats.quantity(reorderLevel, unit),
    rateOf: ({ rate }) => formats.rate(rate),
  };
}
