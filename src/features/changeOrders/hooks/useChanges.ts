import {
  changeOrderApi,
  type ChangeEffect,
  type ChangeSummary,
} from '../../../../core/contracts/changeOrders';
import { useFormats } from '../../../shared/application/formats';
import type { LoadableList } from '../../../shared/application/loadable';
import { useNavigator } from '../../../shared/application/navigation';
import {
  useProject,
  useWorkspace,
} from '../../../shared/application/workspace';
import { usePagedList, useRead } from '../../../shared/infrastructure/query';

interface ChangesViewModel {
  changes: LoadableList<ChangeSummary>;
  effect: ChangeEffect | undefined;
  plannedEnd: string;
  isAddable: boolean;
  open(change: ChangeSummary): void;
}

export function useChanges(): ChangesViewModel {
  const navigator = useNavigator();
  const { can } = useWorkspace();
  const { id: projectId, plannedEnd } = useProject();
  return {
    changes: usePagedList(changeOrderApi.list, { projectId }),
    effect: useRead(
      changeOrderApi.effect,
      can(changeOrderApi.effect) ? { id: projectId } : null,
    ).data,
    plannedEnd: useFormats().day(plannedEnd),
    isAddable: can(changeOrderApi.create),
    open: ({ id }) => navigator.navigate('ChangeOrder', { id }),
  };
}
