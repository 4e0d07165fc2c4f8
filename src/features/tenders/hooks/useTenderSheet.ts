import type { InputOf } from '../../../../core/contracts/operation';
import { tenderApi, type Tender } from '../../../../core/contracts/tenders';
import { useNavigator } from '../../../shared/application/navigation';
import { useProject } from '../../../shared/application/workspace';
import { useWrite } from '../../../shared/infrastructure/query';
import { useOrderableItems } from '../../workOrders';

interface TenderSheetViewModel {
  items: ReturnType<typeof useOrderableItems>;
  initialValues: object;
  save(input: InputOf<typeof tenderApi.create>): Promise<unknown>;
}

export function useTenderSheet(tender?: Tender): TenderSheetViewModel {
  const navigator = useNavigator();
  const create = useWrite(tenderApi.create);
  const update = useWrite(tenderApi.update);
  const project = useProject();
  const { projectId = project.id, title, lines = [] } = tender ?? {};
  return {
    items: useOrderableItems(projectId),
    initialValues: {
      projectId,
      title,
      itemIds: lines.map(line => line.boqItemId),
      lines: lines.map(({ boqItemId, qty }) => ({ boqItemId, qty })),
    },
    save: input =>
      tender
        ? update({ ...input, id: tender.id })
        : create(input).then(({ id }) => navigator.navigate('Tender', { id })),
  };
}
