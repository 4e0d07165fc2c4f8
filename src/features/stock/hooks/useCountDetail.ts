import Big from 'big.js';
import {
  stockCountApi,
  type StockCount,
} from '../../../../core/contracts/stockCounts';
import { useFormats } from '../../../shared/application/formats';
import type { Loadable } from '../../../shared/application/loadable';
import {
  useParams,
  useSectionLink,
} from '../../../shared/application/navigation';
import { useTranslation } from '../../../shared/application/translation';
import { useWorkspace } from '../../../shared/application/workspace';
import {
  useAction,
  useRead,
  useWrite,
} from '../../../shared/infrastructure/query';
import type { PillProps, TimelineEvent } from '../../../shared/ui';
import { useCountTexts, type CountTexts } from './useCounts';

interface CountViewModel extends CountTexts {
  source: Loadable<StockCount>;
  isWaiting: boolean;
  isApprover: boolean;
  isBusy: boolean;
  rowOf(line: StockCount['lines'][number]): {
    title: string;
    subtitle: string;
    amount?: string;
    pill: PillProps;
  };
  eventsOf(count: StockCount): TimelineEvent[];
  approve(): void;
  reject(reason: string): Promise<unknown>;
  withdraw(): void;
}

export function useCountDetail(): CountViewModel {
  const { t } = useTranslation();
  const { id } = useParams<'StockCount'>();
  const formats = useFormats();
  const texts = useCountTexts();
  const action = useAction();
  const source = useRead(stockCountApi.read, { id });
  const approve = useWrite(stockCountApi.approve);
  const reject = useWrite(stockCountApi.reject);
  const withdraw = useWrite(stockCountApi.withdraw);
  const leave = useSectionLink()('Materials', 'counts');
  const asking = (
    confirmLabel: string,
    text: string,
  ): Parameters<typeof action.run>[1] => ({
    confirm: { title: t('stock.counts.one'), text, confirmLabel },
  });

  return {
    ...texts,
    source,
    isWaiting: source.data?.state === 'submitted',
    isApprover: useWorkspace().can(stockCountApi.approve),
    isBusy: action.isBusy,
    rowOf({
      materialName,
      unit,
      countedQty,
      bookQty,
      difference,
      differenceValue,
    }) {
      const row = {
        title: materialName,
        subtitle: t('stock.counts.line', {
          counted: formats.quantity(countedQty),
          book: formats.quantity(bookQty),
        }),
      };
      if (difference === '0') {
        return {
          ...row,
          pill: { label: t('stock.counts.matches'), tone: 'done' },
        };
      }
      const isShort = Big(difference).lt(0);
      const qty = formats.quantity(Big(difference).abs().toFixed(), unit);
      return {
        ...row,
        amount: formats.money(differenceValue),
        pill: {
          label: t(isShort ? 'stock.counts.short' : 'stock.counts.over', {
            qty,
          }),
          tone: isShort ? 'problem' : 'waiting',
        },
      };
    },
    eventsOf: count =>
      [
        {
          state: 'submitted' as const,
          at: count.countedAt,
          by: count.countedByName,
        },
        {
          state: count.state,
          at: count.decidedAt,
          by: count.decidedByName,
          text: count.rejectionReason,
        },
      ].flatMap(({ state, at, by, text }) =>
        at
          ? {
              id: state,
              pill: texts.pillOf({ state }),
              time: formats.dayAndTime(at),
              author: by ?? t('common.deletedUser'),
              text,
            }
          : [],
      ),
    approve: () =>
      action.run(
        () => approve({ id }),
        asking(t('common.approve'), t('stock.counts.approveText')),
      ),
    reject: reason => reject({ id, reason }),
    withdraw: () =>
      action.run(
        () => withdraw({ id }).then(leave),
        asking(t('stock.counts.withdraw'), t('stock.counts.withdrawText')),
      ),
  };
}
