import type { OutputOf } from '../../../../core/contracts/operation';
import { workerImportApi } from '../../../../core/contracts/workerImport';
import { useNavigator } from '../../../shared/application/navigation';
import { useProject } from '../../../shared/application/workspace';
import { useWrite } from '../../../shared/infrastructure/query';
import { useSheetImport, type SheetImport } from '../../../shared/sheets';

export function useWorkerImport(): SheetImport<
  OutputOf<typeof workerImportApi.preview>
> {
  const navigator = useNavigator();
  const { id: projectId } = useProject();
  const upload = useWrite(workerImportApi.preview);
  return useSheetImport({
    preview: sheet => upload({ projectId, ...sheet }),
    commit: useWrite(workerImportApi.commit),
    onDone: () =>
      navigator.popTo('Tabs', {
        screen: 'Workforce',
        params: { section: 'workers' },
      }),
  });
}
