import {
  billApi,
  type Bill,
  type BillLine,
} from '../../../../core/contracts/bills';
import {
  progressApi,
  type ProgressEntry,
} from '../../../../core/contracts/progress';
import type { Decimal } from '../../../../core/domain/decimal';
import type { LoadableList } from '../../../shared/application/loadable';
import { usePagedList, useWrite } from '../../../shared/infrastructure/query';

const ENTRIES_AT_ONCE = 10;

export const useEntriesBehind = (
  { partyId }: Bill,
  { boqItemId }: BillLine,
): LoadableList<ProgressEntry> =>
  usePagedList(progressApi.list, {
    partyId,
    boqItemId,
    limit: ENTRIES_AT_ONCE,
  });

interface FigureWrites {
  certify(input: { figure: Decimal; reason: string }): Promise<unknown>;
  claim(input: { figure: Decimal }): Promise<unknown>;
}

/** The figure is a line's quantity, or with no line the bill's amount. */
export function useFigureWrites(
  { id, lines }: Bill,
  line?: BillLine,
): FigureWrites {
  const certify = useWrite(billApi.certify);
  const update = useWrite(billApi.update);
  return {
    certify: ({ figure, reason }) =>
      certify(
        line
          ? { id, reason, lines: [{ boqItemId: line.boqItemId, qty: figure }] }
          : { id, reason, amount: figure },
      ),
    claim: ({ figure }) =>
      update({
        id,
        lines: lines.map(({ boqItemId, claimedQty }) => ({
          boqItemId,
          qty: boqItemId === line?.boqItemId ? figure : claimedQty,
        })),
      }),
  };
}
