import {
  tenderApi,
  type TenderSummary,
} from '../../../../core/contracts/tenders';
import type { LoadableList } from '../../../shared/application/loadable';
import { useNavigator } from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import { useProject } from '../../../shared/application/workspace';
import { usePagedList } from '../../../shared/infrastructure/query';
import type { PillProps } from '../../../shared/ui';

interface TendersViewModel {
  tenders: LoadableList<TenderSummary>;
  isAddable: boolean;
  pillOf(tender: TenderSummary): PillProps;
  open(tender: TenderSummary): void;
}

export function useTenders(): TendersViewModel {
  const { t } = useTranslation();
  const navigator = useNavigator();
  const project = useProject();
  return {
    tenders: usePagedList(tenderApi.list, { projectId: project.id }),
    isAddable: project.status === 'active',
    pillOf: ({ state }) => ({
      label: t(`tenders.states.${state}`),
      tone: state === 'open' ? 'waiting' : 'done',
    }),
    open: ({ id }) => navigator.navigate('Tender', { id }),
  };
}
