import { useMemo } from 'react';
import type { Tender } from '../../../../core/contracts/tenders';
import type { Decimal } from '../../../../core/domain/decimal';
import { itemTitle } from '../../../../core/domain/itemTitle';
import { useTranslation } from '../../../shared/application/translation';

export interface Price {
  rate?: Decimal | null;
  amount: Decimal;
  isLowest?: boolean;
  isIncomplete?: boolean;
}

export interface ComparedRow {
  id: string;
  title: string;
  qty?: Decimal;
  unit?: string;
  /** The BOQ's, then each bid's. */
  prices: (Price | null)[];
}

/** The totals, then each item. */
export function useComparison(tender: Tender | undefined): {
  names: string[];
  rows: ComparedRow[] | undefined;
} {
  const { t } = useTranslation();
  return useMemo(
    () => ({
      names: [
        t('tenders.boqValue'),
        ...(tender?.bids ?? []).map(bid => bid.partyName),
      ],
      rows: tender && [
        {
          id: tender.id,
          title: t('common.total'),
          prices: [
            { amount: tender.boqTotal },
            ...tender.bids.map(({ total, rank }) => ({
              amount: total,
              isLowest: rank === 1,
              isIncomplete: rank === null,
            })),
          ],
        },
        ...tender.lines.map(line => ({
          ...line,
          id: line.boqItemId,
          title: itemTitle(line),
          prices: [
            line.boqAmount
              ? { rate: line.boqRate, amount: line.boqAmount }
              : null,
            ...line.offers,
          ],
        })),
      ],
    }),
    [tender, t],
  );
}
