import { tenderApi, type BidPreview } from '../../../../core/contracts/tenders';
import {
  useNavigator,
  useParams,
} from '../../../shared/application/navigation';
import { useWrite } from '../../../shared/infrastructure/query';
import { useSheetImport, type SheetImport } from '../../../shared/sheets';
import { useFirms } from '../../parties';

interface BidImportViewModel {
  bidderName: string;
  flow: SheetImport<BidPreview>;
}

export function useBidImport(): BidImportViewModel {
  const { id, partyId } = useParams<'BidImport'>();
  const navigator = useNavigator();
  const upload = useWrite(tenderApi.previewBid);
  return {
    bidderName: useFirms().data?.find(firm => firm.id === partyId)?.name ?? '',
    flow: useSheetImport({
      preview: sheet => upload({ tenderId: id, partyId, ...sheet }),
      commit: useWrite(tenderApi.commitBid),
      onDone: () => navigator.popTo('Tender', { id }),
    }),
  };
}
