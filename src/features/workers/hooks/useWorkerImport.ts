import type { OutputOf } from '../../../../core/contracts/operation';
import { workerImportApi } from '../../../../core/contracts/workerImport';
import { useSectionLink } from '../../../shared/application/navigation';
import { useProject } from '../../../shared/application/workspace';
import { useWrite } from '../../../shared/infrastructure/query';
import { useSheetImport, type SheetImport } from '../../../shared/sheets';

export function useWorkerImport(): SheetImport<
  OutputOf<typeof workerImportApi.preview>
> {
  const showWorkers = useSectionLink()('Workforce', 'workers');
  const { id: projectId } = useProject();
  const upload = useWrite(workerImportApi.preview);
  return useSheetImport({
    preview: sheet => upload({ projectId, ...sheet }),
    commit: useWrite(workerImportApi.commit),
    onDone: showWorkers,
  });
}
