import type { InputOf } from '../../../../core/contracts/operation';
import {
  tenderApi,
  type Bid,
  type Tender,
} from '../../../../core/contracts/tenders';
import { Refusal } from '../../../../core/domain/refusal';
import { useTranslation } from '../../../shared/application/translation';
import { useAction, useWrite } from '../../../shared/infrastructure/query';

export type TypedBid = InputOf<typeof tenderApi.putBid>;

interface BidSheetViewModel {
  initialValues: Partial<TypedBid>;
  save(input: TypedBid): Promise<unknown>;
  withdraw(bid: Bid): void;
}

export function useBidSheet(
  { id, lines, bids }: Tender,
  bid: Bid | undefined,
  onClose: () => void,
): BidSheetViewModel {
  const { t } = useTranslation();
  const { run } = useAction();
  const put = useWrite(tenderApi.putBid);
  const remove = useWrite(tenderApi.removeBid);
  const placeOf = (partyId?: string): number =>
    bids.findIndex(each => each.partyId === partyId);
  const place = placeOf(bid?.partyId);
  return {
    initialValues: {
      id,
      partyId: bid?.partyId,
      rates: lines.map(({ boqItemId, offers }) => ({
        boqItemId,
        rate: offers[place]?.rate,
      })),
    },
    async save(input) {
      if (placeOf(input.partyId) !== place) {
        throw new Refusal('alreadyBid', { field: 'partyId' });
      }
      return put(input);
    },
    withdraw({ partyId, partyName: name }) {
      const title = t('tenders.withdraw');
      void run(() => remove({ id, partyId }).then(onClose), {
        confirm: {
          title,
          text: t('tenders.withdrawText', { name }),
          confirmLabel: title,
          isDanger: true,
        },
      });
    },
  };
}
