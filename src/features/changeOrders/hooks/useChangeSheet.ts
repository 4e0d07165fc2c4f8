import {
  changeOrderApi,
  type ChangeOrder,
  type VariationLine,
} from '../../../../core/contracts/changeOrders';
import type { InputOf } from '../../../../core/contracts/operation';
import { workOrderApi } from '../../../../core/contracts/workOrders';
import type { ChangeSort } from '../../../../core/domain/changeOrders';
import { isOpenOrder } from '../../../../core/domain/workOrders';
import { useNavigator } from '../../../shared/application/navigation';
import { useProject } from '../../../shared/application/workspace';
import { useWholeList, useWrite } from '../../../shared/infrastructure/query';
import type { SelectOption } from '../../../shared/ui';
import { useOrderName } from '../../workOrders';

type Input = InputOf<typeof changeOrderApi.create>;
type Values = Partial<Omit<Input, 'lines'>> & {
  sort: ChangeSort;
  lines: Partial<VariationLine>[];
};

export const BLANK_LINE = { boqItemId: '' };

export interface ChangeSheetProps {
  change?: ChangeOrder;
  /** Starts a variation of this order. */
  order?: { id: string; projectId: string; partyId: string };
  onClose(): void;
}

interface ChangeSheetViewModel {
  initialValues: Values;
  orders: SelectOption[];
  toInput(values: Values): unknown;
  save(input: Input): Promise<unknown>;
}

export function useChangeSheet({
  change,
  order,
}: ChangeSheetProps): ChangeSheetViewModel {
  const navigator = useNavigator();
  const nameOf = useOrderName();
  const create = useWrite(changeOrderApi.create);
  const update = useWrite(changeOrderApi.update);
  const project = useProject();
  const projectId = (change ?? order)?.projectId ?? project.id;
  const orders =
    useWholeList(workOrderApi.list, {
      projectId,
      state: 'approved',
    }).data?.filter(isOpenOrder) ?? [];
  return {
    initialValues: change ?? {
      projectId,
      partyId: order?.partyId,
      workOrderId: order?.id,
      sort: order ? 'variation' : 'lumpSum',
      lines: [BLANK_LINE],
    },
    orders: orders.map(each => ({
      value: each.id,
      label: nameOf(each),
      hint: each.partyName,
    })),
    toInput: ({ sort, amount, workOrderId, lines, partyId, ...shared }) =>
      sort === 'lumpSum'
        ? { ...shared, partyId, amount }
        : {
            ...shared,
            lines,
            // Blank rather than left out, so that the error stands beside the field on show.
            workOrderId: workOrderId ?? '',
            partyId:
              orders.find(each => each.id === workOrderId)?.partyId ?? partyId,
          },
    save: input =>
      change
        ? update({
            ...input,
            id: change.id,
            amount: input.amount ?? null,
            extraDays: input.extraDays ?? null,
          })
        : create(input).then(({ id }) =>
            navigator.navigate('ChangeOrder', { id }),
          ),
  };
}
